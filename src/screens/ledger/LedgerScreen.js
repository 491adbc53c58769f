import {useState} from 'react';
import {
  InlineNote,
  Page,
  PendingTotalsNote,
  SearchInput,
  SegmentedTabs,
  TransferMenu,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useBalancesQuery} from '../../services/api/ledger';
import {normalizeAmountSearch} from '../../services/api/normalizeAmountSearch';
import {listOptions} from '../../utils/options';
import {BalanceDateAction} from './BalanceDateAction';
import {BalanceList} from './BalanceList';
import {CategoryTotalList} from './CategoryTotalList';
import {describeBalanceDate, describeFilters} from './describeFilters';
import {LedgerEntryList} from './LedgerEntryList';
import {LedgerFilterAction} from './LedgerFilterAction';
import {MonthTotalList} from './MonthTotalList';
import {NewEntryButtons} from './NewEntryButtons';

const VIEWS = {
  entries: {label: 'Entries', List: LedgerEntryList},
  balances: {label: 'Balances', List: BalanceList},
  months: {label: 'Monthly', List: MonthTotalList},
  categories: {label: 'Category', List: CategoryTotalList},
};

/** `route.params` are the first filters: `kind`, `account`, `category`, `from` and `to`. */
export function LedgerScreen({navigation, route}) {
  const canCreate = useTenant().hasPermission('ledger:create');
  const [view, setView] = useState('entries');
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState(route.params ?? {});
  const {List} = VIEWS[view];
  // A balance covers its account from the first entry on, so only the last date applies to it.
  const isBalances = view === 'balances';
  const viewFilters = isBalances ? {to: filters.to} : filters;
  const listFilters = {...viewFilters, search: normalizeAmountSearch(search)};
  const filterText = isBalances ? describeBalanceDate(filters.to) : describeFilters(filters);
  const FilterButton = isBalances ? BalanceDateAction : LedgerFilterAction;
  // Caches the balances, so that their view opens offline.
  useBalancesQuery();

  function changeView(newView) {
    if (newView !== view) {
      setView(newView);
      setSearch('');
    }
  }

  return (
    <Page
      title="Accounting"
      actions={
        <>
          <FilterButton filters={viewFilters} onChange={setFilters} />
          <TransferMenu
            collection="ledger"
            filters={listFilters}
            exportLabel="Export the entries"
          />
        </>
      }
      toolbar={
        <>
          <SegmentedTabs options={listOptions(VIEWS)} value={view} onChange={changeView} />
          {view === 'entries' && <SearchInput label="Search entries" onSearch={setSearch} />}
          {Boolean(filterText) && (
            <InlineNote
              tone="accent"
              icon="filter-variant"
              message={filterText}
              action={{
                label: 'Clear',
                accessibilityLabel: 'Clear filters',
                onPress: () => setFilters({}),
              }}
            />
          )}
          <PendingTotalsNote />
        </>
      }
      footer={canCreate && <NewEntryButtons {...viewFilters} />}>
      <List
        filters={listFilters}
        onSelectKind={kind => setFilters({...filters, kind})}
        onOpenEntries={entryFilters => navigation.push('Ledger', entryFilters)}
        emptyState={{
          icon: 'book-open-outline',
          title: 'No entries yet',
          message: canCreate
            ? 'Record income and expenses to see what each account holds.'
            : undefined,
        }}
      />
    </Page>
  );
}
