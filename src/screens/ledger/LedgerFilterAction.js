import {ChoiceField, DateField, FilterAction, SegmentField} from '../../components';
import {useLedgerSuggestions} from '../../services/api/ledger';
import {listDistinctLabels, listLabelOptions} from '../../utils/labels';
import {ANY_OPTION, listOptions} from '../../utils/options';
import {ENTRY_KINDS} from './entryKinds';

function findEndDateProblem(to, {from}) {
  return from && to < from ? "This can't be before the From date." : undefined;
}

export function LedgerFilterAction({filters, onChange}) {
  const {accounts, incomeCategories, expenseCategories} = useLedgerSuggestions();
  const listSortedOptions = labels => listLabelOptions(listDistinctLabels(labels).sort());

  const renderFields = form => (
    <>
      <SegmentField
        form={form}
        name="kind"
        label="Type"
        options={[ANY_OPTION, ...listOptions(ENTRY_KINDS)]}
      />
      <ChoiceField
        form={form}
        name="account"
        label="Account"
        noneLabel="Any"
        options={listSortedOptions([filters.account, ...accounts])}
      />
      <ChoiceField
        form={form}
        name="category"
        label="Category"
        noneLabel="Any"
        options={listSortedOptions([filters.category, ...incomeCategories, ...expenseCategories])}
      />
      <DateField form={form} name="from" label="From" placeholder="Any date" isClearable />
      <DateField
        form={form}
        name="to"
        label="To"
        placeholder="Any date"
        isClearable
        validate={findEndDateProblem}
      />
    </>
  );

  return <FilterAction filters={filters} onChange={onChange} renderFields={renderFields} />;
}
