import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useMemo, useSyncExternalStore} from 'react';
import {useTenant} from '../../../context/TenantContext';
import {useUserSession} from '../../../context/UserSessionContext';
import {useStore} from '../../../hooks/useStore';
import {CONFIRMED_EFFECTS_KEY} from '../../offline/confirmedEffects';

const NO_EFFECTS = [];

// Not useQuery: its notification would arrive a tick after the queue's, and the row would flicker.
function useConfirmedEffects() {
  const queryClient = useQueryClient();
  const subscribeToCache = useCallback(
    listener =>
      queryClient
        .getQueryCache()
        .subscribe(
          ({type, query}) =>
            type === 'updated' && query.queryKey[0] === CONFIRMED_EFFECTS_KEY[0] && listener(),
        ),
    [queryClient],
  );
  return useSyncExternalStore(
    subscribeToCache,
    () => queryClient.getQueryData(CONFIRMED_EFFECTS_KEY) ?? NO_EFFECTS,
  );
}

/**
 * The writes to the collection that data requested at `requestedAt` does not include: those confirmed
 * since, then those still in the queue. A write counts as pending once its caller has stopped waiting.
 * @returns {import('../../offline/applyEffects').Effect[]}
 */
export function useWriteEffects(collectionName, requestedAt = Infinity) {
  const {tenant} = useTenant();
  const {store} = useUserSession().writeQueue;
  const entries = useStore(store, state => state.entries);
  const awaitedIds = useStore(store, state => state.awaitedIds);
  const confirmedEffects = useConfirmedEffects();

  return useMemo(() => {
    const queuedEffects = entries
      .filter(entry => entry.state === 'waiting' && entry.tenantId === tenant.id)
      .flatMap(entry =>
        entry.effects.map(effect => ({...effect, isPending: !awaitedIds.includes(entry.id)})),
      );
    const recentEffects = confirmedEffects.filter(effect => effect.confirmedAt >= requestedAt);
    const effects = [...recentEffects, ...queuedEffects].filter(
      effect => effect.collection === collectionName,
    );
    return effects.length > 0 ? effects : NO_EFFECTS;
  }, [awaitedIds, collectionName, confirmedEffects, entries, requestedAt, tenant.id]);
}
