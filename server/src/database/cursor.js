import {z} from 'zod';
import {InvalidFieldError} from '../errors.js';

const cursorValuesSchema = z.array(z.union([z.string(), z.number(), z.boolean()]));

export function encodeCursor(values) {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

function createInvalidCursorError() {
  return new InvalidFieldError(
    'cursor',
    'invalid_cursor',
    'cursor is not a nextCursor of this list',
  );
}

export function decodeCursor(cursor, valueCount) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return cursorValuesSchema.length(valueCount).parse(values);
  } catch {
    throw createInvalidCursorError();
  }
}

/** A cursor's values are the only ones in a query that no schema has typed, so a type error names it. */
export function translateCursorError(error) {
  return error.code === 'invalid_value' ? createInvalidCursorError() : error;
}

/** Returns `{items, nextCursor}` from `rows`, which were selected with a limit of `limit + 1`. */
export function buildPage(rows, limit, getCursorValues) {
  const items = rows.slice(0, limit);
  const nextCursor = rows.length > limit ? encodeCursor(getCursorValues(items.at(-1))) : null;
  return {items, nextCursor};
}
