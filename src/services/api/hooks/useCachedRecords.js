import {useQueryClient} from '@tanstack/react-query';
import {applyEffect} from '../../offline/applyEffects';
import {collectCachedRecords} from '../../offline/cachedRecords';
import {useWriteEffects} from './useWriteEffects';

/** Returns a function that lists the collection's cached records, with the queued writes applied. */
export function useCachedRecords(collection) {
  const queryClient = useQueryClient();
  const effects = useWriteEffects(collection.name);

  return function listCachedRecords() {
    const recordsById = collectCachedRecords(queryClient, collection.name);
    for (const effect of effects) {
      recordsById.set(effect.recordId, applyEffect(recordsById.get(effect.recordId), effect));
    }
    return [...recordsById.values()].filter(Boolean);
  };
}
