import {StyleSheet, View} from 'react-native';
import {AppText, BottomSheet, InlineNote, RowGroup, ValueRow} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {SPACING} from '../../theme';
import {joinDetails} from '../../utils/text';
import {describeAction, describeChanges, formatFullInstant} from './describeAuditEntry';
import {useActorName} from './useActorName';

function UpdateRow({label, from, to}) {
  return (
    <View accessible style={styles.update}>
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      <AppText variant="emphasis">{to}</AppText>
      <AppText variant="detail" tone="secondary">{`Was: ${from}`}</AppText>
    </View>
  );
}

/** Every value of one audit entry. */
export function AuditEntrySheet({entry, onClose}) {
  const {tenant} = useTenant();
  const actorName = useActorName(entry);
  const changes = describeChanges(entry, tenant);
  return (
    <BottomSheet
      title={describeAction(entry)}
      subtitle={joinDetails(actorName, formatFullInstant(entry.at, tenant))}
      onClose={onClose}>
      {changes.length === 0 && <InlineNote message="This change has no details to show." />}
      <RowGroup>
        {changes.map((change, index) =>
          entry.action === 'update' ? (
            <UpdateRow key={index} {...change} />
          ) : (
            <ValueRow
              key={index}
              label={change.label}
              value={entry.action === 'insert' ? change.to : change.from}
            />
          ),
        )}
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  update: {gap: 2, paddingHorizontal: SPACING.large, paddingVertical: SPACING.medium},
});
