import {useWatch} from 'react-hook-form';
import {
  AmountField,
  CustomFieldInputs,
  DateField,
  FallbackPage,
  FormPage,
  MemberField,
  TextInputField,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useReassignment} from '../../hooks/useReassignment';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useLeadQuery, useLeadWrites} from '../../services/api/leads';
import {parseTypedAmount} from '../../utils/amounts';
import {getFormLabels} from '../../utils/formLabels';
import {DuplicateHint} from './DuplicateHint';

function TypedDuplicateHint({form, excludeId}) {
  const [email, phone] = useWatch({control: form.control, name: ['email', 'phone']});
  const contact = {email: useDebouncedValue(email.trim()), phone: useDebouncedValue(phone.trim())};
  // Once it is saved, a new lead would match itself.
  return !form.isSaved && <DuplicateHint {...contact} excludeId={excludeId} />;
}

function buildBody(values, tenant) {
  return {
    ...values,
    ...('email' in values && {email: values.email || null}),
    ...('value' in values && {value: parseTypedAmount(values.value, tenant.currencyDecimals)}),
  };
}

function LeadForm({lead}) {
  const {tenant, userId} = useTenant();
  const {createLead, updateLead} = useLeadWrites();
  const reassignment = useReassignment('leads', lead);
  const {title, submitLabel, successMessage} = getFormLabels('lead', lead);
  const form = useRecordForm({
    collection: 'leads',
    record: lead,
    schemaName: 'LeadCreate',
    defaultValues: {
      name: lead?.name ?? '',
      company: lead?.company ?? '',
      email: lead?.email ?? '',
      phone: lead?.phone ?? '',
      value: lead?.value ?? '',
      followUpDate: lead?.followUpDate ?? null,
      ownerId: lead?.ownerId ?? userId,
      source: lead?.source ?? '',
    },
    saveValues: (values, changedValues) =>
      lead
        ? updateLead(lead, buildBody(changedValues, tenant))
        : createLead(buildBody(values, tenant)),
    successMessage,
    onSaved: () => reassignment.closeForm(form.getValues('ownerId')),
  });

  return (
    <FormPage form={form} title={title} submit={{label: submitLabel}}>
      <TextInputField form={form} name="name" label="Name" kind="name" autoFocus={!lead} />
      <TextInputField
        form={form}
        name="company"
        label="Company"
        kind="name"
        placeholder="Optional"
      />
      <TextInputField form={form} name="email" label="E-mail" kind="email" placeholder="Optional" />
      <TextInputField form={form} name="phone" label="Phone" kind="phone" placeholder="Optional" />
      <TypedDuplicateHint form={form} excludeId={lead?.id} />
      <AmountField form={form} name="value" label="Value" />
      <DateField
        form={form}
        name="followUpDate"
        label="Follow-up"
        placeholder="No follow-up"
        isClearable
      />
      <MemberField form={form} name="ownerId" label="Owner" hint={reassignment.warning} />
      <TextInputField
        form={form}
        name="source"
        label="Source"
        placeholder="Such as Referral or Website"
      />
      <CustomFieldInputs form={form} />
    </FormPage>
  );
}

/** Edits the lead of `route.params.id`, or creates one without it. */
export function LeadFormScreen({route}) {
  const id = route.params?.id;
  const query = useLeadQuery(id);
  if (id && !query.data) {
    return <FallbackPage title="Edit lead" query={query} />;
  }
  return <LeadForm lead={query.data} />;
}
