import {
  AUDITED_TABLES,
  FIELD_TYPES,
  KEYED_FIELDS,
  REFERENCED_TABLES,
  SHOWN_FIELDS,
} from './auditedTables.js';
import {listChoiceLabels, loadCustomFields, presentCustomChange} from './customFieldChanges.js';
import {loadNameLookup} from './loadNameLookup.js';

function toText(value) {
  return String(value ?? '') || null;
}

function listKeyedChanges({field, from, to}) {
  const [oldValues, newValues] = [from, to].map(json => JSON.parse(json) ?? {});
  return Object.keys({...oldValues, ...newValues}).map(key => ({
    field,
    key,
    type: 'text',
    from: toText(oldValues[key]),
    to: toText(newValues[key]),
  }));
}

function expandChange(change) {
  if (change.field === 'choices') {
    return {...change, from: listChoiceLabels(change.from), to: listChoiceLabels(change.to)};
  }
  return KEYED_FIELDS.includes(change.field) ? listKeyedChanges(change) : change;
}

/** References and custom fields still hold ids. */
function listChanges({oldValues, newValues}) {
  return SHOWN_FIELDS.filter(({column}) => column in oldValues || column in newValues)
    .map(({field, column}) => ({
      field,
      type: FIELD_TYPES[field] ?? 'reference',
      from: toText(oldValues[column]),
      to: toText(newValues[column]),
    }))
    .flatMap(expandChange)
    .filter(({from, to}) => from !== to);
}

function presentChange(change, findName) {
  const tableName = REFERENCED_TABLES[change.field];
  if (tableName) {
    const getName = id => id && (findName({tableName, id}) ?? '');
    return {...change, from: getName(change.from), to: getName(change.to)};
  }
  return change;
}

function presentEntry(
  {id, at, actorId, action, tableName, subjectId, recordName, employeeId, changes},
  findName,
) {
  const {module, recordType, parentTable} = AUDITED_TABLES[tableName];
  return {
    id,
    at,
    actorId,
    action,
    module,
    recordType,
    recordId: subjectId,
    recordName: parentTable
      ? (findName({tableName: parentTable, id: subjectId}) ?? null)
      : recordName,
    employeeName: employeeId && (findName({tableName: 'employees', id: employeeId}) ?? null),
    changes: changes.map(change => presentChange(change, findName)),
  };
}

/** The references whose names `presentEntry` asks for. */
function listReferences(record) {
  const references = [];
  presentEntry(record, reference => {
    references.push(reference);
  });
  return references;
}

/** Turns rows of `listAuditRecords` into the API's entries, with names in place of ids. */
export async function presentEntries(transaction, rows) {
  const changeLists = rows.map(listChanges);
  const customFields = await loadCustomFields(transaction, changeLists.flat());
  const records = rows.map((row, index) => ({
    ...row,
    changes: changeLists[index].map(change =>
      change.field === 'customFields'
        ? presentCustomChange(change, customFields.get(change.key))
        : change,
    ),
  }));
  const findName = await loadNameLookup(transaction, records.flatMap(listReferences));
  return records.map(record => presentEntry(record, findName));
}
