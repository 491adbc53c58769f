import {z} from 'zod';
import {booleanFilterSchema, createTextSchema} from '../../http/schemas.js';
import {MAX_COLUMN_COUNT} from './limits.js';

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

export const importQuerySchema = z
  .strictObject({dryRun: booleanFilterSchema.describe('Checks the file and writes nothing.')})
  .partial();

export const importOptionsSchema = z
  .strictObject({
    ...importQuerySchema.shape,
    mapping: z
      .string()
      .transform(parseJson)
      .pipe(z.array(z.string().min(1).nullable()).max(MAX_COLUMN_COUNT))
      .describe(
        'A JSON array with a field or null for each column. By default the suggested mapping.',
      ),
    defaults: z
      .string()
      .transform(parseJson)
      .pipe(z.record(z.string(), createTextSchema(100).min(1)))
      .describe('A JSON object with the text, by field, for fields that have no column.'),
    dateOrder: z
      .enum(['dayFirst', 'monthFirst'])
      .describe('How to read a date such as 03/04/2026.'),
    decimalSeparator: z.enum(['period', 'comma']).describe('How to read a number such as 1.234.'),
    duplicates: z
      .enum(['skip', 'import'])
      .describe('What to do with rows that equal existing records.'),
  })
  .partial();

export const importResultSchema = z
  .object({
    isImported: z.boolean(),
    sheetName: z.string().nullable(),
    headerRow: z.int(),
    rowCount: z.int(),
    newRowCount: z.int().describe('The rows that are imported, or would be.'),
    duplicateCount: z.int(),
    fields: z.array(
      z.object({
        field: z.string(),
        label: z.string(),
        type: z.string(),
        isRequired: z.boolean(),
        acceptsDefault: z.boolean(),
        isPermitted: z.boolean(),
        choiceLabels: z.array(z.string()),
      }),
    ),
    columns: z.array(
      z.object({heading: z.string(), sample: z.string(), field: z.string().nullable()}),
    ),
    questions: z.array(
      z.object({
        name: z.enum(['dateOrder', 'decimalSeparator']),
        row: z.int(),
        column: z.string(),
        field: z.string(),
        text: z.string(),
        options: z.array(z.object({value: z.string(), reading: z.string()})),
      }),
    ),
    problemCount: z.int(),
    problems: z.array(
      z.object({
        row: z.int().nullable(),
        column: z.string().nullable(),
        field: z.string(),
        text: z.string(),
        code: z.string(),
        detail: z.string(),
      }),
    ),
    preview: z.array(z.object({row: z.int(), values: z.record(z.string(), z.string())})),
  })
  .meta({id: 'ImportResult'});

export const importProgressSchema = z
  .object({isRunning: z.boolean(), savedRowCount: z.int(), rowCount: z.int()})
  .meta({id: 'ImportProgress'});
