import {Readable} from 'node:stream';
import {defineRoute} from '../../http/defineRoute.js';
import {buildPersonLabels, listEmployees, listMembers} from '../imports/people.js';
import {isColumnPermitted, listColumns} from './columns.js';
import {formatCell} from './formatCell.js';
import {LIST_ROUTES} from './listRoutes.js';
import {escapeText} from './spreadsheetText.js';

const PAGE_SIZE = 500;
const BYTE_ORDER_MARK = '\uFEFF';

async function formatCsvRows(rows) {
  const {default: Papa} = await import('papaparse');
  return rows.length > 0 ? `${Papa.unparse(rows)}\r\n` : '';
}

/** Each page is read in a transaction of its own, so a slow download holds no connection. */
async function* generateCsv(listRoute, context, columns, cellContext) {
  yield BYTE_ORDER_MARK + (await formatCsvRows([columns.map(column => escapeText(column.label))]));
  let cursor;
  do {
    const query = {...context.query, limit: PAGE_SIZE, cursor};
    const page = await context.runAuthorizedTransaction(transaction =>
      listRoute.handler({...context, transaction, member: transaction.member, query}),
    );
    yield formatCsvRows(
      page.items.map(record => columns.map(column => formatCell(record, column, cellContext))),
    );
    cursor = page.nextCursor;
  } while (cursor);
}

async function loadCellContext(transaction, columns) {
  const namesEmployees = columns.some(column => column.type === 'employee');
  return {
    timeZone: transaction.member.tenant.timeZone,
    memberLabels: buildPersonLabels(await listMembers(transaction)),
    employeeLabels: buildPersonLabels(namesEmployees ? await listEmployees(transaction) : []),
  };
}

/** An export pages through the list's own handler, so it has the same filters, scope and pay rule. */
function defineExportRoute([collection, listRoute]) {
  return defineRoute({
    operationId: listRoute.operationId.replace('list', 'export'),
    summary: `Download the records of GET /${collection} as CSV`,
    method: 'get',
    path: `/exports/${collection}`,
    access: listRoute.access,
    query: listRoute.query.omit({limit: true, cursor: true}),
    download: ['text/csv'],
    async handler(context) {
      const {transaction, member} = context;
      const columns = (await listColumns(transaction, collection)).filter(column =>
        isColumnPermitted(member, column, 'export'),
      );
      const cellContext = await loadCellContext(transaction, columns);
      return {
        fileName: `${collection}-${member.tenant.today}.csv`,
        contentType: 'text/csv; charset=utf-8',
        stream: Readable.from(generateCsv(listRoute, context, columns, cellContext), {
          objectMode: false,
        }),
      };
    },
  });
}

export const routes = Object.entries(LIST_ROUTES).map(defineExportRoute);
