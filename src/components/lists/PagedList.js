import {FlashList} from '@shopify/flash-list';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {MessageState} from '../MessageState';
import {QueryFallback} from '../QueryFallback';
import {ListCell} from './ListCell';

/**
 * A FlashList that pages `list`, refreshes on pull and shows the query's state while it has no rows.
 * `emptyState` has the props of MessageState. Further props go to FlashList.
 */
export function PagedList({list, emptyState, onRefresh = list.refetch, ...flashListProps}) {
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <FlashList
      CellRendererComponent={ListCell}
      ListEmptyComponent={
        list.status === 'ready' ? <MessageState {...emptyState} /> : <QueryFallback query={list} />
      }
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={1.5}
      // By default a row that is added at the top stays scrolled out of view.
      maintainVisibleContentPosition={{disabled: true}}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...flashListProps}
    />
  );
}
