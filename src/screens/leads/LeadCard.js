import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  IconAction,
  InitialsAvatar,
  Surface,
  SyncMarker,
  ToneBadge,
  Touchable,
} from '../../components';
import {LEAD_STATUSES} from '../../config/leadStatuses';
import {useTenant} from '../../context/TenantContext';
import {useMemberNameLookup} from '../../services/api/directory';
import {MIN_TARGET_SIZE, SPACING, usePalette} from '../../theme';
import {formatAmount} from '../../utils/amounts';
import {getFollowUpBadge} from './getFollowUpBadge';
import {MoveLeadSheet} from './MoveLeadSheet';
import {SwipeActions} from './SwipeActions';
import {useLeadMoves} from './useLeadMoves';

function getSwipeAppearance(palette, status, arrowIcon) {
  const appearances = {
    converted: {label: 'Convert', icon: 'check-decagram-outline', color: palette.successFill},
    lost: {label: 'Lost', icon: 'close-circle-outline', color: palette.dangerFill},
  };
  return (
    appearances[status] ?? {
      label: LEAD_STATUSES[status].label,
      icon: arrowIcon,
      color: palette.accentFill,
    }
  );
}

function LeadSummary({lead, hasMoveButton}) {
  const {tenant, today} = useTenant();
  const ownerName = useMemberNameLookup()(lead.ownerId);
  const badge = getFollowUpBadge(lead, today) ?? (lead.source ? {label: lead.source} : null);
  return (
    <>
      <View style={styles.line}>
        <AppText variant="emphasis" numberOfLines={1} style={styles.grow}>
          {lead.name}
        </AppText>
        {Boolean(lead.value) && (
          <AppText variant="emphasis">
            {formatAmount(lead.value, tenant, {isRounded: true})}
          </AppText>
        )}
      </View>
      {Boolean(lead.company) && (
        <AppText variant="detail" tone="secondary" numberOfLines={1}>
          {lead.company}
        </AppText>
      )}
      <View style={[styles.line, styles.footer, hasMoveButton && styles.footerBesideButton]}>
        <View style={[styles.grow, styles.badge]}>{badge && <ToneBadge {...badge} />}</View>
        {lead.isPending && <SyncMarker />}
        {Boolean(ownerName) && <InitialsAvatar name={ownerName} size={24} />}
      </View>
    </>
  );
}

function LeadCardContent({lead}) {
  const navigation = useNavigation();
  const palette = usePalette();
  const moves = useLeadMoves(lead);
  const [isChoosingStatus, setIsChoosingStatus] = useState(false);
  const isMovable = moves.targetStatuses.length > 0;

  const buildSwipeAction = (status, arrowIcon) =>
    moves.targetStatuses.includes(status) && {
      ...getSwipeAppearance(palette, status, arrowIcon),
      onCommit: () => moves.moveLead(status),
    };

  const renderCard = isSwiping => (
    <Surface>
      <Touchable
        isDisabled={isSwiping}
        onPress={() => navigation.navigate('LeadDetail', {id: lead.id})}>
        <View style={[styles.content, isSwiping && {backgroundColor: palette.card}]}>
          <LeadSummary lead={lead} hasMoveButton={isMovable} />
        </View>
      </Touchable>
      {isMovable && (
        <View style={styles.moveButton}>
          <IconAction
            icon="swap-horizontal"
            label={`Move ${lead.name}`}
            tone="secondary"
            onPress={() => setIsChoosingStatus(true)}
          />
        </View>
      )}
    </Surface>
  );

  return (
    <View style={styles.card}>
      <SwipeActions
        leftAction={buildSwipeAction(LEAD_STATUSES[lead.status].swipeLeft, 'arrow-left')}
        rightAction={buildSwipeAction(LEAD_STATUSES[lead.status].swipeRight, 'arrow-right')}
        renderContent={renderCard}
      />
      {isChoosingStatus && (
        <MoveLeadSheet lead={lead} moves={moves} onClose={() => setIsChoosingStatus(false)} />
      )}
    </View>
  );
}

export const LeadCard = memo(LeadCardContent);

const styles = StyleSheet.create({
  card: {paddingBottom: SPACING.small},
  content: {paddingHorizontal: SPACING.large, paddingVertical: SPACING.medium},
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACING.small},
  grow: {flex: 1},
  badge: {flexDirection: 'row', overflow: 'hidden'},
  footer: {minHeight: 24, marginTop: SPACING.small},
  footerBesideButton: {marginRight: MIN_TARGET_SIZE - SPACING.small},
  moveButton: {position: 'absolute', right: SPACING.tiny, bottom: 2},
});
