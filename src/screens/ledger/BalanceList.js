import {RecordList} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useBalancesQuery} from '../../services/api/ledger';
import {formatAmount} from '../../utils/amounts';
import {AmountCard} from './AmountCard';
import {AmountRow} from './AmountRow';

const getBalanceTone = balance => (balance.startsWith('-') ? 'danger' : 'primary');

export function BalanceList({filters: {to}, onOpenEntries, emptyState}) {
  const {tenant} = useTenant();
  const query = useBalancesQuery(to);
  const {items: balances, total} = query.data ?? {};
  return (
    <RecordList
      list={{...query, data: balances}}
      header={
        balances?.length > 0 && (
          <AmountCard
            label="Total balance"
            amountText={formatAmount(total, tenant)}
            tone={getBalanceTone(total)}
          />
        )
      }
      getKey={({account}) => account}
      getSectionTitle={() => 'Balance per account'}
      renderRow={({account, balance}) => (
        <AmountRow
          title={account}
          amountText={formatAmount(balance, tenant)}
          tone={getBalanceTone(balance)}
          onPress={() => onOpenEntries({account, to})}
        />
      )}
      isFiltered={Boolean(to)}
      emptyState={emptyState}
    />
  );
}
