import {RowGroup, ValueRow} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {formatAmount} from '../../utils/amounts';
import {formatCalendarDate} from '../../utils/dates';

const PREVIEW_ROW_COUNT = 3;

function formatValue(value, type, tenant) {
  if (type === 'amount') {
    return formatAmount(value, tenant);
  }
  return type === 'date' ? formatCalendarDate(value) : value;
}

/** The first rows as they will be saved. */
export function PreviewRows({result: {preview, fields}}) {
  const {tenant} = useTenant();
  return preview.slice(0, PREVIEW_ROW_COUNT).map(({row, values}) => (
    <RowGroup key={row} title={`Row ${row}`}>
      {fields
        .filter(({field}) => values[field])
        .map(({field, label, type}) => (
          <ValueRow key={field} label={label} value={formatValue(values[field], type, tenant)} />
        ))}
    </RowGroup>
  ));
}
