// A total needs a record's state before a queued write as well as after it, and the write's own
// effect holds only the latter.
import {useMemo} from 'react';
import {useWriteEffects} from './useWriteEffects';

const getChangeLogName = collection => `${collection.name}Changes`;

/** One of a write's `otherEffects`. `values` are the changed fields, or null for a deletion. */
export function buildChangeEffect(collection, record, values) {
  return {
    collection: getChangeLogName(collection),
    type: 'update',
    recordId: record.id,
    before: record,
    after: values && {...record, ...values},
  };
}

/**
 * What to add to a total that was requested at `requestedAt`: each state that a write removed with
 * `sign` -1, and each that it added with `sign` 1.
 * @returns {{record: object, sign: 1 | -1, isPending?: boolean}[]}
 */
export function useRecordChanges(collection, requestedAt) {
  const recordEffects = useWriteEffects(collection.name, requestedAt);
  const changeEffects = useWriteEffects(getChangeLogName(collection), requestedAt);
  return useMemo(() => {
    const creations = recordEffects
      .filter(effect => effect.type === 'create')
      .map(({values, isPending}) => ({record: values, sign: 1, isPending}));
    const changes = changeEffects.flatMap(({before, after, isPending}) => [
      {record: before, sign: -1, isPending},
      {record: after, sign: 1, isPending},
    ]);
    return [...creations, ...changes].filter(change => change.record);
  }, [changeEffects, recordEffects]);
}
