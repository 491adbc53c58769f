import {describeError} from '../api/describeError';
import {createUserApi} from '../api/createUserApi';
import {createQueueStorage} from '../offline/createQueueStorage';
import {createReadCache} from '../offline/createReadCache';
import {createWriteQueue} from '../offline/createWriteQueue';
import {hasBacklog} from '../offline/queueEntries';
import {createProfileStore} from './createProfileStore';

/** Everything that belongs to one signed-in user: API access, profile, read cache and write queue. */
export function createUserSession({
  userId,
  authSession,
  connectivity,
  httpClient,
  storage,
  fileStorage,
  onProblem,
}) {
  const api = createUserApi({userId, authSession, httpClient, fileStorage});
  const readCache = createReadCache({
    storage,
    userId,
    onAccessDenied: () => profile.refreshProfile(),
    hasQueueBacklog: () => hasBacklog(writeQueue.store.getState().entries),
  });
  const profile = createProfileStore({api, readCache});

  const writeQueue = createWriteQueue({
    queueStorage: createQueueStorage({storage, userId, fileStorage}),
    connectivity,
    sendEntry: ({idempotencyKey, tenantId, request}, onUploadProgress) =>
      api.sendRequest({
        ...request,
        tenantId,
        idempotencyKey,
        onUploadProgress: request.file && onUploadProgress,
      }),
    onEntrySent(entry, result) {
      profile.confirmUpdate(entry, result);
      return readCache.confirmWrite(entry, result);
    },
    onEntryRefused(entry, error, {wasAwaited}) {
      readCache.invalidateCollections(
        entry.tenantId,
        entry.effects.map(effect => effect.collection),
      );
      if (error.status === 403) {
        profile.refreshProfile();
      }
      if (!wasAwaited) {
        onProblem(`Not sent: ${entry.label}. ${describeError(error)}`);
      }
    },
  });

  /** Starts to read the tenant's cache while the queue is still being read. */
  async function restoreActiveTenant() {
    await profile.restoreProfile();
    readCache.openQueryClient(profile.store.getState().activeTenantId);
  }

  /** Rejects when the queue cannot be read, because a new write must not overtake a stored one. */
  async function startSession() {
    // Only a mounted client resumes its queries on reconnecting, and a tenant's provider mounts only its own.
    readCache.getQueryClient(null).mount();
    await Promise.all([
      restoreActiveTenant(),
      writeQueue.startQueue(),
      readCache.openQueryClient(null),
      readCache.clearOtherUsers(),
      // A file that was open in the viewer stays behind when the app is killed.
      fileStorage.deleteDownloads().catch(() => {}),
    ]);
    // Not left to the live connection, so that what was cached under lost access is deleted at once.
    profile.refreshProfile();
  }

  /** The queue stays stored for the same user, also after a forced sign-out. */
  async function stopSession({shouldClearCache}) {
    writeQueue.stopQueue();
    readCache.getQueryClient(null).unmount();
    if (shouldClearCache) {
      await Promise.allSettled([readCache.closeAndClear(), fileStorage.deleteDownloads()]);
    }
  }

  /** The user's own choice, made after a warning about waiting writes, so it deletes those too. */
  async function signOut() {
    await writeQueue.discardEntries(writeQueue.store.getState().entries.map(entry => entry.id));
    await authSession.signOut();
  }

  return {userId, api, profile, readCache, writeQueue, startSession, stopSession, signOut};
}
