import {useState} from 'react';
import {hasActiveFilter} from '../utils/blankValues';

/** A list's search text and the `filters` of its FilterAction. `criteria` holds both, for the query. */
export function useListFilters(initialFilters = {}) {
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState(initialFilters);
  const criteria = {...filters, search};
  return {filters, setFilters, setSearch, criteria, isFiltered: hasActiveFilter(criteria)};
}
