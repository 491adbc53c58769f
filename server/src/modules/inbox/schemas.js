import {z} from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  userIdSchema,
} from '../../http/schemas.js';
import {leaveTypeSchema} from '../leave/schemas.js';
import {INBOX_SOURCES} from './sources.js';

const MAX_KEY_COUNT = 500;
const itemKeySchema = createTextSchema(200).min(1);

const itemDetailsSchema = z.object({
  title: z.string().meta({description: "The record's name, title or subject."}),
  actorId: userIdSchema,
  at: instantSchema,
  employeeName: z.string(),
  comment: z.string(),
  leaveType: leaveTypeSchema,
  leaveStatus: z.enum(['approved', 'rejected', 'cancelled']),
  days: z.number(),
  start: dateSchema,
  end: dateSchema,
  dueDate: dateSchema,
});

const inboxItemSchema = z
  .object({
    key: itemKeySchema.meta({
      description: 'Changes when the item has news, which makes it unread again.',
    }),
    kind: z.enum(Object.keys(INBOX_SOURCES)),
    recordId: idSchema.nullable().meta({description: 'Null for a summary of several records.'}),
    isRead: z.boolean(),
    ...itemDetailsSchema.partial().shape,
  })
  .meta({id: 'InboxItem'});

export const inboxSchema = z
  .object({items: z.array(inboxItemSchema), unreadCount: z.int()})
  .meta({id: 'Inbox'});

export const inboxReadSchema = z
  .strictObject({keys: z.array(itemKeySchema).max(MAX_KEY_COUNT)})
  .meta({id: 'InboxRead'});
