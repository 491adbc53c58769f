import {useState} from 'react';
import {useListFilters} from './useListFilters';

/**
 * `useListFilters` for a list with tabs, which keeps the tab and the filters from contradicting each
 * other: the later choice wins. A view's `conflicts` holds, by filter, a test of the values that it cannot show.
 */
export function useViewFilters(views, initialView, initialFilters) {
  const [view, setView] = useState(initialView);
  const {filters, setFilters, ...listFilters} = useListFilters(initialFilters);
  const isConflicting = (viewName, [field, value]) => views[viewName].conflicts?.[field]?.(value);

  function changeView(newView) {
    setView(newView);
    setFilters(
      Object.fromEntries(Object.entries(filters).filter(entry => !isConflicting(newView, entry))),
    );
  }

  function applyFilters(newFilters) {
    const canShow = viewName =>
      !Object.entries(newFilters).some(entry => isConflicting(viewName, entry));
    setView([view, ...Object.keys(views)].find(canShow));
    setFilters(newFilters);
  }

  return {...listFilters, view, filters, changeView, applyFilters};
}
