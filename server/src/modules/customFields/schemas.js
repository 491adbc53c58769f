import {z} from 'zod';
import {createTextSchema, idSchema, recordFields} from '../../http/schemas.js';

const MAX_CHOICE_COUNT = 50;
const MAX_TEXT_LENGTH = 500;
// With four decimals this is 15 significant digits, which a double and Excel both hold exactly.
const NUMBER_BOUND = 1e11;

const labelSchema = createTextSchema(60).min(1);
const typeSchema = z.enum(['text', 'number', 'date', 'boolean', 'choice']);
const collectionSchema = z.enum([
  'employees',
  'leads',
  'accounts',
  'projects',
  'tickets',
  'assets',
]);

const editableFields = {
  label: labelSchema,
  isRequired: z.boolean(),
  choices: z
    .array(z.strictObject({id: idSchema.optional(), label: labelSchema}))
    .max(MAX_CHOICE_COUNT)
    .describe('The choices on offer, in order. A stored choice that is left out is archived.'),
};

export const customFieldSchema = z
  .object({
    ...recordFields,
    ...editableFields,
    collection: collectionSchema,
    type: typeSchema,
    choices: z.array(z.object({id: idSchema, label: labelSchema, isArchived: z.boolean()})),
    isArchived: z.boolean(),
    position: z.int(),
  })
  .meta({id: 'CustomField'});

export const customFieldCreateSchema = z
  .strictObject({id: idSchema, collection: collectionSchema, type: typeSchema, ...editableFields})
  .partial({id: true, isRequired: true, choices: true})
  .meta({id: 'CustomFieldCreate'});

export const customFieldUpdateSchema = z
  .strictObject({
    ...editableFields,
    isArchived: z.boolean(),
    position: z.int().min(0).describe('Exchanges positions with the field that has this one.'),
  })
  .partial()
  .meta({id: 'CustomFieldUpdate'});

export const customFieldListQuerySchema = z.strictObject({collection: collectionSchema.optional()});

const numberSchema = z
  .number()
  .gt(-NUMBER_BOUND)
  .lt(NUMBER_BOUND)
  .refine(number => Number(number.toFixed(4)) === number, 'has more than 4 decimals');

/** A record's `customFields`. Whether a value suits its field is checked in values.js. */
export const customValuesSchema = z
  .record(
    z.string().max(36),
    z.union([createTextSchema(MAX_TEXT_LENGTH), numberSchema, z.boolean(), z.null()]),
  )
  .refine(
    values => Object.keys(values).every(id => z.regexes.guid.test(id)),
    'has a key that is not a UUID',
  )
  .describe('Values by custom field id; a choice is its id. Null or empty text is no value.');

export function isEmptyValue(value) {
  return value === undefined || value === null || value === '';
}

/** The `customFields` of a create, without its empty values. */
export const newCustomValuesSchema = customValuesSchema
  .overwrite(values =>
    Object.fromEntries(Object.entries(values).filter(([, value]) => !isEmptyValue(value))),
  )
  .optional();
