import {CurrencyField, DateField, FormPage, TextInputField, TimeZoneField} from '../../components';
import {useApiForm} from '../../hooks/useApiForm';
import {useCurrencyLockQuery, useTenantSettings, useTenantUpdate} from '../../services/api/tenants';
import {WorkWeekField} from './WorkWeekField';

export function OrganisationFormScreen({navigation}) {
  const {name, currency, timeZone, workWeek, lateThreshold} = useTenantSettings();
  const isCurrencyLocked = useCurrencyLockQuery().data?.isLocked ?? false;
  const updateTenant = useTenantUpdate();
  const form = useApiForm({
    schemaName: 'TenantUpdate',
    defaultValues: {name, currency, timeZone, workWeek, lateThreshold},
    saveValues: (values, changedValues) => updateTenant(changedValues),
    errorFields: {currency_locked: 'currency'},
    successMessage: 'Settings saved',
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormPage form={form} title="Edit organisation" submit={{label: 'Save'}}>
      <TextInputField form={form} name="name" label="Name" kind="name" isRequired />
      <CurrencyField
        form={form}
        isDisabled={isCurrencyLocked}
        hint={
          isCurrencyLocked
            ? 'Fixed, because amounts have been recorded in it.'
            : "It can't be changed once you have recorded an amount."
        }
      />
      <TimeZoneField form={form} hint="Dates and late check-ins follow this time zone." />
      <WorkWeekField form={form} />
      <DateField
        form={form}
        name="lateThreshold"
        label="Late after"
        mode="time"
        hint="The day's first check-in is late after this minute."
      />
    </FormPage>
  );
}
