import {v4 as generateUuid} from 'uuid';
import {createStore} from '../../utils/createStore';
import {isRefusal, RequestError} from '../api/RequestError';
import {listDependentEntries} from './listDependentEntries';

const RESULT_TIMEOUT_MS = 5000;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
const QUEUED_OUTCOME = {isQueued: true};

/**
 * @typedef {object} Write
 * @property {string} tenantId
 * @property {string} label What the list of unsent changes calls it, such as "New task: Order paper".
 * @property {{method: string, path: string, body?: object, file?: object}} request
 * @property {import('./applyEffects').Effect[]} effects What lists and details show until it is sent.
 *
 * @typedef {object} QueueFields
 * @property {string} id Also the idempotency key, so that a repeat after a lost response is harmless.
 * @property {number} sequenceNumber
 * @property {string} createdAt
 * @property {'waiting' | 'unsent'} state An unsent entry stays until the user retries or discards it.
 * @property {object} [problem] The server's refusal.
 * @property {string} [blockedBy] The id of the unsent entry that this one depends on.
 *
 * @typedef {Write & QueueFields} QueueEntry
 */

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
  let isReplaying = false;
  let failureCount = 0;
  let backoffTimer = null;

  const getEntries = () => store.getState().entries;
  const listWaitingEntries = () => getEntries().filter(entry => entry.state === 'waiting');
  const canSend = () =>
    unsubscribeFromConnectivity !== null && connectivity.store.getState().isOnline;

  function replaceEntries(changedEntries) {
    const changedEntriesById = new Map(changedEntries.map(entry => [entry.id, entry]));
    const entries = getEntries().map(entry => changedEntriesById.get(entry.id) ?? entry);
    store.setState({
      entries: entries.sort((first, second) => first.sequenceNumber - second.sequenceNumber),
    });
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
    const laterEntries = listWaitingEntries().filter(
      other => other.sequenceNumber > entry.sequenceNumber,
    );
    const unsentEntries = [
      {...entry, state: 'unsent', problem},
      ...listDependentEntries(entry, laterEntries).map(other => ({
        ...other,
        state: 'unsent',
        blockedBy: entry.id,
      })),
    ];
    replaceEntries(unsentEntries);
    unsentEntries.forEach(({id}) => takeWaiter(id)?.resolve(QUEUED_OUTCOME));
    return queueStorage.saveEntries(unsentEntries).catch(() => {});
  }

  async function handleSuccess(entry, result) {
    await onEntrySent(entry, result);
    const removal = removeFinishedEntry(entry);
    takeWaiter(entry.id)?.resolve({isQueued: false, result});
    await removal;
  }

  // A caller that still waits shows the refusal and keeps the user's input, so the entry can go.
  async function handleRefusal(entry, error) {
    if (!getEntries().some(({id}) => id === entry.id)) {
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
      if (unsubscribeFromConnectivity) {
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

  /**
   * Stores `write`, then resolves with `{isQueued: false, result}` when the server accepts it promptly
   * and with `{isQueued: true}` when it has to wait. Rejects when it is refused promptly or cannot be stored.
   * @param {Write} write
   */
  async function submitWrite(write) {
    const queueFields = {
      id: generateUuid(),
      sequenceNumber: ++lastSequenceNumber,
      createdAt: new Date().toISOString(),
    };
    // Insertions are chained so that a fast one cannot overtake an earlier, slower one.
    const insertion = lastInsertion.then(() =>
      queueStorage.insertEntry({...write, ...queueFields, state: 'waiting'}),
    );
    lastInsertion = insertion.catch(() => {});
    const entry = await insertion.catch(error => {
      throw new RequestError({code: 'storage_failed', detail: error.message});
    });

    const outcome = canSend() && backoffTimer === null ? waitForResult(entry.id) : QUEUED_OUTCOME;
    store.setState({entries: [...getEntries(), entry], awaitedIds: [...waitersById.keys()]});
    replayEntries();
    return outcome;
  }

  /** Moves a waiting entry that keeps failing to the unsent changes, so that the rest can be sent. */
  async function setEntryAside(entryId) {
    const entry = listWaitingEntries().find(({id}) => id === entryId);
    if (entry) {
      await markUnsent(entry, undefined);
      replayNow();
    }
  }

  /** Queues unsent entries again, in their order, with the entries that they blocked. */
  async function retryEntries(entryIds) {
    const entries = getEntries()
      .filter(
        entry =>
          entry.state === 'unsent' &&
          (entryIds.includes(entry.id) || entryIds.includes(entry.blockedBy)),
      )
      .map(entry => ({
        ...entry,
        state: 'waiting',
        problem: undefined,
        blockedBy: undefined,
        sequenceNumber: ++lastSequenceNumber,
      }));
    await queueStorage.saveEntries(entries);
    replaceEntries(entries);
    replayNow();
  }

  async function discardEntries(entryIds) {
    await queueStorage.deleteEntries(getEntries().filter(entry => entryIds.includes(entry.id)));
    store.setState({entries: getEntries().filter(entry => !entryIds.includes(entry.id))});
  }

  async function startQueue() {
    const entries = await queueStorage.loadEntries();
    lastSequenceNumber = entries[entries.length - 1]?.sequenceNumber ?? 0;
    store.setState({entries});
    unsubscribeFromConnectivity ??= connectivity.store.subscribe(({isOnline}) =>
      isOnline ? replayNow() : releaseWaiters(),
    );
    replayEntries();
  }

  function stopQueue() {
    unsubscribeFromConnectivity?.();
    unsubscribeFromConnectivity = null;
    clearTimeout(backoffTimer);
    releaseWaiters();
  }

  return {
    store,
    startQueue,
    stopQueue,
    submitWrite,
    replayNow,
    setEntryAside,
    retryEntries,
    discardEntries,
  };
}
