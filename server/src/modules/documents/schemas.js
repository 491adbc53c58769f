import {z} from 'zod';
import {
  booleanFilterSchema,
  createListQuerySchema,
  createTextSchema,
  dateSchema,
  idSchema,
  recordFields,
  userIdSchema,
} from '../../http/schemas.js';
import {DOCUMENT_CONTENT_TYPES} from './storage.js';

const categorySchema = createTextSchema(100).min(1);
const expiryStatusSchema = z.enum(['valid', 'expiring', 'expired']);

// The phone saves a download under this name, so it cannot hold a path.
export const fileNameSchema = createTextSchema(255)
  .min(1)
  .refine(
    name => !/[/\\\p{Cc}]|^\.+$/u.test(name),
    'contains a path separator or a control character, or only dots',
  );

const documentFieldsSchema = z.strictObject({
  category: categorySchema,
  fileName: fileNameSchema,
  expiresOn: dateSchema.nullable(),
});

export const documentSchema = z
  .object({
    ...recordFields,
    ...documentFieldsSchema.shape,
    employeeId: idSchema,
    employeeName: z.string(),
    contentType: z.enum(DOCUMENT_CONTENT_TYPES),
    sizeBytes: z.int(),
    storagePath: z.string(),
    expiryStatus: expiryStatusSchema,
    uploadedBy: userIdSchema,
  })
  .meta({id: 'Document'});

export const documentCreateSchema = z.strictObject({
  id: idSchema.optional(),
  employeeId: idSchema,
  category: categorySchema,
  expiresOn: z.union([dateSchema, z.literal('')]).optional(),
  fileName: fileNameSchema.optional().meta({description: 'Defaults to the name of the file part.'}),
});

export const documentUpdateSchema = documentFieldsSchema.partial().meta({id: 'DocumentUpdate'});

export const documentListQuerySchema = createListQuerySchema({
  employeeId: idSchema,
  category: categorySchema,
  fileName: fileNameSchema,
  expiresOn: dateSchema,
  uploadedBy: userIdSchema,
  expiryStatus: expiryStatusSchema,
  isFlagged: booleanFilterSchema.meta({description: 'Whether it is expiring or expired.'}),
  sort: z.enum(['newest', 'expiresOn']),
});

export const documentSuggestionsSchema = z
  .object({categories: z.array(z.string())})
  .meta({id: 'DocumentSuggestions'});
