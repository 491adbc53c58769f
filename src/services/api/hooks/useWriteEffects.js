import {useQueryClient} from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import {useCallback, useRef, useSyncExternalStore} from 'react';
import {useTenant} from '../../../context/TenantContext';
import {useUserSession} from '../../../context/UserSessionContext';
import {haveSameItems} from '../../../utils/haveSameItems';
import {CONFIRMED_EFFECTS_KEY} from '../../offline/confirmedEffects';
import {listQueuedEffects} from '../../offline/queuedEffects';
import {hasBacklog} from '../../offline/queueEntries';

const BACKLOG_RENDER_INTERVAL_MS = 500;

/** Calls `listener` when the queue or the confirmed effects change. Returns the function that unsubscribes. */
function subscribeToWrites(queueStore, queryClient, listener) {
  const throttledListener = debounce(listener, BACKLOG_RENDER_INTERVAL_MS, {
    leading: true,
    maxWait: BACKLOG_RENDER_INTERVAL_MS,
  });
  let queueLength = queueStore.getState().entries.length;

  function handleChange() {
    const {entries} = queueStore.getState();
    const hasNewWrite = entries.length > queueLength;
    queueLength = entries.length;
    if (hasNewWrite || !hasBacklog(entries)) {
      listener();
    } else {
      throttledListener();
    }
  }

  const unsubscribeFromQueue = queueStore.subscribe(handleChange);
  // Not useQuery: its notification would arrive a tick after the queue's, and the row would flicker.
  const unsubscribeFromCache = queryClient
    .getQueryCache()
    .subscribe(
      ({type, query}) =>
        type === 'updated' && query.queryKey[0] === CONFIRMED_EFFECTS_KEY[0] && handleChange(),
    );
  return () => {
    throttledListener.cancel();
    unsubscribeFromQueue();
    unsubscribeFromCache();
  };
}

/** Renders the caller again only when the collection's effects that `isSelected` accepts have changed. */
function useSelectedEffects(collectionName, isSelected, requestedAt = Infinity) {
  const {tenant} = useTenant();
  const {store} = useUserSession().writeQueue;
  const queryClient = useQueryClient();
  const lastEffects = useRef([]);
  const subscribe = useCallback(
    listener => subscribeToWrites(store, queryClient, listener),
    [queryClient, store],
  );

  function getEffects() {
    const confirmedEffects = (queryClient.getQueryData(CONFIRMED_EFFECTS_KEY) ?? []).filter(
      effect => effect.collection === collectionName && effect.confirmedAt >= requestedAt,
    );
    const queuedEffects = listQueuedEffects(store.getState(), tenant.id, collectionName);
    const effects = [...confirmedEffects, ...queuedEffects].filter(isSelected);
    if (!haveSameItems(effects, lastEffects.current)) {
      lastEffects.current = effects;
    }
    return lastEffects.current;
  }

  return useSyncExternalStore(subscribe, getEffects);
}

/**
 * The writes to the collection that data requested at `requestedAt` does not include: those confirmed
 * since, then those still in the queue. A write counts as pending once its caller has stopped waiting.
 * @returns {import('../../offline/applyEffects').Effect[]}
 */
export function useWriteEffects(collectionName, requestedAt) {
  return useSelectedEffects(collectionName, () => true, requestedAt);
}

/** As `useWriteEffects`, for the records of `recordIds` alone. */
export function useRecordEffects(collectionName, recordIds, requestedAt) {
  return useSelectedEffects(
    collectionName,
    effect => recordIds.includes(effect.recordId),
    requestedAt,
  );
}
