import {z} from 'zod';
import {listLabels, resolveLabel} from '../../database/labels.js';
import {listRecords} from '../../database/listRecords.js';
import {deleteRecord, getRecord, insertRecord, updateRecord} from '../../database/records.js';
import {defineRoute} from '../../http/defineRoute.js';
import {parseValues} from '../../http/parseRequest.js';
import {createPageSchema} from '../../http/schemas.js';
import {buildDocumentConditions, DOCUMENT_ORDERS, documentTable} from './queries.js';
import {
  documentCreateSchema,
  documentListQuerySchema,
  documentSchema,
  documentSuggestionsSchema,
  documentUpdateSchema,
  fileNameSchema,
} from './schemas.js';
import {
  deleteFileAfterCommit,
  detectContentType,
  DOCUMENT_CONTENT_TYPES,
  getFilePath,
  MAX_DOCUMENT_BYTES,
  openFileStream,
  storeFile,
} from './storage.js';

function parseFileName(fileName) {
  return parseValues(z.object({fileName: fileNameSchema}), {fileName}).fileName;
}

const listDocumentsRoute = defineRoute({
  operationId: 'listDocuments',
  summary: 'List documents, newest first or by expiry date',
  method: 'get',
  path: '/documents',
  access: 'documents:view',
  query: documentListQuerySchema,
  response: createPageSchema(documentSchema),
  handler({transaction, query: {limit, cursor, search, sort = 'newest', ...filters}}) {
    return listRecords(transaction, documentTable, {
      limit,
      cursor,
      search,
      order: DOCUMENT_ORDERS[sort],
      conditions: buildDocumentConditions(filters),
    });
  },
});

const getDocumentSuggestionsRoute = defineRoute({
  operationId: 'getDocumentSuggestions',
  summary: 'Get the document categories in use, the most used first',
  method: 'get',
  path: '/documents/suggestions',
  access: 'documents:view',
  response: documentSuggestionsSchema,
  async handler({transaction}) {
    return {categories: await listLabels(transaction, documentTable, 'category')};
  },
});

const getDocumentRoute = defineRoute({
  operationId: 'getDocument',
  summary: "Get a document's details",
  method: 'get',
  path: '/documents/{id}',
  access: 'documents:view',
  response: documentSchema,
  handler: ({transaction, params}) => getRecord(transaction, documentTable, params.id),
});

const downloadDocumentRoute = defineRoute({
  operationId: 'downloadDocument',
  summary: "Download a document's file",
  method: 'get',
  path: '/documents/{id}/content',
  access: 'documents:view',
  download: DOCUMENT_CONTENT_TYPES,
  async handler({transaction, params, dependencies: {settings}}) {
    const document = await getRecord(transaction, documentTable, params.id);
    const {fileName, contentType} = document;
    return {fileName, contentType, stream: await openFileStream(settings, document)};
  },
});

const createDocumentRoute = defineRoute({
  operationId: 'createDocument',
  summary: 'Attach a PDF or an image of at most 20 MB to an employee',
  method: 'post',
  path: '/documents',
  access: 'documents:create',
  upload: {maxBytes: MAX_DOCUMENT_BYTES},
  body: documentCreateSchema,
  response: documentSchema,
  status: 201,
  changes: ['documents'],
  async handler({transaction, body, file, dependencies: {settings}}) {
    const document = await insertRecord(transaction, documentTable, {
      ...body,
      fileName: body.fileName ?? parseFileName(file.originalname),
      contentType: await detectContentType(file.path),
      sizeBytes: file.size,
      category: await resolveLabel(transaction, documentTable, 'category', body.category),
      expiresOn: body.expiresOn || null,
    });
    await storeFile(transaction, file.path, getFilePath(settings, document));
    return document;
  },
});

const updateDocumentRoute = defineRoute({
  operationId: 'updateDocument',
  summary: "Change a document's name, category or expiry date",
  method: 'patch',
  path: '/documents/{id}',
  access: 'documents:edit',
  body: documentUpdateSchema,
  response: documentSchema,
  changes: ['documents'],
  async handler({transaction, params: {id}, body}) {
    const category = await resolveLabel(transaction, documentTable, 'category', body.category, id);
    return updateRecord(transaction, documentTable, id, {...body, category});
  },
});

const deleteDocumentRoute = defineRoute({
  operationId: 'deleteDocument',
  summary: 'Delete a document and its file',
  method: 'delete',
  path: '/documents/{id}',
  access: 'documents:delete',
  changes: ['documents'],
  async handler({transaction, params, dependencies: {settings}}) {
    const document = await getRecord(transaction, documentTable, params.id);
    await deleteRecord(transaction, documentTable, document.id);
    deleteFileAfterCommit(transaction, getFilePath(settings, document));
  },
});

export const routes = [
  listDocumentsRoute,
  getDocumentSuggestionsRoute,
  getDocumentRoute,
  downloadDocumentRoute,
  createDocumentRoute,
  updateDocumentRoute,
  deleteDocumentRoute,
];
