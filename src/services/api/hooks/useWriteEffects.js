import {useQueryClient} from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import {useCallback, useRef, useSyncExternalStore} from 'react';
import {useTenant} from '../../../context/TenantContext';
import {useUserSession} from '../../../context/UserSessionContext';
import {haveSameItems} from '../../../utils/haveSameItems';
import {CONFIRMED_EFFECTS_KEY} from '../../offline/confirmedEffects';

const MIN_BACKLOG_LENGTH = 20;
const BACKLOG_RENDER_INTERVAL_MS = 500;

const pendingCopiesByEffect = new WeakMap();

/** Returns the same copy each time, so that an unchanged effect keeps its identity. */
function markPending(effect) {
  if (!pendingCopiesByEffect.has(effect)) {
    pendingCopiesByEffect.set(effect, {...effect, isPending: true});
  }
  return pendingCopiesByEffect.get(effect);
}

/** Renders the caller again only when the effects that `isSelected` accepts have changed. */
function useSelectedEffects(isSelected, requestedAt = Infinity) {
  const {tenant} = useTenant();
  const {store} = useUserSession().writeQueue;
  const queryClient = useQueryClient();
  const lastEffects = useRef([]);

  // Not useQuery: its notification would arrive a tick after the queue's, and the row would flicker.
  const subscribe = useCallback(
    listener => {
      // Rendering a list after each write of a backlog would take longer than sending the write.
      const throttledListener = debounce(listener, BACKLOG_RENDER_INTERVAL_MS, {
        leading: true,
        maxWait: BACKLOG_RENDER_INTERVAL_MS,
      });
      const handleChange = () =>
        store.getState().entries.length < MIN_BACKLOG_LENGTH ? listener() : throttledListener();
      const unsubscribeFromQueue = store.subscribe(handleChange);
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
    },
    [queryClient, store],
  );

  function getEffects() {
    const {entries, awaitedIds} = store.getState();
    const effects = (queryClient.getQueryData(CONFIRMED_EFFECTS_KEY) ?? []).filter(
      effect => effect.confirmedAt >= requestedAt && isSelected(effect),
    );
    for (const entry of entries) {
      if (entry.state === 'waiting' && entry.tenantId === tenant.id) {
        for (const effect of entry.effects.filter(isSelected)) {
          effects.push(awaitedIds.includes(entry.id) ? effect : markPending(effect));
        }
      }
    }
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
  return useSelectedEffects(effect => effect.collection === collectionName, requestedAt);
}

/** As `useWriteEffects`, for the records of `recordIds` alone. */
export function useRecordEffects(collectionName, recordIds, requestedAt) {
  return useSelectedEffects(
    effect => effect.collection === collectionName && recordIds.includes(effect.recordId),
    requestedAt,
  );
}
