import {z} from 'zod';
import {
  booleanFilterSchema,
  createListQuerySchema,
  descriptionSchema,
  idSchema,
  instantSchema,
  nameSchema,
  prioritySchema,
  recordFields,
  userIdSchema,
} from '../../http/schemas.js';
import {customValuesSchema, newCustomValuesSchema} from '../customFields/schemas.js';

const ticketFieldsSchema = z.strictObject({
  subject: nameSchema,
  description: descriptionSchema,
  accountId: idSchema.nullable(),
  assigneeId: userIdSchema.nullable(),
  priority: prioritySchema,
  status: z.enum(['open', 'inProgress', 'resolved', 'closed']),
  customFields: customValuesSchema,
});

export const commentSchema = z
  .object({id: idSchema, authorId: userIdSchema, text: z.string(), at: instantSchema})
  .meta({id: 'TicketComment'});

export const commentCreateSchema = z
  .strictObject({id: idSchema.optional(), text: descriptionSchema.min(1)})
  .meta({id: 'TicketCommentCreate'});

export const ticketListItemSchema = z
  .object({
    ...recordFields,
    ...ticketFieldsSchema.shape,
    number: z.int(),
    accountName: z.string().nullable(),
    commentCount: z.int(),
    createdBy: userIdSchema,
  })
  .meta({id: 'TicketListItem'});

export const ticketSchema = z
  .object({...ticketListItemSchema.shape, comments: z.array(commentSchema)})
  .meta({id: 'Ticket'});

export const ticketCreateSchema = ticketFieldsSchema
  .partial()
  .extend({id: idSchema.optional(), customFields: newCustomValuesSchema, subject: nameSchema})
  .meta({id: 'TicketCreate'});

export const ticketUpdateSchema = ticketFieldsSchema.partial().meta({id: 'TicketUpdate'});

export const ticketListQuerySchema = createListQuerySchema({
  number: z.coerce.number().pipe(z.int32().positive()),
  subject: nameSchema,
  status: ticketFieldsSchema.shape.status,
  priority: prioritySchema,
  assigneeId: userIdSchema,
  accountId: idSchema,
  isOpen: booleanFilterSchema,
});
