import {
  AppText,
  ChoiceField,
  CurrencyField,
  FormPage,
  TextInputField,
  TimeZoneField,
} from '../../components';
import {useOptionalTenant} from '../../context/TenantContext';
import {useProfile} from '../../context/UserSessionContext';
import {useApiForm} from '../../hooks/useApiForm';
import {useTenantOverviewQuery, useTenantWrites} from '../../services/api/tenants';
import {listProviderTenants} from './tenantGroups';

export function CreateClientScreen({navigation}) {
  const activeTenantId = useOptionalTenant()?.tenant.id;
  const providers = listProviderTenants(useProfile().memberships).filter(
    tenant => tenant.planStatus !== 'expired',
  );
  const provider = providers.find(tenant => tenant.id === activeTenantId) ?? providers[0];
  const overviewQuery = useTenantOverviewQuery();
  const {createTenant} = useTenantWrites();
  const form = useApiForm({
    schemaName: 'TenantCreate',
    defaultValues: {
      name: '',
      adminEmail: '',
      currency: provider?.currency ?? null,
      timeZone: provider?.timeZone ?? null,
      parentTenantId: provider?.id ?? null,
    },
    saveValues: values => createTenant({...values, adminEmail: values.adminEmail || null}),
    successMessage: 'Client created',
    onSaved() {
      overviewQuery.refetch();
      navigation.goBack();
    },
  });

  return (
    <FormPage
      form={form}
      title="New client"
      submit={{
        label: 'Create client',
        isOnlineOnly: true,
        allowsExpiredPlan: true,
        disabledReason: provider
          ? undefined
          : 'Your own organisation needs an active plan to add clients.',
      }}>
      <TextInputField
        form={form}
        name="name"
        label="Name"
        kind="name"
        placeholder="The client's company name"
      />
      {providers.length > 1 && (
        <ChoiceField
          form={form}
          name="parentTenantId"
          label="Managed by"
          isRequired
          options={providers.map(({id, name}) => ({value: id, label: name}))}
        />
      )}
      <CurrencyField form={form} />
      <TimeZoneField form={form} />
      <TextInputField
        form={form}
        name="adminEmail"
        label="Client admin's e-mail"
        kind="email"
        placeholder="Optional"
        hint="They become a Tenant Admin when they sign in with it. Firmstead sends no message, so let them know."
      />
      <AppText variant="detail" tone="secondary">
        The client starts on the Free plan, with you as a Tenant Admin.
      </AppText>
    </FormPage>
  );
}
