import {CustomFieldInputs, FallbackPage, FormPage, TextInputField} from '../../components';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useAccountQuery, useAccountWrites} from '../../services/api/accounts';
import {getFormLabels} from '../../utils/formLabels';

function CustomerForm({account, onSaved}) {
  const {createAccount, updateAccount} = useAccountWrites();
  const buildBody = values =>
    values.contactEmail === '' ? {...values, contactEmail: null} : values;
  const {title, submitLabel, successMessage} = getFormLabels('customer', account);
  const form = useRecordForm({
    collection: 'accounts',
    record: account,
    schemaName: 'AccountCreate',
    defaultValues: {
      name: account?.name ?? '',
      contactName: account?.contactName ?? '',
      contactEmail: account?.contactEmail ?? '',
      contactPhone: account?.contactPhone ?? '',
    },
    saveValues: (values, changedValues) =>
      account ? updateAccount(account, buildBody(changedValues)) : createAccount(buildBody(values)),
    successMessage,
    onSaved,
  });

  return (
    <FormPage form={form} title={title} submit={{label: submitLabel}}>
      <TextInputField
        form={form}
        name="name"
        label="Name"
        kind="name"
        placeholder="Company or person"
        autoFocus={!account}
      />
      <TextInputField
        form={form}
        name="contactName"
        label="Contact"
        kind="name"
        placeholder="Optional"
      />
      <TextInputField
        form={form}
        name="contactEmail"
        label="E-mail"
        kind="email"
        placeholder="Optional"
      />
      <TextInputField
        form={form}
        name="contactPhone"
        label="Phone"
        kind="phone"
        placeholder="Optional"
      />
      <CustomFieldInputs form={form} />
    </FormPage>
  );
}

/** Edits the customer of `route.params.id`, or creates one without it. */
export function CustomerFormScreen({navigation, route}) {
  const id = route.params?.id;
  const query = useAccountQuery(id);
  if (id && !query.data) {
    return <FallbackPage title="Edit customer" query={query} />;
  }
  return <CustomerForm account={query.data} onSaved={() => navigation.goBack()} />;
}
