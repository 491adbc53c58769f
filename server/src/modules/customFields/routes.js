import {defineRoute} from '../../http/defineRoute.js';
import {createPageSchema} from '../../http/schemas.js';
import {listCustomFields} from './queries.js';
import {
  customFieldCreateSchema,
  customFieldListQuerySchema,
  customFieldSchema,
  customFieldUpdateSchema,
} from './schemas.js';
import {createCustomField, updateCustomField} from './writeCustomField.js';

const listCustomFieldsRoute = defineRoute({
  operationId: 'listCustomFields',
  summary: 'List custom fields in order, archived ones included, on one page',
  method: 'get',
  path: '/custom-fields',
  access: 'member',
  query: customFieldListQuerySchema,
  response: createPageSchema(customFieldSchema),
  handler: async ({transaction, query}) => ({
    items: await listCustomFields(transaction, query.collection),
    nextCursor: null,
  }),
});

const createCustomFieldRoute = defineRoute({
  operationId: 'createCustomField',
  summary: 'Add a custom field to a collection',
  method: 'post',
  path: '/custom-fields',
  access: 'tenant:edit',
  body: customFieldCreateSchema,
  response: customFieldSchema,
  status: 201,
  changes: ['custom-fields'],
  handler: ({transaction, body}) => createCustomField(transaction, body),
});

const updateCustomFieldRoute = defineRoute({
  operationId: 'updateCustomField',
  summary: 'Change, move, archive or restore a custom field',
  method: 'patch',
  path: '/custom-fields/{id}',
  access: 'tenant:edit',
  body: customFieldUpdateSchema,
  response: customFieldSchema,
  changes: ['custom-fields'],
  handler: ({transaction, params, body}) => updateCustomField(transaction, params.id, body),
});

export const routes = [listCustomFieldsRoute, createCustomFieldRoute, updateCustomFieldRoute];
