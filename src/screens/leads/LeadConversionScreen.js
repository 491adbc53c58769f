import {useWatch} from 'react-hook-form';
import {
  CustomerField,
  FallbackPage,
  FormPage,
  InitialsAvatar,
  InlineNote,
  ListRow,
  MAX_SEARCH_LENGTH,
  RowGroup,
  SegmentField,
  SwitchField,
  TextInputField,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useApiForm} from '../../hooks/useApiForm';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useAccountNameLookup, useAccountNamesQuery} from '../../services/api/accounts';
import {useLeadQuery, useLeadWrites} from '../../services/api/leads';

const CUSTOMER_OPTIONS = [
  {value: false, label: 'New customer'},
  {value: true, label: 'Existing customer'},
];

/** Offers to link the customer that already has the name which a new one would get. */
function ExistingCustomerHint({form}) {
  const name = useDebouncedValue(useWatch({control: form.control, name: 'accountName'}).trim());
  const account = useAccountNamesQuery({search: name.slice(0, MAX_SEARCH_LENGTH)}).data?.find(
    candidate => candidate.name.toLowerCase() === name.toLowerCase(),
  );
  function linkAccount() {
    form.setValue('accountId', account.id);
    form.setValue('isLinking', true);
  }
  // While the conversion is being saved, the match is the customer that it creates.
  return (
    account &&
    !form.isSubmitting &&
    !form.isSaved && (
      <InlineNote
        tone="warning"
        message={`${account.name} is already a customer.`}
        action={{label: 'Link it', onPress: linkAccount}}
      />
    )
  );
}

function ConversionForm({lead, onSaved}) {
  const {hasPermission} = useTenant();
  const {convertLead} = useLeadWrites();
  const findAccountName = useAccountNameLookup();
  const defaultName = lead.company || lead.name;
  const form = useApiForm({
    schemaName: 'LeadConversion',
    defaultValues: {
      isLinking: false,
      accountId: null,
      accountName: defaultName,
      hasProject: false,
      projectName: defaultName,
    },
    saveValues: ({isLinking, accountId, accountName, hasProject, projectName}) =>
      convertLead(lead, {
        ...(isLinking ? {accountId, accountName: findAccountName(accountId)} : {accountName}),
        ...(hasProject && {projectName}),
      }),
    successMessage: 'Lead converted',
    onSaved,
  });
  const [linksCustomer, startsProject] = useWatch({
    control: form.control,
    name: ['isLinking', 'hasProject'],
  });

  return (
    <FormPage form={form} title="Convert lead" submit={{label: 'Convert'}}>
      <RowGroup footnote="Converting can't be undone. The lead keeps its notes and activity.">
        <ListRow
          title={lead.name}
          subtitle={[lead.email, lead.phone].filter(Boolean).join('\n')}
          leading={<InitialsAvatar name={lead.name} />}
        />
      </RowGroup>
      <SegmentField form={form} name="isLinking" label="Convert to" options={CUSTOMER_OPTIONS} />
      {linksCustomer ? (
        <CustomerField form={form} isRequired />
      ) : (
        <>
          <TextInputField
            form={form}
            name="accountName"
            label="Customer name"
            kind="name"
            hint="The lead's contact details are copied over."
          />
          <ExistingCustomerHint form={form} />
        </>
      )}
      {hasPermission('projects:create') && (
        <SwitchField
          form={form}
          name="hasProject"
          label="Start a project"
          hint="For this customer, with you as its first member"
        />
      )}
      {startsProject && <TextInputField form={form} name="projectName" label="Project name" />}
    </FormPage>
  );
}

export function LeadConversionScreen({navigation, route}) {
  const query = useLeadQuery(route.params.id);
  if (!query.data) {
    return <FallbackPage title="Convert lead" query={query} />;
  }
  // A new project opens, because adding its tasks is the next step.
  const leaveForm = ({projectId}) =>
    projectId ? navigation.replace('ProjectDetail', {id: projectId}) : navigation.goBack();
  return <ConversionForm lead={query.data} onSaved={leaveForm} />;
}
