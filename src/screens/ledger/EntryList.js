import {hasActiveFilter, RecordList} from '../../components';
import {useLedgerQuery} from '../../services/api/ledger';
import {formatDate} from '../../utils/dates';
import {EntryRow} from './EntryRow';
import {TotalFigures} from './TotalFigures';

const getMonthTitle = entry => formatDate(entry.date, 'MMMM yyyy');

export function EntryList({filters, onSelectKind, emptyState}) {
  const list = useLedgerQuery(filters);
  return (
    <RecordList
      list={list}
      header={
        list.data?.length > 0 && <TotalFigures filters={filters} onSelectKind={onSelectKind} />
      }
      getSectionTitle={getMonthTitle}
      renderRow={entry => <EntryRow entry={entry} />}
      isFiltered={hasActiveFilter(filters)}
      emptyState={emptyState}
    />
  );
}
