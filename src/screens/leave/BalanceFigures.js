import {FigureStrip} from '../../components';
import {formatSignedNumber} from '../../utils/dayCounts';

/** `employeeBalance` is undefined until it has loaded. */
export function BalanceFigures({employeeBalance}) {
  const {balance, pendingDays} = employeeBalance ?? {};
  const createFigure = (label, days) => ({
    label,
    value: days === undefined ? undefined : formatSignedNumber(days),
    tone: days < 0 ? 'danger' : undefined,
  });
  return (
    <FigureStrip
      figures={[
        createFigure('Annual left', balance?.annual),
        createFigure('Sick left', balance?.sick),
        createFigure('Annual pending', pendingDays?.annual),
      ]}
    />
  );
}
