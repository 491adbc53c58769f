import Papa from 'papaparse';
import {readBody} from './factories.js';

/** `content` is a Buffer, or the lines of a CSV file. Returns the response. */
export function sendImport(client, collection, content, fields = {}) {
  const bytes = Buffer.isBuffer(content) ? content : Buffer.from(content.join('\n'));
  return client.upload(`/imports/${collection}`, {fields, fileName: 'upload', content: bytes});
}

export function importFile(client, collection, content, fields) {
  return readBody(sendImport(client, collection, content, fields));
}

export function previewFile(client, collection, content, fields) {
  return importFile(client, collection, content, {...fields, dryRun: 'true'});
}

/** Returns each problem of a dry run as `[row, column, code]`. */
export async function listProblems(client, collection, content) {
  const {problems} = await previewFile(client, collection, content);
  return problems.map(({row, column, code}) => [row, column, code]);
}

export function exportFile(client, collection, query) {
  return readBody(client.download(`/exports/${collection}`, query));
}

/** Returns the rows as objects by heading. */
export function parseCsv(text) {
  return Papa.parse(text, {header: true, delimiter: ',', skipEmptyLines: true}).data;
}

export async function exportRows(client, collection, query) {
  return parseCsv((await exportFile(client, collection, query)).toString());
}
