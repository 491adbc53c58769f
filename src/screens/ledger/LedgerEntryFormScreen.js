import {useWatch} from 'react-hook-form';
import {
  AmountField,
  DateField,
  FallbackPage,
  FormPage,
  SegmentField,
  SuggestionField,
  TextInputField,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useApiForm} from '../../hooks/useApiForm';
import {
  useLedgerEntryQuery,
  useLedgerSuggestions,
  useLedgerWrites,
} from '../../services/api/ledger';
import {parseTypedAmount} from '../../utils/amounts';
import {listOptions} from '../../utils/options';
import {ENTRY_KINDS} from './entryKinds';
import {LedgerAccountField} from './LedgerAccountField';

function LedgerEntryForm({entry, presetValues, onSaved}) {
  const {tenant, today} = useTenant();
  const {createEntry, updateEntry} = useLedgerWrites();
  const {accounts, incomeCategories, expenseCategories} = useLedgerSuggestions();
  const isFromPayroll = Boolean(entry?.payrollRunId);
  const buildBody = values =>
    values.amount
      ? {...values, amount: parseTypedAmount(values.amount, tenant.currencyDecimals)}
      : values;
  const form = useApiForm({
    schemaName: 'LedgerEntryCreate',
    defaultValues: {
      kind: entry?.kind ?? presetValues.kind ?? 'expense',
      amount: entry?.amount ?? '',
      category: entry?.category ?? presetValues.category ?? '',
      account: entry?.account ?? presetValues.account ?? accounts[0] ?? '',
      date: entry?.date ?? presetValues.date ?? today,
      memo: entry?.memo ?? '',
    },
    saveValues: (values, changedValues) =>
      entry ? updateEntry(entry, buildBody(changedValues)) : createEntry(buildBody(values)),
    errorFields: {payroll_entry_locked: 'amount'},
    successMessage: entry ? 'Entry saved' : 'Entry added',
    onSaved,
  });
  const kind = useWatch({control: form.control, name: 'kind'});
  const isIncome = kind === 'income';
  const noun = ENTRY_KINDS[kind].label.toLowerCase();

  return (
    <FormPage
      form={form}
      title={`${entry ? 'Edit' : 'New'} ${noun}`}
      submit={{label: `${entry ? 'Save' : 'Add'} ${noun}`}}>
      {!isFromPayroll && (
        <SegmentField form={form} name="kind" label="Type" options={listOptions(ENTRY_KINDS)} />
      )}
      <AmountField
        form={form}
        name="amount"
        label="Amount"
        hint={isFromPayroll ? 'This is the total of a finalised payroll run.' : undefined}
        isZeroAllowed={false}
        isDisabled={isFromPayroll}
        autoFocus={!entry}
      />
      <SuggestionField
        form={form}
        name="category"
        label="Category"
        placeholder={isIncome ? 'Such as Sales' : 'Such as Rent'}
        suggestions={isIncome ? incomeCategories : expenseCategories}
      />
      <LedgerAccountField form={form} accounts={accounts} />
      <DateField form={form} name="date" label="Date" />
      <TextInputField form={form} name="memo" label="Memo" placeholder="Optional" />
    </FormPage>
  );
}

/** Edits the entry of `route.params.id`, or creates one with its `kind`, `account`, `category` and `date`. */
export function LedgerEntryFormScreen({navigation, route}) {
  const {id, ...presetValues} = route.params ?? {};
  const query = useLedgerEntryQuery(id);
  if (id && !query.data) {
    return <FallbackPage title="Edit entry" query={query} />;
  }
  return (
    <LedgerEntryForm
      entry={query.data}
      presetValues={presetValues}
      onSaved={() => navigation.goBack()}
    />
  );
}
