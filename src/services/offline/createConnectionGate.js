const CONNECTION_TIMEOUT_MS = 1000;

/**
 * A response that was requested before the live connection may lack a change that no event will
 * announce, and must be requested again. Holding a tenant's first reads until it connects avoids that.
 */
export function createConnectionGate(queryClient) {
  let opening;
  let resolveOpening = null;
  let timer;

  function releaseReads() {
    clearTimeout(timer);
    resolveOpening?.();
    resolveOpening = null;
  }

  /** Holds reads until `handleConnected` is called, or for CONNECTION_TIMEOUT_MS at most. */
  function holdReads() {
    releaseReads();
    queryClient.cancelQueries();
    opening = new Promise(resolve => (resolveOpening = resolve));
    timer = setTimeout(releaseReads, CONNECTION_TIMEOUT_MS);
  }

  /** Refetches every query apart from those that were held. */
  async function handleConnected() {
    if (resolveOpening) {
      releaseReads();
    } else {
      await queryClient.cancelQueries();
    }
    queryClient.invalidateQueries({}, {cancelRefetch: false});
  }

  return {holdReads, handleConnected, waitUntilOpen: () => opening};
}
