import {RecordList} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useMonthlyTotalsQuery} from '../../services/api/ledger';
import {formatAmount} from '../../utils/amounts';
import {hasActiveFilter} from '../../utils/blankValues';
import {formatCalendarDate} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {AmountRow} from './AmountRow';

const getYearTitle = ({month}) => month.slice(0, 4);

/** The part of a month that the filters' dates cover. */
function intersectPeriods(month, {from, to}) {
  return {from: from > month.from ? from : month.from, to: to < month.to ? to : month.to};
}

function MonthRow({month, onPress}) {
  const {tenant} = useTenant();
  const isProfit = Number(month.net) > 0;
  return (
    <AmountRow
      title={formatCalendarDate(month.from, 'MMMM')}
      details={joinDetails(
        `${formatAmount(month.income, tenant)}\u00A0in`,
        `${formatAmount(month.expense, tenant)}\u00A0out`,
      )}
      amountText={`${isProfit ? '+' : ''}${formatAmount(month.net, tenant)}`}
      tone={isProfit ? 'success' : 'primary'}
      onPress={onPress}
    />
  );
}

export function MonthTotalList({filters, onOpenEntries, emptyState}) {
  const query = useMonthlyTotalsQuery(filters);
  return (
    <RecordList
      list={{...query, data: query.data && [...query.data.items].reverse()}}
      getKey={({month}) => month}
      getSectionTitle={getYearTitle}
      renderRow={month => (
        <MonthRow
          month={month}
          onPress={() => onOpenEntries({...filters, ...intersectPeriods(month, filters)})}
        />
      )}
      isFiltered={hasActiveFilter(filters)}
      emptyState={emptyState}
    />
  );
}
