import {tryAcquireTenantLock} from '../../database/locks.js';
import {ApiError, ConflictError} from '../../errors.js';
import {defineRoute} from '../../http/defineRoute.js';
import {assertFullScope} from '../../permissions.js';
import {listColumns} from '../exports/columns.js';
import {IMPORTERS} from './importers.js';
import {insertRows} from './insertRows.js';
import {MAX_FILE_BYTES} from './limits.js';
import {planImport} from './planImport.js';
import {presentPlan} from './presentPlan.js';
import {getProgress} from './progress.js';
import {readSheet} from './readSheet.js';
import {
  importOptionsSchema,
  importProgressSchema,
  importQuerySchema,
  importResultSchema,
} from './schemas.js';

/** One file at a time: a tenant holds one connection and one thread, and cannot race the duplicate check. */
async function acquireImportLock(transaction) {
  const {tenantId} = transaction.member;
  if (!(await tryAcquireTenantLock(transaction, 'import'))) {
    throw new ConflictError(
      'import_in_progress',
      `tenant ${tenantId} is checking or importing another file`,
    );
  }
}

function assertReadyToImport({questions, problems, problemCount, duplicateCount}, {duplicates}) {
  if (questions.length > 0) {
    const [{name, row, column, text}] = questions;
    const detail = `"${text}" in row ${row}, column "${column}" is ambiguous without ${name}`;
    throw new ApiError(422, 'import_ambiguous', detail, {questions});
  }
  if (problemCount > 0) {
    throw new ApiError(422, 'import_invalid', `file has ${problemCount} problems`, {
      errors: problems,
      problemCount,
    });
  }
  if (duplicateCount > 0 && !duplicates) {
    const detail = `${duplicateCount} rows equal existing records; set duplicates to "skip" or "import"`;
    throw new ConflictError('import_has_duplicates', detail, {duplicateCount});
  }
}

function defineImportRoute([collection, importer]) {
  const permission = `${collection}:create`;
  return defineRoute({
    operationId: `import${collection[0].toUpperCase()}${collection.slice(1)}`,
    summary: `Import ${collection} from a CSV or xlsx file, all rows or none`,
    method: 'post',
    path: `/imports/${collection}`,
    access: permission,
    upload: {maxBytes: MAX_FILE_BYTES},
    query: importQuerySchema,
    body: importOptionsSchema,
    response: importResultSchema,
    // Published by the handler, because a dry run changes nothing.
    changes: [],
    async handler({transaction, member, query, body: options, file, dependencies}) {
      if (importer.needsFullScope) {
        assertFullScope(member, permission);
      }
      await acquireImportLock(transaction);
      const columns = (await listColumns(transaction, collection)).filter(
        column => !column.isExportOnly,
      );
      const fileSheet = await readSheet(file.path, columns, importer.convertedHeadingKeys);
      const sheet = importer.convertSheet?.(fileSheet) ?? fileSheet;
      const plan = await planImport(transaction, importer, {sheet, columns, options});
      const result = presentPlan(member, plan, {sheet, columns});
      if (query.dryRun || options.dryRun) {
        return {...result, isImported: false};
      }

      assertReadyToImport(result, options);
      await insertRows(transaction, importer, plan.sortedRows, dependencies);
      transaction.afterCommit(() =>
        dependencies.liveUpdates.publishChanges(member.tenantId, importer.changes),
      );
      return {...result, isImported: true};
    },
  });
}

const getImportProgressRoute = defineRoute({
  operationId: 'getImportProgress',
  summary: "Get how many rows the caller's running import has saved",
  method: 'get',
  path: '/imports/progress',
  access: 'member',
  response: importProgressSchema,
  handler: ({transaction}) => getProgress(transaction),
});

export const routes = [getImportProgressRoute, ...Object.entries(IMPORTERS).map(defineImportRoute)];
