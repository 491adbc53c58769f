import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  ButtonRow,
  ConfirmSheet,
  InitialsAvatar,
  ListRow,
  Surface,
  WriteButton,
} from '../../components';
import {useIsOnline} from '../../context/ServicesContext';
import {useUserSession} from '../../context/UserSessionContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useTenantWrites} from '../../services/api/tenants';
import {SPACING} from '../../theme';

export function InviteCard({invite}) {
  const {selectTenant} = useUserSession().profile;
  const {acceptInvite, declineInvite} = useTenantWrites();
  const isOnline = useIsOnline();
  const [isDeclining, setIsDeclining] = useState(false);
  const [joinTenant, isJoining] = useAsyncAction(async () => {
    await acceptInvite(invite);
    selectTenant(invite.tenantId);
  });

  return (
    <Surface>
      <ListRow
        title={invite.tenantName}
        subtitle={`Invited you as ${invite.roleName}`}
        showsFullText
        leading={<InitialsAvatar name={invite.tenantName} size={40} isSquare />}
      />
      <View style={styles.actions}>
        <ButtonRow>
          <ActionButton
            label="Decline"
            variant="secondary"
            isDisabled={!isOnline}
            onPress={() => setIsDeclining(true)}
          />
          <WriteButton
            label="Join"
            isOnlineOnly
            allowsExpiredPlan
            isLoading={isJoining}
            onPress={joinTenant}
          />
        </ButtonRow>
      </View>
      {isDeclining && (
        <ConfirmSheet
          title="Decline this invite?"
          message={`You would need a new invite to join ${invite.tenantName}.`}
          confirmLabel="Decline"
          onConfirm={() => declineInvite(invite)}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({actions: {padding: SPACING.large, paddingTop: SPACING.tiny}});
