import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {ListRow, PENDING_LABEL, StatusIndicator, SyncMarker, ToneBadge} from '../../components';
import {PRIORITY_LEVELS} from '../../config/priorities';
import {TICKET_STATUSES} from '../../config/ticketStatuses';
import {useMemberNameLookup} from '../../services/api/directory';
import {SPACING} from '../../theme';
import {joinDetails} from '../../utils/text';

function TicketRowContent({ticket, showsCustomer = true}) {
  const navigation = useNavigation();
  const assigneeName = useMemberNameLookup()(ticket.assigneeId);
  return (
    <ListRow
      title={ticket.subject}
      subtitle={joinDetails(
        ticket.number && `#${ticket.number}`,
        showsCustomer && ticket.accountName,
        ticket.assigneeId ? assigneeName : 'Unassigned',
        ticket.isPending && PENDING_LABEL,
      )}
      trailing={
        <View style={styles.markers}>
          <StatusIndicator {...TICKET_STATUSES[ticket.status]} />
          {ticket.isPending ? (
            <SyncMarker />
          ) : (
            ticket.priority === 'high' && <ToneBadge {...PRIORITY_LEVELS.high} />
          )}
        </View>
      }
      hasChevron={false}
      onPress={() => navigation.navigate('TicketDetail', {id: ticket.id})}
    />
  );
}

export const TicketRow = memo(TicketRowContent);

const styles = StyleSheet.create({markers: {alignItems: 'flex-end', gap: SPACING.tiny}});
