import {useEffect} from 'react';
import {
  Glyph,
  InitialsAvatar,
  ListRow,
  Page,
  RowGroup,
  ScrollBody,
  ToneBadge,
} from '../../components';
import {PLANS} from '../../config/plans';
import {useOptionalTenant} from '../../context/TenantContext';
import {useProfile, useUserSession} from '../../context/UserSessionContext';
import {joinDetails} from '../../utils/text';
import {AccountMenu} from './AccountMenu';
import {InviteCard} from './InviteCard';

export function TenantPickerScreen({navigation}) {
  const {user, memberships, invites} = useProfile();
  const {refreshProfile, selectTenant} = useUserSession().profile;
  const activeTenantId = useOptionalTenant()?.tenant.id;
  const markedTenantId = activeTenantId ?? user.lastTenantId;

  useEffect(() => {
    refreshProfile();
  }, [refreshProfile]);

  return (
    <Page title="Organisations" actions={<AccountMenu />}>
      <ScrollBody onRefresh={refreshProfile}>
        {invites.map(invite => (
          <InviteCard key={invite.id} invite={invite} />
        ))}
        <RowGroup title="Your organisations">
          {memberships.map(({tenant, role}) => {
            const isMarked = tenant.id === markedTenantId;
            return (
              <ListRow
                key={tenant.id}
                title={tenant.name}
                subtitle={joinDetails(
                  role.name,
                  isMarked && (activeTenantId ? 'Current' : 'Last used'),
                )}
                leading={<InitialsAvatar name={tenant.name} size={40} isSquare />}
                trailing={
                  <>
                    <ToneBadge {...PLANS[tenant.plan]} />
                    {isMarked && <Glyph name="check" size={20} tone="accent" />}
                  </>
                }
                hasChevron={!isMarked}
                onPress={() =>
                  tenant.id === activeTenantId ? navigation.goBack() : selectTenant(tenant.id)
                }
              />
            );
          })}
        </RowGroup>
        <RowGroup>
          <ListRow
            title="Create an organisation"
            titleTone="accent"
            icon="plus"
            onPress={() => navigation.navigate('CreateOrganisation')}
          />
        </RowGroup>
      </ScrollBody>
    </Page>
  );
}
