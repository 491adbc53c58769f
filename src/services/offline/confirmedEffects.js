/** Holds the latest accepted writes, which stay laid over each query that was requested before them. */
export const CONFIRMED_EFFECTS_KEY = ['confirmedEffects'];

// Together these keep the effects within one storage row.
const MAX_DELETION_COUNT = 1000;
const MAX_CHANGE_COUNT = 100;
const MAX_CHANGES_LENGTH = 150_000;

/** Deletions have a limit of their own, so that later edits cannot bring a deleted record back. */
function pruneEffects(effects) {
  let deletionCount = 0;
  let changeCount = 0;
  let changesLength = 0;

  function isWithinLimits(effect) {
    if (effect.type === 'delete') {
      deletionCount += 1;
      return deletionCount <= MAX_DELETION_COUNT;
    }
    changeCount += 1;
    changesLength += JSON.stringify(effect).length;
    return changeCount <= MAX_CHANGE_COUNT && changesLength <= MAX_CHANGES_LENGTH;
  }

  return [...effects].reverse().filter(isWithinLimits).reverse();
}

/** @param {import('./applyEffects').Effect[]} effects */
export function addConfirmedEffects(queryClient, effects) {
  const newEffects = effects.map(effect => ({...effect, confirmedAt: Date.now()}));
  queryClient.setQueryData(CONFIRMED_EFFECTS_KEY, (olderEffects = []) =>
    pruneEffects([...olderEffects, ...newEffects]),
  );
}
