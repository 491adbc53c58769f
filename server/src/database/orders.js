/**
 * @typedef {object} Order
 * @property {string[]} columns Non-null columns that are unique together, matching an index.
 * @property {'asc' | 'desc'} direction
 * @property {(record: object) => unknown[]} getCursorValues The record's values of `columns`.
 */

/** @type {Order} */
export const NEWEST_FIRST = {
  columns: ['created_at', 'id'],
  direction: 'desc',
  getCursorValues: record => [record.createdAt, record.id],
};

/** @type {Order} */
export const BY_NAME = {
  columns: ['name', 'id'],
  direction: 'asc',
  getCursorValues: record => [record.name, record.id],
};

/** @type {Order} */
export const HIGHEST_SEQUENCE_FIRST = {
  columns: ['sequence_number'],
  direction: 'desc',
  getCursorValues: record => [record.sequenceNumber],
};
