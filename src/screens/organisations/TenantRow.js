import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Glyph,
  InitialsAvatar,
  ListRow,
  StatusIndicator,
  ToneBadge,
} from '../../components';
import {PLANS} from '../../config/plans';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {SPACING} from '../../theme';
import {describePlanStatus, describeSeats} from '../../utils/planStatus';
import {formatCount, joinDetails} from '../../utils/text';

/** In a narrower window, or with larger text, the plan badge moves under the details. */
const MIN_WIDTH_FOR_TRAILING_BADGE = 360;

function describeWaitingWork({openTicketCount, waitingApprovalCount}) {
  const counts = joinDetails(
    openTicketCount && formatCount(openTicketCount, 'open ticket'),
    waitingApprovalCount && formatCount(waitingApprovalCount, 'approval'),
  );
  const isCounted = openTicketCount !== null || waitingApprovalCount !== null;
  return counts || (isCounted ? 'Nothing waiting' : '');
}

/** `markerLabel` marks the current or last used tenant. */
export function TenantRow({tenant, isClient = false, markerLabel, onPress}) {
  const hasTrailingBadge = !useIsNarrow(MIN_WIDTH_FOR_TRAILING_BADGE);
  const badge = <ToneBadge {...PLANS[tenant.plan]} />;
  const status = describePlanStatus(tenant);
  const needsRenewal = tenant.planStatus !== 'active';
  const lines = isClient
    ? [!needsRenewal && tenant.planDaysLeft && status.label, describeWaitingWork(tenant)]
    : [tenant.canViewSubscription ? describeSeats(tenant) : tenant.roleName];

  return (
    <ListRow
      title={tenant.name}
      showsFullText
      subtitle={
        <>
          {needsRenewal && <StatusIndicator {...status} />}
          {lines.filter(Boolean).map(line => (
            <AppText key={line} variant="detail" tone="secondary">
              {line}
            </AppText>
          ))}
          {!hasTrailingBadge && <View style={styles.lowerBadge}>{badge}</View>}
        </>
      }
      leading={<InitialsAvatar name={tenant.name} size={40} isSquare />}
      trailing={
        <View style={styles.trailing}>
          {hasTrailingBadge && badge}
          {Boolean(markerLabel) && (
            <View accessible role="img" aria-label={markerLabel} style={styles.marker}>
              <Glyph name="check" size={20} tone="accent" />
            </View>
          )}
        </View>
      }
      hasChevron={!markerLabel}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: {flexDirection: 'row', alignItems: 'center', gap: SPACING.medium},
  lowerBadge: {alignSelf: 'flex-start', marginTop: SPACING.tiny},
  marker: {marginHorizontal: -SPACING.tiny},
});
