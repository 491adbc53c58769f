import {useCallback, useMemo} from 'react';
import {View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {useStableRows} from '../../services/api/hooks/useStableRows';
import {createStylesHook, RADII, SPACING} from '../../theme';
import {InlineNote} from '../InlineNote';
import {RowSeparator} from '../RowSeparator';
import {SectionTitle} from '../SectionTitle';
import {PagedList} from './PagedList';

const NO_MATCHES = {icon: 'magnify', title: 'No matches', message: 'Try other words or filters.'};
const getRecordId = record => record.id;

/** Neighbouring records with the same section title form one group. */
function buildCells(records = [], getKey, getSectionTitle) {
  const titles = records.map(record => getSectionTitle?.(record));
  return records.map((record, index) => ({
    id: getKey(record),
    record,
    title: titles[index],
    isFirst: index === 0 || titles[index - 1] !== titles[index],
    isLast: index === records.length - 1 || titles[index + 1] !== titles[index],
  }));
}

function GroupCell({cell: {title, isFirst, isLast}, children}) {
  const styles = useStyles();
  return (
    <View style={isLast && styles.groupEnd}>
      {isFirst && Boolean(title) && <SectionTitle title={title} />}
      <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
        {!isFirst && <RowSeparator />}
        {children}
      </View>
    </View>
  );
}

/**
 * A virtualised list of grouped rows that pages, refreshes on pull and shows every state of `list`,
 * the result of `useListQuery` or any query state whose `data` is an array.
 * `emptyState` has the props of MessageState; with `isFiltered` an empty list says "No matches".
 * `header` scrolls with the rows. While `renderRow` keeps its identity, only changed cells render again.
 */
export function RecordList({
  list,
  renderRow,
  getSectionTitle,
  getKey = getRecordId,
  header,
  emptyState,
  isFiltered = false,
}) {
  const styles = useStyles();
  const currentCells = useMemo(
    () => buildCells(list.data, getKey, getSectionTitle),
    [list.data, getKey, getSectionTitle],
  );
  const cells = useStableRows(currentCells);
  const renderCell = useCallback(
    ({item: cell}) => <GroupCell cell={cell}>{renderRow(cell.record)}</GroupCell>,
    [renderRow],
  );
  const showsCacheNote = list.isFromCache && list.status === 'ready';

  return (
    <PagedList
      list={list}
      emptyState={isFiltered ? NO_MATCHES : emptyState}
      data={cells}
      keyExtractor={getRecordId}
      renderItem={renderCell}
      ListHeaderComponent={
        header || showsCacheNote ? (
          <View style={styles.header}>
            {header}
            {showsCacheNote && (
              <InlineNote icon="cellphone" message="Showing what is saved on this phone." />
            )}
          </View>
        ) : null
      }
      ListFooterComponent={
        list.isLoadingNextPage ? <ActivityIndicator aria-label="Loading more" /> : null
      }
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStylesHook(palette => ({
  content: {padding: SPACING.large},
  header: {gap: SPACING.large, paddingBottom: SPACING.large},
  groupEnd: {paddingBottom: SPACING.large},
  cell: {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.surface,
    borderTopRightRadius: RADII.surface,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.surface,
    borderBottomRightRadius: RADII.surface,
  },
}));
