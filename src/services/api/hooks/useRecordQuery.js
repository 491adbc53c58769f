import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {applyEffect} from '../../offline/applyEffects';
import {collectCachedRecords} from '../../offline/cachedRecords';
import {RequestError} from '../RequestError';
import {buildCacheOptions, buildQueryState, isRefused} from './queryState';
import {useReadRequest} from './useReadRequest';
import {useRecordEffects} from './useWriteEffects';

const DELETED_ERROR = new RequestError({status: 404, code: 'not_found'});

/**
 * Reads one record with the user's queued writes laid over it. Until the server answers, the record
 * is its cached list row, so fields that only the full record has can be absent.
 * @param {ReturnType<import('./defineCollection').defineCollection>} collection
 * @param {string | undefined} id Nothing is requested without one.
 * @returns {import('./queryState').QueryState}
 */
export function useRecordQuery(collection, id) {
  const queryClient = useQueryClient();
  const sendRead = useReadRequest();
  const isBeingCreated = useRecordEffects(collection.name, [id]).some(
    effect => effect.type === 'create',
  );

  const query = useQuery({
    queryKey: [collection.name, 'record', id],
    async queryFn() {
      const {requestedAt, body} = await sendRead({path: `${collection.path}/${id}`});
      return {requestedAt, record: body};
    },
    enabled: Boolean(id) && !isBeingCreated,
    ...buildCacheOptions(collection),
  });
  const effects = useRecordEffects(collection.name, [id], query.data?.requestedAt);
  const fetchedRecord = query.isFetchedAfterMount ? query.data?.record : undefined;

  const record = useMemo(() => {
    const baseRecord =
      fetchedRecord ?? (id && collectCachedRecords(queryClient, collection.name).get(id));
    return effects.reduce(applyEffect, baseRecord || undefined);
  }, [collection, effects, fetchedRecord, id, queryClient]);

  if (effects.some(effect => effect.type === 'delete')) {
    return {status: 'failed', error: DELETED_ERROR, refetch: query.refetch};
  }
  return buildQueryState(query, isRefused(query) && !isBeingCreated ? undefined : record);
}
