import {AppText, CurrencyField, FormPage, TextInputField, TimeZoneField} from '../../components';
import {useProfile, useUserSession} from '../../context/UserSessionContext';
import {useApiForm} from '../../hooks/useApiForm';
import {useTenantWrites} from '../../services/api/tenants';
import {AccountMenu} from './AccountMenu';

export function CreateOrganisationScreen() {
  const {user, memberships} = useProfile();
  const {selectTenant} = useUserSession().profile;
  const {createTenant} = useTenantWrites();
  const form = useApiForm({
    schemaName: 'TenantCreate',
    defaultValues: {
      name: '',
      currency: null,
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    saveValues: createTenant,
    onSaved: tenant => selectTenant(tenant.id),
  });

  return (
    <FormPage
      form={form}
      title="New organisation"
      actions={<AccountMenu />}
      submit={{label: 'Create organisation', isOnlineOnly: true, allowsExpiredPlan: true}}>
      <AppText role="heading" variant="heading">
        Set up your organisation
      </AppText>
      <TextInputField
        form={form}
        name="name"
        label="Name"
        kind="name"
        placeholder="Your company's name"
      />
      <CurrencyField form={form} hint="It can't be changed once you have recorded an amount." />
      <TimeZoneField form={form} hint="Dates and late check-ins follow this time zone." />
      {memberships.length === 0 && (
        <AppText variant="detail" tone="secondary">
          {user.isEmailVerified
            ? `Joining colleagues instead? Ask their admin to invite ${user.email}. The invite will appear here.`
            : `Joining colleagues instead? Invites can't reach ${user.email} until it is verified. Verify it with your sign-in provider, then sign in again.`}
        </AppText>
      )}
    </FormPage>
  );
}
