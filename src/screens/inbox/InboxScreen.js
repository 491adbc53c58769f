import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Page, RecordList, TenantHeader, TextAction} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useInboxQuery, useMarkItemsRead} from '../../services/api/inbox';
import {MIN_TARGET_SIZE, SPACING} from '../../theme';
import {notifyError} from '../../utils/notifications';
import {LeaveDecisionSheet} from '../leave/LeaveDecisionSheet';
import {InboxRow} from './InboxRow';
import {getItemSection, ITEM_KINDS, sortItems} from './itemKinds';

const EMPTY_STATE = {
  icon: 'inbox-outline',
  title: "You're all caught up",
  message: 'Approvals, reminders and work assigned to you appear here.',
};

const getItemKey = item => item.key;

function InboxHeading({unreadCount, onMarkAllRead}) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        Inbox
      </AppText>
      {unreadCount > 0 && (
        <TextAction label="Mark all read" onPress={onMarkAllRead} style={styles.action} />
      )}
    </View>
  );
}

export function InboxScreen({navigation}) {
  const {userId} = useTenant();
  const inbox = useInboxQuery();
  const markItemsRead = useMarkItemsRead();
  const [decidingId, setDecidingId] = useState(null);
  const items = useMemo(() => inbox.data && sortItems(inbox.data), [inbox.data]);

  function openItem(item) {
    const {detailRoute, getListRoute} = ITEM_KINDS[item.kind];
    if (!item.isRead) {
      markItemsRead([item]).catch(notifyError);
    }
    if (item.kind === 'leaveToApprove') {
      setDecidingId(item.recordId);
    } else if (item.recordId) {
      navigation.navigate(detailRoute, {id: item.recordId});
    } else {
      navigation.navigate(...getListRoute(userId));
    }
  }

  return (
    <Page isTab header={<TenantHeader />}>
      <RecordList
        list={{...inbox, data: items}}
        header={
          <InboxHeading
            unreadCount={inbox.unreadItems.length}
            onMarkAllRead={() => markItemsRead(inbox.unreadItems).catch(notifyError)}
          />
        }
        renderRow={item => <InboxRow item={item} onPress={() => openItem(item)} />}
        getKey={getItemKey}
        getSectionTitle={getItemSection}
        emptyState={EMPTY_STATE}
      />
      {decidingId && (
        <LeaveDecisionSheet requestId={decidingId} onClose={() => setDecidingId(null)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TARGET_SIZE,
  },
  action: {marginRight: -SPACING.small},
});
