import {ChoiceField, DateRangeFields, FilterAction, SegmentField} from '../../components';
import {useLedgerSuggestions} from '../../services/api/ledger';
import {listDistinctLabels, listLabelOptions} from '../../utils/labels';
import {listOptions} from '../../utils/options';
import {ENTRY_KINDS} from './entryKinds';

export function LedgerFilterAction({filters, onChange}) {
  const {accounts, incomeCategories, expenseCategories} = useLedgerSuggestions();
  const listSortedOptions = labels => listLabelOptions(listDistinctLabels(labels).sort());

  const renderFields = form => (
    <>
      <SegmentField
        form={form}
        name="kind"
        label="Type"
        noneLabel="Any"
        options={listOptions(ENTRY_KINDS)}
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
      <DateRangeFields form={form} />
    </>
  );

  return <FilterAction filters={filters} onChange={onChange} renderFields={renderFields} />;
}
