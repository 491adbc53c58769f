import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {AppText, PagedList} from '../../components';
import {LEAD_STATUSES} from '../../config/leadStatuses';
import {useTenant} from '../../context/TenantContext';
import {useLeadsQuery} from '../../services/api/leads';
import {SPACING} from '../../theme';
import {hasActiveFilter} from '../../utils/blankValues';
import {ColumnTabs} from './ColumnTabs';
import {LeadCard} from './LeadCard';

function ColumnFooter({list, status}) {
  const {hasPermission, isReadOnly} = useTenant();
  if (list.isLoadingNextPage) {
    return <ActivityIndicator aria-label="Loading more" />;
  }
  const isSwipeable = hasPermission('leads:edit') && !isReadOnly && status !== 'converted';
  const swipeHint = isSwipeable && 'Swipe a card sideways to move it.';
  const note = list.isFromCache ? 'Showing what is saved on this phone.' : swipeHint;
  return (
    Boolean(note && list.data?.length) && (
      <AppText variant="caption" tone="secondary" style={styles.note}>
        {note}
      </AppText>
    )
  );
}

function BoardColumn({status, filters, onRefresh}) {
  const list = useLeadsQuery({...filters, status});
  const showsPrompt = useTenant().hasPermission('leads:create') && status === 'new';
  const emptyState = hasActiveFilter(filters)
    ? {icon: 'magnify', title: 'No matches', message: 'Try another column, other words or filters.'}
    : {
        icon: 'filter-outline',
        title: `No ${LEAD_STATUSES[status].label.toLowerCase()} leads`,
        message: showsPrompt ? 'A lead that you add starts in this column.' : undefined,
      };
  return (
    <PagedList
      list={list}
      emptyState={emptyState}
      onRefresh={() => Promise.all([onRefresh(), list.refetch()])}
      data={list.data ?? []}
      keyExtractor={lead => lead.id}
      // The key stops a recycled cell from passing a swipe in progress on to another lead.
      renderItem={({item: lead}) => <LeadCard key={lead.id} lead={lead} />}
      ListFooterComponent={<ColumnFooter list={list} status={status} />}
      contentContainerStyle={styles.column}
    />
  );
}

/**
 * One column at a time, chosen in the tabs above it. A sideways swipe belongs to the card, so the
 * columns do not scroll sideways.
 */
export function LeadBoard({filters, totals, status, onSelectStatus}) {
  const navigation = useNavigation();

  // From iOS 26 a swipe to the right anywhere goes back by default. This keeps it to the screen's edge.
  useEffect(() => {
    navigation.setOptions({fullScreenGestureEnabled: false});
    return () => navigation.setOptions({fullScreenGestureEnabled: undefined});
  }, [navigation]);

  return (
    <>
      <ColumnTabs totals={totals.data} selectedStatus={status} onSelect={onSelectStatus} />
      <BoardColumn key={status} status={status} filters={filters} onRefresh={totals.refetch} />
    </>
  );
}

const styles = StyleSheet.create({
  column: {padding: SPACING.large},
  note: {textAlign: 'center', paddingTop: SPACING.small},
});
