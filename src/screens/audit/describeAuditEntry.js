import {SCOPE_LABELS} from '../../config/grantLabels';
import {getModule} from '../../navigation/modules';
import {formatAmount} from '../../utils/amounts';
import {formatCalendarDate, getTenantDate, getTenantTime} from '../../utils/dates';
import {capitalizeText} from '../../utils/text';
import {formatWorkWeek} from '../../utils/workWeek';
import {AUDIT_ACTIONS, FIELD_LABELS, RECORD_TYPES} from './auditLabels';

const NO_VALUE = 'None';

/** Turns "dueDate" into "Due date". */
function toSentenceCase(identifier) {
  const words = identifier.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
  return capitalizeText(words);
}

export function formatFullInstant(instant, tenant) {
  return `${formatCalendarDate(getTenantDate(tenant, instant))}, ${getTenantTime(tenant, instant)}`;
}

/** By a change's field, or else by its type. */
const VALUE_FORMATTERS = {
  permissions: value => value.split(',').map(toSentenceCase).join(', '),
  scopes: value => SCOPE_LABELS[value],
  amount: (value, {tenant}) => formatAmount(value, tenant),
  boolean: value => (value === 'true' ? 'Yes' : 'No'),
  choice: (value, {choices}) => choices?.[value]?.label ?? toSentenceCase(value),
  instant: (value, {tenant}) => formatFullInstant(value, tenant),
  reference: name => name || 'No longer here',
  time: value => value.slice(0, 5),
  weekdays: value => formatWorkWeek(JSON.parse(value)),
  date: value => formatCalendarDate(value),
};

function formatValue(value, {field, type}, context) {
  if (value === null) {
    return NO_VALUE;
  }
  const formatter = VALUE_FORMATTERS[['permissions', 'scopes'].includes(field) ? field : type];
  return formatter ? formatter(value, context) : value;
}

function getChangeLabel({field, key}) {
  if (field === 'customFields') {
    return key || 'Custom field';
  }
  if (key) {
    return `${getModule(key)?.title ?? toSentenceCase(key)} ${field === 'scopes' ? 'scope' : 'access'}`;
  }
  return FIELD_LABELS[field] ?? toSentenceCase(field);
}

/** By the old and new status of a membership. */
const MEMBER_ACTIONS = {
  'null invited': 'Invited',
  'invited active': 'Joined as',
  'invited null': 'Removed the invite for',
  'active deactivated': 'Deactivated',
  'deactivated active': 'Reactivated',
};

function describeMemberAction({recordName, changes}) {
  const {from, to} = changes.find(change => change.field === 'status') ?? {};
  const verb = MEMBER_ACTIONS[`${from} ${to}`];
  return verb && recordName && `${verb} “${recordName}”`;
}

function describeRecordAction({action, recordType, recordName, employeeName}) {
  const {noun = 'record', isNamedByDate} = RECORD_TYPES[recordType] ?? {};
  const name = recordName && (isNamedByDate ? formatCalendarDate(recordName) : `“${recordName}”`);
  const owner = employeeName && recordType !== 'member' && `for ${employeeName}`;
  return [AUDIT_ACTIONS[action].label, noun, name, owner].filter(Boolean).join(' ');
}

/** Returns a sentence without its subject, such as: Changed lead “Elena Rossi”. */
export function describeAction(entry) {
  return (
    (entry.recordType === 'member' && describeMemberAction(entry)) || describeRecordAction(entry)
  );
}

/** Returns `{label, from, to}` in words for each change of `entry`. */
export function describeChanges(entry, tenant) {
  const context = {tenant, choices: RECORD_TYPES[entry.recordType]?.choices};
  // A member's entry names the user in its title.
  const changes = entry.changes.filter(
    ({field}) => entry.recordType !== 'member' || field !== 'userId',
  );
  return changes.map(change => ({
    label: getChangeLabel(change),
    from: formatValue(change.from, change, context),
    to: formatValue(change.to, change, context),
  }));
}
