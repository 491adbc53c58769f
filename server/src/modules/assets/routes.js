import {buildLabelConditions, listLabels} from '../../database/labels.js';
import {buildFilterConditions, listRecordsAsJson} from '../../database/listRecords.js';
import {BY_NAME} from '../../database/orders.js';
import {deleteRecord, getRecord} from '../../database/records.js';
import {defineRoute} from '../../http/defineRoute.js';
import {createPageSchema} from '../../http/schemas.js';
import {insertWithCustomValues, mergeCustomValues} from '../customFields/values.js';
import {assetTable, assetWithHistoryTable} from './queries.js';
import {
  assetAssignSchema,
  assetCreateSchema,
  assetListItemSchema,
  assetListQuerySchema,
  assetReturnSchema,
  assetSchema,
  assetSuggestionsSchema,
  assetUpdateSchema,
} from './schemas.js';
import {assignAsset, createAsset, returnAsset, updateAsset} from './writeAsset.js';

const listAssetsRoute = defineRoute({
  operationId: 'listAssets',
  summary: 'List assets by name',
  method: 'get',
  path: '/assets',
  access: 'assets:view',
  query: assetListQuerySchema,
  response: createPageSchema(assetListItemSchema),
  handler({transaction, query: {limit, cursor, search, tag, category, ...filters}}) {
    const conditions = [
      ...buildFilterConditions(assetTable, filters),
      ...buildLabelConditions(assetTable, {tag, category}),
    ];
    return listRecordsAsJson(transaction, assetTable, {
      limit,
      cursor,
      search,
      order: BY_NAME,
      conditions,
    });
  },
});

const getAssetSuggestionsRoute = defineRoute({
  operationId: 'getAssetSuggestions',
  summary: 'Get the asset categories in use, the most used first',
  method: 'get',
  path: '/assets/suggestions',
  access: 'assets:view',
  response: assetSuggestionsSchema,
  async handler({transaction}) {
    return {categories: await listLabels(transaction, assetTable, 'category')};
  },
});

const getAssetRoute = defineRoute({
  operationId: 'getAsset',
  summary: 'Get an asset with its history, oldest entry first',
  method: 'get',
  path: '/assets/{id}',
  access: 'assets:view',
  response: assetSchema,
  handler: ({transaction, params}) => getRecord(transaction, assetWithHistoryTable, params.id),
});

const createAssetRoute = defineRoute({
  operationId: 'createAsset',
  summary: 'Create an unassigned asset',
  method: 'post',
  path: '/assets',
  access: 'assets:create',
  body: assetCreateSchema,
  response: assetSchema,
  status: 201,
  changes: ['assets'],
  handler: ({transaction, body}) =>
    insertWithCustomValues(transaction, 'assets', body.customFields, () =>
      createAsset(transaction, body),
    ),
});

const updateAssetRoute = defineRoute({
  operationId: 'updateAsset',
  summary: 'Change an asset',
  method: 'patch',
  path: '/assets/{id}',
  access: 'assets:edit',
  body: assetUpdateSchema,
  response: assetSchema,
  changes: ['assets'],
  async handler({transaction, params, body}) {
    const values = await mergeCustomValues(transaction, 'assets', body);
    return updateAsset(transaction, params.id, values);
  },
});

const deleteAssetRoute = defineRoute({
  operationId: 'deleteAsset',
  summary: 'Delete an unassigned asset with its history',
  method: 'delete',
  path: '/assets/{id}',
  access: 'assets:delete',
  changes: ['assets'],
  handler: ({transaction, params}) => deleteRecord(transaction, assetTable, params.id),
});

const assignAssetRoute = defineRoute({
  operationId: 'assignAsset',
  summary: 'Assign an asset that is neither assigned nor retired',
  method: 'post',
  path: '/assets/{id}/assign',
  access: 'assets:edit',
  body: assetAssignSchema,
  response: assetSchema,
  changes: ['assets'],
  handler: ({transaction, params, body}) => assignAsset(transaction, params.id, body),
});

const returnAssetRoute = defineRoute({
  operationId: 'returnAsset',
  summary: 'Record that the holder returned an asset',
  method: 'post',
  path: '/assets/{id}/return',
  access: 'assets:edit',
  body: assetReturnSchema,
  response: assetSchema,
  changes: ['assets'],
  handler: ({transaction, params, body}) => returnAsset(transaction, params.id, body),
});

export const routes = [
  listAssetsRoute,
  getAssetSuggestionsRoute,
  getAssetRoute,
  createAssetRoute,
  updateAssetRoute,
  deleteAssetRoute,
  assignAssetRoute,
  returnAssetRoute,
];
