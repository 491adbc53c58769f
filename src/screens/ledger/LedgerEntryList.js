import {RecordList} from '../../components';
import {useLedgerQuery} from '../../services/api/ledger';
import {hasActiveFilter} from '../../utils/blankValues';
import {formatCalendarDate} from '../../utils/dates';
import {LedgerEntryRow} from './LedgerEntryRow';
import {TotalFigures} from './TotalFigures';

const getMonthTitle = entry => formatCalendarDate(entry.date, 'MMMM yyyy');

const renderLedgerEntryRow = entry => <LedgerEntryRow entry={entry} />;

export function LedgerEntryList({filters, onSelectKind, emptyState}) {
  const list = useLedgerQuery(filters);
  return (
    <RecordList
      list={list}
      header={
        list.data?.length > 0 && <TotalFigures filters={filters} onSelectKind={onSelectKind} />
      }
      getSectionTitle={getMonthTitle}
      renderRow={renderLedgerEntryRow}
      isFiltered={hasActiveFilter(filters)}
      emptyState={emptyState}
    />
  );
}
