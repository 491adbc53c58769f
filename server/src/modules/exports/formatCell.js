import {tzOffset} from '@date-fns/tz';
import {millisecondsInMinute} from 'date-fns/constants';
import {getFieldValue} from './columns.js';
import {escapeText} from './spreadsheetText.js';

/** Returns "YYYY-MM-DD HH:mm:ss", which Excel reads as a date and time in every locale. */
function formatInstant(instant, timeZone) {
  const date = new Date(instant);
  const wallClock = new Date(date.getTime() + tzOffset(timeZone, date) * millisecondsInMinute);
  return wallClock.toISOString().slice(0, 19).replace('T', ' ');
}

/** @param {{timeZone: string, memberLabels: Map<string, string>, employeeLabels: Map<string, string>}} context */
export function formatCell(record, column, {timeZone, memberLabels, employeeLabels}) {
  const value = getFieldValue(record, column.nameField ?? column.field);
  if (value === null || value === undefined) {
    return '';
  }
  switch (column.type) {
    case 'amount':
    case 'number':
    case 'date':
      return String(value);
    case 'instant':
      return formatInstant(value, timeZone);
    case 'boolean':
      return value ? 'Yes' : 'No';
    case 'choice':
      return escapeText(column.choices[value] ?? value);
    case 'employee':
      return escapeText(employeeLabels.get(record[column.field]) ?? value);
    case 'member':
      return escapeText(memberLabels.get(value) ?? '');
    case 'members':
      return escapeText(value.map(userId => memberLabels.get(userId)).join(', '));
    default:
      return escapeText(value);
  }
}
