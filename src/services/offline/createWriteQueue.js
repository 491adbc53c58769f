import {createStore} from '../../utils/createStore';
import {isRefusal, RequestError} from '../api/RequestError';
import {
  buildEntry,
  buildRetriedEntry,
  buildUnsentEntries,
  markOvertakenEntries,
} from './queueEntries';
import {assertCarriesNoPay} from './serializeForStorage';

const RESULT_TIMEOUT_MS = 5000;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
const QUEUED_OUTCOME = {isQueued: true};

function throwStorageError(error) {
  throw new RequestError({code: 'storage_failed', detail: error.message});
}

/** One user's writes: stored first, then sent one at a time in order. */
export function createWriteQueue({
  queueStorage,
  connectivity,
  sendEntry,
  onEntrySent,
  onEntryRefused,
}) {
  // awaitedIds are the entries whose caller still waits for the server's answer.
  const store = createStore({entries: [], awaitedIds: [], lastError: null, uploadProgress: null});
  const waitersById = new Map();
  let lastInsertion = Promise.resolve();
  let lastSequenceNumber = 0;
  let unsubscribeFromConnectivity = null;
  let isStopped = false;
  let isReplaying = false;
  let failureCount = 0;
  let backoffTimer = null;

  const getEntries = () => store.getState().entries;
  const listWaitingEntries = () => getEntries().filter(entry => entry.state === 'waiting');
  const findEntry = entryId => getEntries().find(entry => entry.id === entryId);
  const canSend = () => !isStopped && connectivity.store.getState().isOnline;

  function replaceEntries(changedEntries) {
    const changedEntriesById = new Map(changedEntries.map(entry => [entry.id, entry]));
    store.setState({entries: getEntries().map(entry => changedEntriesById.get(entry.id) ?? entry)});
  }

  // When the row cannot be deleted, the next start repeats the request and gets the stored response.
  function removeFinishedEntry(finishedEntry) {
    store.setState({entries: getEntries().filter(entry => entry.id !== finishedEntry.id)});
    return queueStorage.deleteEntries([finishedEntry]).catch(() => {});
  }

  function takeWaiter(entryId) {
    const waiter = waitersById.get(entryId);
    if (waiter) {
      clearTimeout(waiter.timer);
      waitersById.delete(entryId);
      store.setState({awaitedIds: [...waitersById.keys()]});
    }
    return waiter;
  }

  function releaseWaiters() {
    [...waitersById.keys()].forEach(entryId => takeWaiter(entryId).resolve(QUEUED_OUTCOME));
  }

  // When the new state cannot be stored, the next start sends the entries again and repeats this.
  function markUnsent(entry, problem) {
    const unsentEntries = buildUnsentEntries(entry, problem, listWaitingEntries());
    replaceEntries(unsentEntries);
    unsentEntries.forEach(({id}) => takeWaiter(id)?.resolve(QUEUED_OUTCOME));
    return queueStorage.saveEntries(unsentEntries).catch(() => {});
  }

  async function handleSuccess(entry, result) {
    const overtakenEntries = markOvertakenEntries(getEntries(), entry);
    if (overtakenEntries.length > 0) {
      replaceEntries(overtakenEntries);
      await queueStorage.saveEntries(overtakenEntries).catch(() => {});
    }
    await onEntrySent(entry, result);
    const removal = removeFinishedEntry(entry);
    takeWaiter(entry.id)?.resolve({isQueued: false, result});
    await removal;
    // The entry may have been set aside in flight. On a storage failure its dependents stay unsent.
    await retryEntries([entry.id]).catch(() => {});
  }

  // A caller that still waits shows the refusal and keeps the user's input, so the entry can go.
  async function handleRefusal(entry, error) {
    if (!findEntry(entry.id)) {
      return;
    }
    const waiter = takeWaiter(entry.id);
    await (waiter ? removeFinishedEntry(entry) : markUnsent(entry, error.problem));
    onEntryRefused(entry, error, {wasAwaited: Boolean(waiter)});
    waiter?.reject(error);
  }

  function backOff(error) {
    const delayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
    failureCount += 1;
    store.setState({lastError: error});
    releaseWaiters();
    backoffTimer = setTimeout(replayNow, Math.max(delayMs, error.retryAfterMs ?? 0));
  }

  async function deliverEntry(entry) {
    const {result, error} = await sendEntry(entry, fraction =>
      store.setState({uploadProgress: {entryId: entry.id, fraction}}),
    ).then(
      body => ({result: body}),
      reason => ({error: reason}),
    );
    if (error && !isRefusal(error)) {
      store.setState({uploadProgress: null});
      if (!isStopped && findEntry(entry.id)?.state === 'waiting') {
        backOff(error);
      }
      return;
    }
    failureCount = 0;
    store.setState({lastError: null, uploadProgress: null});
    await (error ? handleRefusal(entry, error) : handleSuccess(entry, result));
  }

  async function replayEntries() {
    if (isReplaying) {
      return;
    }
    isReplaying = true;
    try {
      while (canSend() && backoffTimer === null && listWaitingEntries().length > 0) {
        await deliverEntry(listWaitingEntries()[0]);
      }
    } finally {
      isReplaying = false;
    }
  }

  /** Skips the rest of a backoff. */
  function replayNow() {
    clearTimeout(backoffTimer);
    backoffTimer = null;
    replayEntries();
  }

  function waitForResult(entryId) {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => takeWaiter(entryId).resolve(QUEUED_OUTCOME),
        RESULT_TIMEOUT_MS,
      );
      waitersById.set(entryId, {resolve, reject, timer});
    });
  }

  async function storeEntry(write, entryId) {
    assertCarriesNoPay(write.request);
    // Insertions are chained so that a fast one cannot overtake an earlier, slower one.
    const insertion = lastInsertion.then(() =>
      queueStorage.insertEntry(buildEntry(write, ++lastSequenceNumber, entryId)),
    );
    lastInsertion = insertion.catch(() => {});
    return insertion.catch(throwStorageError);
  }

  /**
   * Stores `write`, then resolves with `{isQueued: false, result}` when the server accepts it promptly
   * and with `{isQueued: true}` when it has to wait. Rejects when it is refused promptly or cannot be stored.
   * @param {import('./queueEntries').Write} write
   * @param {string} [draftId] The stored draft that `write` replaces.
   */
  async function submitWrite(write, draftId) {
    const entry = await storeEntry(write, draftId);
    const outcome = canSend() && backoffTimer === null ? waitForResult(entry.id) : QUEUED_OUTCOME;
    store.setState({entries: [...getEntries(), entry], awaitedIds: [...waitersById.keys()]});
    replayEntries();
    return outcome;
  }

  /**
   * Stores `draft` without sending it, and submits the result of `pendingWrite` in its row. If the app
   * ends in between, the next start sends the draft.
   */
  async function submitDraft(draft, pendingWrite) {
    const draftEntry = await storeEntry(draft);
    try {
      return await submitWrite(await pendingWrite, draftEntry.id);
    } catch (error) {
      await queueStorage.deleteEntries([draftEntry]).catch(() => {});
      throw error;
    }
  }

  /** Moves a waiting entry that keeps failing to the unsent changes, so that the rest can be sent. */
  async function setEntryAside(entryId) {
    const entry = findEntry(entryId);
    if (entry?.state === 'waiting') {
      await markUnsent(entry, undefined);
      failureCount = 0;
      store.setState({lastError: null});
      replayNow();
    }
  }

  /** Returns unsent entries, with the entries that they blocked, to their positions in the queue. */
  async function retryEntries(entryIds) {
    const unsentEntries = getEntries().filter(
      ({id, state, blockedBy}) =>
        state === 'unsent' && (entryIds.includes(id) || entryIds.includes(blockedBy)),
    );
    if (unsentEntries.length === 0) {
      return;
    }
    const results = unsentEntries.map(entry => buildRetriedEntry(entry, listWaitingEntries()));
    const retriedEntries = results.filter(Boolean);
    const supersededEntries = unsentEntries.filter((entry, index) => !results[index]);
    await discardEntries(supersededEntries.map(entry => entry.id));
    await queueStorage.saveEntries(retriedEntries).catch(throwStorageError);
    replaceEntries(retriedEntries);
    replayNow();
  }

  async function discardEntries(entryIds) {
    const entries = getEntries().filter(entry => entryIds.includes(entry.id));
    await queueStorage.deleteEntries(entries).catch(throwStorageError);
    store.setState({entries: getEntries().filter(entry => !entryIds.includes(entry.id))});
  }

  async function startQueue() {
    const entries = await queueStorage.loadEntries();
    if (isStopped) {
      return;
    }
    lastSequenceNumber = entries[entries.length - 1]?.sequenceNumber ?? 0;
    store.setState({entries});
    unsubscribeFromConnectivity = connectivity.store.subscribe(({isOnline}) =>
      isOnline ? replayNow() : releaseWaiters(),
    );
    replayEntries();
  }

  function stopQueue() {
    isStopped = true;
    unsubscribeFromConnectivity?.();
    clearTimeout(backoffTimer);
    releaseWaiters();
  }

  return {
    store,
    startQueue,
    stopQueue,
    submitWrite,
    submitDraft,
    replayNow,
    setEntryAside,
    retryEntries,
    discardEntries,
  };
}
