import {replaceEqualDeep} from '@tanstack/react-query';
import {useEffect, useMemo, useRef} from 'react';
import {haveSameItems} from '../../../utils/haveSameItems';

/**
 * Keeps the identity of each row whose contents are unchanged, so that a memoised row is not rendered
 * again. TanStack Query matches rows by index, which fails for every row after an inserted one.
 */
export function useStableRows(rows) {
  const previousRows = useRef([]);
  const stableRows = useMemo(() => {
    const previousRowsById = new Map(previousRows.current.map(row => [row.id, row]));
    const newRows = rows.map(row => replaceEqualDeep(previousRowsById.get(row.id), row));
    return haveSameItems(newRows, previousRows.current) ? previousRows.current : newRows;
  }, [rows]);
  useEffect(() => {
    previousRows.current = stableRows;
  }, [stableRows]);
  return stableRows;
}
