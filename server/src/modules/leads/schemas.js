import {z} from 'zod';
import {
  amountSchema,
  booleanFilterSchema,
  createListQuerySchema,
  createTextSchema,
  dateSchema,
  descriptionSchema,
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  phoneSchema,
  recordFields,
  totalSchema,
  userIdSchema,
} from '../../http/schemas.js';
import {customValuesSchema, newCustomValuesSchema} from '../customFields/schemas.js';

export const LEAD_STATUSES = ['new', 'contacted', 'qualified', 'converted', 'lost'];
const statusSchema = z.enum(LEAD_STATUSES);

const leadFieldsSchema = z.strictObject({
  name: nameSchema,
  company: createTextSchema(200),
  email: emailSchema.nullable(),
  phone: phoneSchema,
  source: createTextSchema(100),
  status: statusSchema.exclude(['converted']),
  value: amountSchema.nullable(),
  followUpDate: dateSchema.nullable(),
  ownerId: userIdSchema,
  customFields: customValuesSchema,
});

export const leadSchema = z
  .object({
    ...recordFields,
    ...leadFieldsSchema.shape,
    status: statusSchema,
    convertedAccountId: idSchema.nullable(),
    convertedAccountName: z.string().nullable(),
    createdBy: userIdSchema,
  })
  .meta({id: 'Lead'});

export const leadCreateSchema = leadFieldsSchema
  .partial()
  .extend({id: idSchema.optional(), customFields: newCustomValuesSchema, name: nameSchema})
  .meta({id: 'LeadCreate'});

export const leadUpdateSchema = leadFieldsSchema.partial().meta({id: 'LeadUpdate'});

export const leadConversionSchema = z
  .strictObject({
    accountId: idSchema.describe('An existing account. Without it, an account is created.'),
    newAccountId: idSchema.describe('The id to give the created account.'),
    accountName: nameSchema.describe(
      "The created account's name; by default the lead's company or name.",
    ),
    projectName: nameSchema.describe('Creates a project of this name for the account.'),
    newProjectId: idSchema.describe('The id to give the created project.'),
  })
  .partial()
  .refine(body => !(body.accountId && (body.newAccountId || body.accountName)), {
    path: ['accountId'],
    error: 'excludes newAccountId and accountName',
  })
  .refine(body => !body.newProjectId || body.projectName, {
    path: ['projectName'],
    error: 'is required with newProjectId',
  })
  .meta({id: 'LeadConversion'});

export const leadListQuerySchema = createListQuerySchema({
  status: statusSchema,
  ownerId: userIdSchema,
  name: nameSchema,
  company: leadFieldsSchema.shape.company,
  email: emailSchema,
  phone: phoneSchema,
  source: leadFieldsSchema.shape.source,
  followUpDate: dateSchema,
  convertedAccountId: idSchema,
  isFollowUpDue: booleanFilterSchema,
});

export const leadSummaryQuerySchema = leadListQuerySchema.pick({
  ownerId: true,
  isFollowUpDue: true,
  search: true,
});

export const leadSummarySchema = z
  .object({
    items: z.array(z.object({status: statusSchema, count: z.int(), totalValue: totalSchema})),
  })
  .meta({id: 'LeadSummary'});

// Any text is accepted, because a form asks while the address or number is still being typed.
export const duplicateQuerySchema = z
  .strictObject({
    email: createTextSchema(254).toLowerCase(),
    phone: phoneSchema,
    excludeId: idSchema,
  })
  .partial();

export const duplicateLeadSchema = z
  .object({...leadSchema.shape, matchesEmail: z.boolean(), matchesPhone: z.boolean()})
  .meta({id: 'DuplicateLead'});

export const activitySchema = z
  .object({
    id: idSchema,
    leadId: idSchema,
    sequenceNumber: z.int(),
    kind: z.enum(['note', 'statusChange']),
    text: z.string().nullable(),
    fromStatus: statusSchema.nullable(),
    toStatus: statusSchema.nullable(),
    authorId: userIdSchema,
    at: instantSchema,
  })
  .meta({id: 'LeadActivity'});

export const activityListQuerySchema = createListQuerySchema().omit({search: true});

export const noteCreateSchema = z
  .strictObject({id: idSchema.optional(), text: descriptionSchema.min(1)})
  .meta({id: 'LeadNoteCreate'});
