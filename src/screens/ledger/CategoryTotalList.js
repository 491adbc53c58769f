import {StyleSheet} from 'react-native';
import {FractionBar, RecordList} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useCategoryTotalsQuery} from '../../services/api/ledger';
import {SPACING} from '../../theme';
import {formatAmount} from '../../utils/amounts';
import {hasActiveFilter} from '../../utils/blankValues';
import {AmountRow} from './AmountRow';
import {ENTRY_KINDS} from './entryKinds';

const getKindTitle = ({kind}) => ENTRY_KINDS[kind].pluralLabel;

/** Groups the totals by kind. `share` is a category's part of its kind, and only sizes a bar. */
function listRows(totals) {
  return Object.keys(ENTRY_KINDS).flatMap(kind => {
    const kindTotals = totals.filter(item => item.kind === kind);
    const kindSum = kindTotals.reduce((sum, item) => sum + Number(item.total), 0);
    return kindTotals.map(item => ({...item, share: Number(item.total) / kindSum}));
  });
}

function CategoryRow({row: {kind, category, total, share}, onPress}) {
  const {tenant} = useTenant();
  return (
    <AmountRow title={category} amountText={formatAmount(total, tenant)} onPress={onPress}>
      <FractionBar
        fraction={share}
        tone={kind === 'income' ? 'accent' : 'neutral'}
        style={styles.bar}
      />
    </AmountRow>
  );
}

export function CategoryTotalList({filters, onOpenEntries, emptyState}) {
  const query = useCategoryTotalsQuery(filters);
  return (
    <RecordList
      list={{...query, data: query.data && listRows(query.data.items)}}
      getKey={({kind, category}) => `${kind} ${category}`}
      getSectionTitle={getKindTitle}
      renderRow={row => (
        <CategoryRow
          row={row}
          onPress={() => onOpenEntries({...filters, kind: row.kind, category: row.category})}
        />
      )}
      isFiltered={hasActiveFilter(filters)}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({bar: {marginVertical: SPACING.tiny}});
