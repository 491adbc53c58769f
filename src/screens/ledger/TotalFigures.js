import {useWindowDimensions} from 'react-native';
import {FigureStrip, RowGroup, ValueRow} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useMonthlyTotalsQuery} from '../../services/api/ledger';
import {formatAmount} from '../../utils/amounts';

/** The screen width that each character of the longest amount needs for three figures to fit side by side. */
const WIDTH_PER_CHARACTER = 30;

/** The sums of the entries that match `filters`. Selecting Net selects the kind null. */
export function TotalFigures({filters, onSelectKind}) {
  const {tenant} = useTenant();
  const {width, fontScale} = useWindowDimensions();
  const totals = useMonthlyTotalsQuery(filters).data;
  const buildFigure = (label, field, kind) => ({
    label,
    value: totals && formatAmount(totals[field], tenant),
    onPress: () => onSelectKind(kind),
  });
  const figures = [
    buildFigure('Income', 'income', 'income'),
    buildFigure('Expenses', 'expense', 'expense'),
    buildFigure('Net', 'net', null),
  ];
  const maxLength = width / fontScale / WIDTH_PER_CHARACTER;

  if (figures.some(({value}) => value?.length > maxLength)) {
    return (
      <RowGroup>
        {figures.map(figure => (
          <ValueRow key={figure.label} {...figure} />
        ))}
      </RowGroup>
    );
  }
  return <FigureStrip figures={figures} />;
}
