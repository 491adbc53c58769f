/**
 * Returns those of `laterEntries` that must not be sent without `entry`: writes to the same records,
 * writes that name a record which it creates, and whatever depends on those in turn.
 */
export function listDependentEntries(entry, laterEntries) {
  const changedIds = new Set();
  const createdIds = [];

  function addEffects({effects}) {
    effects.forEach(effect => changedIds.add(effect.recordId));
    createdIds.push(
      ...effects.filter(effect => effect.type === 'create').map(effect => effect.recordId),
    );
  }

  function isDependent({effects, request}) {
    // Holds each string value and path segment.
    const requestParts = JSON.stringify(request).split(/["/]/);
    return (
      effects.some(effect => changedIds.has(effect.recordId)) ||
      createdIds.some(id => requestParts.includes(id))
    );
  }

  const dependentEntries = [];
  addEffects(entry);
  for (const laterEntry of laterEntries) {
    if (isDependent(laterEntry)) {
      addEffects(laterEntry);
      dependentEntries.push(laterEntry);
    }
  }
  return dependentEntries;
}
