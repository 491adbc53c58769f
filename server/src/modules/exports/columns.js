import {hasFullScope, hasPermission} from '../../permissions.js';
import {listCustomColumns} from '../customFields/columns.js';
import {EXPORT_ONLY_COLUMNS} from './exportOnlyColumns.js';
import {IMPORTABLE_COLUMNS} from './importableColumns.js';

/**
 * @typedef {object} Column
 * @property {string} field The record's field, or "parent.child" for one inside an object.
 * @property {string} label The heading in a file.
 * @property {'text' | 'email' | 'date' | 'instant' | 'amount' | 'number' | 'boolean' | 'choice' | 'member' | 'members' | 'employee'} type
 * @property {Record<string, string>} [choices] The label of each value of a "choice".
 * @property {string} [nameField] The field that holds the name of an "employee".
 * @property {string[]} [aliases] Other headings that an import recognises.
 * @property {boolean} [isRequired]
 * @property {boolean} [acceptsDefault] Whether an import may give one text for all rows in place of a column.
 * @property {unknown} [defaultValue] What an import stores for an empty cell.
 * @property {(value: unknown) => {code: string, detail: string} | undefined} [findProblem] A rule that the create schema lacks.
 * @property {boolean} [isExportOnly]
 * @property {string} [exportPermission] Needed in addition to the collection's own.
 * @property {string} [importPermission] Needed in addition to the collection's own.
 * @property {boolean} [needsFullScope] Whether those two permissions need scope "all".
 */

export const BUILT_IN_COLUMNS = {...IMPORTABLE_COLUMNS, ...EXPORT_ONLY_COLUMNS};

/**
 * The single source of a collection's columns in the transaction's tenant, for import and export.
 * @returns {Promise<Column[]>}
 */
export async function listColumns(transaction, collection) {
  return [...BUILT_IN_COLUMNS[collection], ...(await listCustomColumns(transaction, collection))];
}

/** `direction` is "import" or "export". */
export function isColumnPermitted(member, column, direction) {
  const permission = direction === 'import' ? column.importPermission : column.exportPermission;
  const holdsPermission = column.needsFullScope ? hasFullScope : hasPermission;
  return !permission || holdsPermission(member, permission);
}

export function getFieldValue(record, field) {
  if (!field.includes('.')) {
    return record[field];
  }
  const [parent, child] = field.split('.');
  return record[parent]?.[child];
}

export function setFieldValue(record, field, value) {
  if (field.includes('.')) {
    const [parent, child] = field.split('.');
    record[parent] = {...record[parent], [child]: value};
  } else {
    record[field] = value;
  }
}
