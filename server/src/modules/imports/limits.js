export const MAX_FILE_BYTES = 10 * 1024 ** 2;
export const MAX_UNPACKED_BYTES = 100 * 1024 ** 2;
export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 200;
/** The header is among the first rows that are not empty. */
export const HEADER_SEARCH_ROW_COUNT = 30;
