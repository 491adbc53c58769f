import {useSyncExternalStore} from 'react';

/** Renders again when the selected value changes. `selectValue` must not build a new object or array. */
export function useStore(store, selectValue = state => state) {
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}
