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
  projectId: idSchema.nullable(),
  assigneeId: userIdSchema.nullable(),
  dueDate: dateSchema.nullable(),
  priority: prioritySchema,
  status: z.enum(['todo', 'doing', 'done']),
});

export const taskSchema = z
  .object({
    ...recordFields,
    ...taskFieldsSchema.shape,
    projectName: z.string().nullable(),
    createdBy: userIdSchema,
  })
  .meta({id: 'Task'});

export const taskCreateSchema = taskFieldsSchema
  .partial()
  .extend({id: idSchema.optional(), title: nameSchema})
  .meta({id: 'TaskCreate'});

export const taskUpdateSchema = taskFieldsSchema.partial().meta({id: 'TaskUpdate'});

export const taskListQuerySchema = createListQuerySchema({
  title: nameSchema,
  status: taskFieldsSchema.shape.status,
  priority: prioritySchema,
  assigneeId: userIdSchema,
  dueDate: dateSchema,
  projectId: idSchema,
  isOpen: booleanFilterSchema,
  isOverdue: booleanFilterSchema,
  sort: z.enum(['newest', 'dueDate']),
});
