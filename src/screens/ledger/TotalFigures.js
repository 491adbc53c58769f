import {FigureStrip} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useMonthlyTotalsQuery} from '../../services/api/ledger';
import {formatAmount} from '../../utils/amounts';

/** The sums of the entries that match `filters`. Selecting Net selects the kind null. */
export function TotalFigures({filters, onSelectKind}) {
  const {tenant} = useTenant();
  const totals = useMonthlyTotalsQuery(filters).data;
  const buildFigure = (label, field, kind) => ({
    label,
    value: totals && formatAmount(totals[field], tenant),
    onPress: () => onSelectKind(kind),
  });
  return (
    <FigureStrip
      figures={[
        buildFigure('Income', 'income', 'income'),
        buildFigure('Expenses', 'expense', 'expense'),
        buildFigure('Net', 'net', null),
      ]}
    />
  );
}
