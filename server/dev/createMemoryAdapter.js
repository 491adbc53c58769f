/** Stores one model of oidc-provider, whose own in-memory adapter prints a warning at every start. */
export function createMemoryAdapter() {
  const payloadsById = new Map();
  return {
    async upsert(id, payload) {
      payloadsById.set(id, payload);
    },
    find: async id => payloadsById.get(id),
    findByUid: async uid => [...payloadsById.values()].find(payload => payload.uid === uid),
    async consume(id) {
      payloadsById.get(id).consumed = Math.floor(Date.now() / 1000);
    },
    async destroy(id) {
      payloadsById.delete(id);
    },
    async revokeByGrantId(grantId) {
      payloadsById.forEach((payload, id) => payload.grantId === grantId && payloadsById.delete(id));
    },
  };
}
