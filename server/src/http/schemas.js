import {z} from 'zod';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

/** Trimmed text that may be empty. PostgreSQL can store neither NUL nor a lone surrogate. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      text => !text.includes('\0') && text.isWellFormed(),
      'contains a NUL character or a lone surrogate',
    );
}

export const idSchema = z.guid().toLowerCase();
export const userIdSchema = createTextSchema(255).min(1);
export const nameSchema = createTextSchema(200).min(1);
export const descriptionSchema = createTextSchema(5000);
export const phoneSchema = createTextSchema(50);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({pattern: /^[^\s@\p{C}]+@[^\s@\p{C}]+\.[^\s@\p{C}]+$/u}));

function isYearInRange(text) {
  return text >= '1900' && text < '2200';
}

export const dateSchema = z.iso.date().refine(isYearInRange, 'the year is outside 1900 to 2199');
export const instantSchema = z.iso
  .datetime({offset: true})
  .refine(isYearInRange, 'the year is outside 1900 to 2199');

/** A request's amount. Pass it to `parseAmount`, which knows the tenant's currency. */
export const amountSchema = z
  .string()
  .regex(
    /^\d{1,12}(\.\d{1,4})?$/,
    'expected a decimal string with at most 12 integer digits, such as "2700.00"',
  );
/** A response's amount, which may be a negative or larger total. */
export const totalSchema = z.string().regex(/^-?\d+(\.\d+)?$/);

export const prioritySchema = z.enum(['low', 'med', 'high']);
export const booleanFilterSchema = z.enum(['true', 'false']).transform(text => text === 'true');

/** The fields that every tenant record has. */
export const recordFields = {
  id: idSchema,
  tenantId: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
};

/** The query of a list: paging, `search`, and each of `filters` as an optional parameter. */
export function createListQuerySchema(filters = {}) {
  return z.strictObject({
    ...z.object(filters).partial().shape,
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    cursor: z.string().max(2000).optional(),
    search: createTextSchema(100).optional(),
  });
}

export function createPageSchema(itemSchema) {
  return z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()});
}

export const problemSchema = z
  .looseObject({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.string(),
    detail: z.string(),
    errors: z
      .array(z.looseObject({field: z.string(), code: z.string(), detail: z.string()}))
      .optional(),
  })
  .meta({id: 'Problem'});
