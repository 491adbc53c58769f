const effectIndexesByQueueState = new WeakMap();
const pendingCopiesByEffect = new WeakMap();

/** Returns the same copy each time, so that an unchanged effect keeps its identity. */
function markPending(effect) {
  if (!pendingCopiesByEffect.has(effect)) {
    pendingCopiesByEffect.set(effect, {...effect, isPending: true});
  }
  return pendingCopiesByEffect.get(effect);
}

/** Returns the effects of the waiting entries as `{[tenantId]: {[collection]: effects}}`. */
function buildEffectIndex({entries, awaitedIds}) {
  const effectIndex = {};
  for (const entry of entries.filter(({state}) => state === 'waiting')) {
    const effectsByCollection = (effectIndex[entry.tenantId] ??= {});
    for (const effect of entry.effects) {
      const effects = (effectsByCollection[effect.collection] ??= []);
      effects.push(awaitedIds.includes(entry.id) ? effect : markPending(effect));
    }
  }
  return effectIndex;
}

/**
 * The effects of the waiting writes to one collection, in order. Every mounted query calls this
 * several times for each `queueState`, so they share one pass over the queue.
 * @returns {import('./applyEffects').Effect[]}
 */
export function listQueuedEffects(queueState, tenantId, collectionName) {
  if (!effectIndexesByQueueState.has(queueState)) {
    effectIndexesByQueueState.set(queueState, buildEffectIndex(queueState));
  }
  return effectIndexesByQueueState.get(queueState)[tenantId]?.[collectionName] ?? [];
}
