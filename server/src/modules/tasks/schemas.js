import {z} from 'zod';
import {
  booleanFilterSchema,
  createListQuerySchema,
  dateSchema,
  descriptionSchema,
  idSchema,
  nameSchema,
  prioritySchema,
  recordFields,
  userIdSchema,
} from '../../http/schemas.js';

const taskFieldsSchema = z.strictObject({
  title: nameSchema,
  description: descriptionSchema,
  assigneeId: userIdSchema.nullable(),
  dueDate: dateSchema.nullable(),
  priority: prioritySchema,
  status: z.enum(['todo', 'doing', 'done']),
});

export const taskSchema = z
  .object({...recordFields, ...taskFieldsSchema.shape, createdBy: userIdSchema})
  .meta({id: 'Task'});

export const taskCreateSchema = taskFieldsSchema
  .partial()
  .extend({id: idSchema.optional(), title: nameSchema})
  .meta({id: 'TaskCreate'});

export const taskUpdateSchema = taskFieldsSchema.partial().meta({id: 'TaskUpdate'});

export const taskListQuerySchema = createListQuerySchema({
  status: taskFieldsSchema.shape.status,
  priority: prioritySchema,
  assigneeId: userIdSchema,
  dueDate: dateSchema,
  isOpen: booleanFilterSchema,
  sort: z.enum(['newest', 'dueDate']),
});
