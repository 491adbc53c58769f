import {z} from 'zod';
import {
  booleanFilterSchema,
  createListQuerySchema,
  dateSchema,
  descriptionSchema,
  idSchema,
  nameSchema,
  recordFields,
  userIdSchema,
} from '../../http/schemas.js';
import {customValuesSchema, newCustomValuesSchema} from '../customFields/schemas.js';

const MAX_MEMBER_COUNT = 200;

const projectFieldsSchema = z.strictObject({
  name: nameSchema,
  description: descriptionSchema,
  accountId: idSchema.nullable(),
  status: z.enum(['planned', 'active', 'onHold', 'done']),
  memberIds: z.array(userIdSchema).max(MAX_MEMBER_COUNT),
  dueDate: dateSchema.nullable(),
  customFields: customValuesSchema,
});

export const projectSchema = z
  .object({
    ...recordFields,
    ...projectFieldsSchema.shape,
    accountName: z.string().nullable(),
    taskCount: z.int(),
    doneTaskCount: z.int(),
    createdBy: userIdSchema,
  })
  .meta({id: 'Project'});

export const projectCreateSchema = projectFieldsSchema
  .partial()
  .extend({id: idSchema.optional(), customFields: newCustomValuesSchema, name: nameSchema})
  .meta({id: 'ProjectCreate'});

export const projectUpdateSchema = projectFieldsSchema.partial().meta({id: 'ProjectUpdate'});

export const projectListQuerySchema = createListQuerySchema({
  status: projectFieldsSchema.shape.status,
  accountId: idSchema,
  name: nameSchema,
  dueDate: dateSchema,
  memberId: userIdSchema,
  isOpen: booleanFilterSchema,
});

export const directoryProjectSchema = z
  .object({id: idSchema, name: z.string(), isOpen: z.boolean()})
  .meta({id: 'DirectoryProject'});
