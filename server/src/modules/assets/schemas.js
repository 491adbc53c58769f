import {z} from 'zod';
import {
  booleanFilterSchema,
  createListQuerySchema,
  createTextSchema,
  descriptionSchema,
  idSchema,
  instantSchema,
  nameSchema,
  recordFields,
  userIdSchema,
} from '../../http/schemas.js';
import {customValuesSchema, newCustomValuesSchema} from '../customFields/schemas.js';

const conditionSchema = z.enum(['good', 'repair', 'retired']);

const assetFieldsSchema = z.strictObject({
  tag: createTextSchema(50).min(1),
  name: nameSchema,
  category: createTextSchema(100),
  serialNumber: createTextSchema(100),
  notes: descriptionSchema,
  condition: conditionSchema,
  customFields: customValuesSchema,
});

const assetEventSchema = z
  .object({
    id: idSchema,
    action: z.enum(['assigned', 'returned', 'conditionChanged']),
    employeeId: idSchema.nullable(),
    employeeName: z.string().nullable(),
    condition: conditionSchema,
    actorId: userIdSchema,
    at: instantSchema,
  })
  .meta({id: 'AssetEvent'});

export const assetListItemSchema = z
  .object({
    ...recordFields,
    ...assetFieldsSchema.shape,
    assignedEmployeeId: idSchema.nullable(),
    assignedEmployeeName: z.string().nullable(),
    createdBy: userIdSchema,
  })
  .meta({id: 'AssetListItem'});

export const assetSchema = z
  .object({...assetListItemSchema.shape, history: z.array(assetEventSchema)})
  .meta({id: 'Asset'});

export const assetCreateSchema = assetFieldsSchema
  .partial({category: true, serialNumber: true, notes: true, condition: true})
  .extend({id: idSchema.optional(), customFields: newCustomValuesSchema})
  .meta({id: 'AssetCreate'});

export const assetUpdateSchema = assetFieldsSchema.partial().meta({id: 'AssetUpdate'});

const eventIdSchema = idSchema.optional().meta({description: 'The id of the new history entry.'});

export const assetAssignSchema = z
  .strictObject({id: eventIdSchema, employeeId: idSchema})
  .meta({id: 'AssetAssign'});

export const assetReturnSchema = z
  .strictObject({
    id: eventIdSchema,
    employeeId: idSchema.optional().meta({
      description: 'The expected holder. The return is refused if another holds the asset.',
    }),
  })
  .meta({id: 'AssetReturn'});

export const assetListQuerySchema = createListQuerySchema({
  tag: assetFieldsSchema.shape.tag,
  name: nameSchema,
  serialNumber: assetFieldsSchema.shape.serialNumber,
  assignedEmployeeId: idSchema,
  condition: conditionSchema,
  category: assetFieldsSchema.shape.category,
  isAssigned: booleanFilterSchema,
});

export const assetSuggestionsSchema = z
  .object({categories: z.array(z.string())})
  .meta({id: 'AssetSuggestions'});
