import {idSchema} from '../../http/schemas.js';
import {accountTable} from '../accounts/queries.js';
import {accountCreateSchema} from '../accounts/schemas.js';
import {assertAssetIsNotRetired} from '../assets/assetRules.js';
import {assetEventTable, assetTable} from '../assets/queries.js';
import {assetCreateSchema} from '../assets/schemas.js';
import {ledgerTable} from '../ledger/queries.js';
import {ledgerEntryCreateSchema} from '../ledger/schemas.js';
import {parsePositiveAmount} from '../ledger/writeLedgerEntry.js';
import {forEachInBatches} from './batches.js';
import {employeeImporter} from './employeeImporter.js';
import {enqueueRecords} from './enqueueRecords.js';
import {leadImporter} from './leadImporter.js';
import {listEmployees, resolvePeople} from './people.js';
import {convertStatementColumns, STATEMENT_HEADING_KEYS} from './statementColumns.js';
import {checkUniqueField, resolveLabels} from './storedRecords.js';

/**
 * @typedef {object} Importer
 * @property {import('../../database/records.js').Table} table
 * @property {import('zod').ZodType} schema The form's schema, which each row's values must match.
 * @property {string[]} identityFields A row that equals a stored record in these is a duplicate.
 * @property {string[]} changes The collections that an import changes.
 * @property {boolean} [needsFullScope]
 * @property {(sheet: object) => object} [convertSheet] Rewrites columns before they are matched. It may
 *   give a row `convertedCellCount`, for the new cells at its start, and a `conversionProblem`.
 * @property {string[]} [convertedHeadingKeys] The keys of the headings that only `convertSheet` knows.
 * @property {(transaction: object, rows: object[]) => Promise<void>} [checkRows] Resolves
 *   references and applies the rules that the schema does not state.
 * @property {(rows: object[]) => object[]} [sortRows] Returns the order of insertion.
 * @property {(transaction: object, records: object[]) => Promise<void> | void} insertBatch
 */

const accountImporter = {
  table: accountTable,
  schema: accountCreateSchema,
  identityFields: ['name', 'contactEmail'],
  changes: ['accounts', 'directory'],
  insertBatch: (transaction, records) => enqueueRecords(transaction, accountTable.name, records),
};

const assetImporter = {
  table: assetTable,
  schema: assetCreateSchema.extend({assignedEmployeeId: idSchema.optional()}),
  identityFields: ['tag', 'name'],
  changes: ['assets'],
  async checkRows(transaction, rows) {
    await checkUniqueField(transaction, assetTable, rows, 'tag', 'asset_tag_taken');
    await resolvePeople(
      rows,
      'assignedEmployeeId',
      await listEmployees(transaction),
      'employee_terminated',
    );
    await forEachInBatches(rows, row => {
      if (row.values.assignedEmployeeId) {
        row.applyRule(() => assertAssetIsNotRetired(row.values), 'assignedEmployeeId');
      }
    });
  },
  // As in the app, an asset starts unassigned and gains its holder through a history entry.
  async insertBatch(transaction, records) {
    const assets = await resolveLabels(transaction, assetTable, records, 'category');
    enqueueRecords(
      transaction,
      assetTable.name,
      assets.map(asset => ({...asset, assignedEmployeeId: null})),
    );
    const events = assets
      .filter(asset => asset.assignedEmployeeId)
      .map(({id, condition, assignedEmployeeId}) => ({
        assetId: id,
        action: 'assigned',
        employeeId: assignedEmployeeId,
        condition,
      }));
    enqueueRecords(transaction, assetEventTable.name, events);
  },
};

const ledgerImporter = {
  table: ledgerTable,
  schema: ledgerEntryCreateSchema,
  identityFields: ['date', 'kind', 'amount', 'account', 'category', 'memo'],
  changes: ['ledger'],
  convertSheet: convertStatementColumns,
  convertedHeadingKeys: STATEMENT_HEADING_KEYS,
  checkRows: (transaction, rows) =>
    forEachInBatches(rows, row =>
      row.applyRule(() => parsePositiveAmount(row.values.amount, transaction.member.tenant)),
    ),
  async insertBatch(transaction, records) {
    const withAccounts = await resolveLabels(transaction, ledgerTable, records, 'account');
    const entries = await resolveLabels(transaction, ledgerTable, withAccounts, 'category');
    enqueueRecords(transaction, ledgerTable.name, entries);
  },
};

/** @type {Record<string, Importer>} */
export const IMPORTERS = {
  employees: employeeImporter,
  leads: leadImporter,
  accounts: accountImporter,
  assets: assetImporter,
  ledger: ledgerImporter,
};
