import {v4 as generateUuid} from 'uuid';
import {isPlainObject, mergeValues} from './applyEffects';
import {listDependentEntries} from './listDependentEntries';

const MIN_BACKLOG_LENGTH = 20;

/**
 * @typedef {object} Write
 * @property {string} tenantId
 * @property {string} label What the list of unsent changes calls it, such as "New task: Order paper".
 * @property {{method: string, path: string, body?: object, file?: object}} request
 * @property {import('./applyEffects').Effect[]} effects What lists and details show until it is sent.
 *
 * @typedef {object} QueueFields
 * @property {string} id
 * @property {string} idempotencyKey Makes a repeat after a lost response harmless.
 * @property {number} sequenceNumber
 * @property {string} createdAt
 * @property {'waiting' | 'unsent'} state An unsent entry stays until the user retries or discards it.
 * @property {object} [problem] The server's refusal.
 * @property {string} [blockedBy] The id of the unsent entry that this one depends on.
 * @property {object} [newerValues] What later edits have saved in the same record, which a retry keeps.
 *
 * @typedef {Write & QueueFields} QueueEntry
 */

/** @returns {QueueEntry} */
export function buildEntry(write, sequenceNumber, id = generateUuid()) {
  return {
    ...write,
    id,
    idempotencyKey: generateUuid(),
    sequenceNumber,
    createdAt: new Date().toISOString(),
    state: 'waiting',
  };
}

/** With a backlog, rendering or refetching after each sent write would take longer than sending it. */
export function hasBacklog(entries) {
  return entries.filter(entry => entry.state === 'waiting').length >= MIN_BACKLOG_LENGTH;
}

/** Returns `entry` and those of `waitingEntries` that depend on it, as unsent entries. */
export function buildUnsentEntries(entry, problem, waitingEntries) {
  const laterEntries = waitingEntries.filter(other => other.sequenceNumber > entry.sequenceNumber);
  const blockedEntries = listDependentEntries(entry, laterEntries).map(other => ({
    ...other,
    state: 'unsent',
    blockedBy: entry.id,
  }));
  return [{...entry, state: 'unsent', problem}, ...blockedEntries];
}

function isNewerEdit(candidate, entry) {
  return (
    candidate.sequenceNumber > entry.sequenceNumber &&
    candidate.tenantId === entry.tenantId &&
    candidate.request.path === entry.request.path &&
    [candidate, entry].every(({request}) => request.method === 'patch')
  );
}

function addNewerValues(entry, newerEntry) {
  return {...entry, newerValues: mergeValues(entry.newerValues ?? {}, newerEntry.request.body)};
}

/** Returns the older edits in `entries` of the record that `sentEntry` changed, with their `newerValues`. */
export function markOvertakenEntries(entries, sentEntry) {
  return entries
    .filter(entry => entry.state === 'unsent' && isNewerEdit(sentEntry, entry))
    .map(entry => addNewerValues(entry, sentEntry));
}

function omitFields(values, omittedValues) {
  const remainingFields = Object.entries(values).flatMap(([field, value]) => {
    if (isPlainObject(value) && isPlainObject(omittedValues[field])) {
      const remainingValues = omitFields(value, omittedValues[field]);
      return Object.keys(remainingValues).length > 0 ? [[field, remainingValues]] : [];
    }
    return omittedValues[field] === undefined ? [[field, value]] : [];
  });
  return Object.fromEntries(remainingFields);
}

/**
 * Returns `unsentEntry` as a waiting entry, without the fields that newer edits have set, whether
 * those are sent or among `waitingEntries`. Returns null when no field is left.
 */
export function buildRetriedEntry(unsentEntry, waitingEntries) {
  const {problem, blockedBy, newerValues, ...entry} = waitingEntries
    .filter(other => isNewerEdit(other, unsentEntry))
    .reduce(addNewerValues, unsentEntry);
  if (!newerValues) {
    return {...entry, state: 'waiting'};
  }
  const body = omitFields(entry.request.body, newerValues);
  if (Object.keys(body).length === 0) {
    return null;
  }
  return {
    ...entry,
    state: 'waiting',
    // The server refuses a known key with another body.
    idempotencyKey: generateUuid(),
    request: {...entry.request, body},
    effects: entry.effects.map(effect => ({
      ...effect,
      values: omitFields(effect.values ?? {}, newerValues),
    })),
  };
}
