import {z} from 'zod';
import {
  createListQuerySchema,
  createTextSchema,
  emailSchema,
  idSchema,
  nameSchema,
  phoneSchema,
  recordFields,
} from '../../http/schemas.js';
import {customValuesSchema, newCustomValuesSchema} from '../customFields/schemas.js';

const accountFieldsSchema = z.strictObject({
  name: nameSchema,
  contactName: createTextSchema(200),
  contactEmail: emailSchema.nullable(),
  contactPhone: phoneSchema,
  customFields: customValuesSchema,
});

export const accountSchema = z
  .object({...recordFields, ...accountFieldsSchema.shape, createdFromLeadId: idSchema.nullable()})
  .meta({id: 'Account'});

export const accountCreateSchema = accountFieldsSchema
  .partial()
  .extend({id: idSchema.optional(), customFields: newCustomValuesSchema, name: nameSchema})
  .meta({id: 'AccountCreate'});

export const accountUpdateSchema = accountFieldsSchema.partial().meta({id: 'AccountUpdate'});

export const accountListQuerySchema = createListQuerySchema({
  name: nameSchema,
  contactEmail: emailSchema,
  createdFromLeadId: idSchema,
});

export const directoryAccountSchema = z
  .object({id: idSchema, name: z.string()})
  .meta({id: 'DirectoryAccount'});
