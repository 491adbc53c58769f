import {StyleSheet, View} from 'react-native';
import {AppText, Glyph, PENDING_LABEL, RecordList} from '../../components';
import {LEAD_STATUSES} from '../../config/leadStatuses';
import {useTenant} from '../../context/TenantContext';
import {useMemberNameLookup} from '../../services/api/directory';
import {useLeadActivityQuery} from '../../services/api/leadActivity';
import {SPACING} from '../../theme';
import {formatInstant} from '../../utils/dates';
import {joinDetails} from '../../utils/text';

const getSectionTitle = () => 'Activity';

function describeActivity({kind, text, toStatus}) {
  if (kind === 'note') {
    return {icon: 'note-text-outline', text};
  }
  if (kind === 'creation') {
    return {icon: 'plus-circle-outline', text: 'Lead added'};
  }
  return toStatus === 'converted'
    ? {icon: 'check-decagram-outline', text: 'Converted to a customer'}
    : {icon: 'swap-horizontal', text: `Moved to ${LEAD_STATUSES[toStatus].label}`};
}

// Not a ListRow, which would cut a long note short.
function ActivityRow({activity}) {
  const {tenant, today} = useTenant();
  const authorName = useMemberNameLookup()(activity.authorId);
  const {icon, text} = describeActivity(activity);
  return (
    <View style={styles.row}>
      <Glyph name={icon} />
      <View style={styles.text}>
        <AppText selectable>{text}</AppText>
        <AppText variant="detail" tone="secondary">
          {joinDetails(
            authorName,
            activity.isPending ? PENDING_LABEL : formatInstant(tenant, activity.at, today),
          )}
        </AppText>
      </View>
    </View>
  );
}

const renderActivityRow = item => <ActivityRow activity={item} />;

/** The lead's notes and status changes, latest first, under `header`. */
export function LeadActivityList({lead, header, onRefresh}) {
  const activity = useLeadActivityQuery(lead.id);
  const creation = {id: lead.id, kind: 'creation', authorId: lead.createdBy, at: lead.createdAt};
  const list = {...activity, refetch: () => Promise.all([onRefresh(), activity.refetch()])};
  if (['ready', 'offline'].includes(activity.status) && !activity.hasNextPage) {
    list.status = 'ready';
    list.data = [...(activity.data ?? []), creation];
  }
  return (
    <RecordList
      list={list}
      header={header}
      getSectionTitle={getSectionTitle}
      renderRow={renderActivityRow}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.medium,
  },
  text: {flex: 1},
});
