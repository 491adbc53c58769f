import {z} from 'zod';
import {
  amountSchema,
  createListQuerySchema,
  createTextSchema,
  dateSchema,
  idSchema,
  recordFields,
  totalSchema,
  userIdSchema,
} from '../../http/schemas.js';

const kindSchema = z.enum(['income', 'expense']);
const labelSchema = createTextSchema(100).min(1);

const entryFieldsSchema = z.strictObject({
  kind: kindSchema,
  amount: amountSchema,
  account: labelSchema,
  category: labelSchema,
  date: dateSchema,
  memo: createTextSchema(1000),
});

export const ledgerEntrySchema = z
  .object({
    ...recordFields,
    ...entryFieldsSchema.shape,
    amount: totalSchema,
    payrollRunId: idSchema.nullable(),
    createdBy: userIdSchema,
  })
  .meta({id: 'LedgerEntry'});

export const ledgerEntryCreateSchema = entryFieldsSchema
  .partial({date: true, memo: true})
  .extend({id: idSchema.optional()})
  .meta({id: 'LedgerEntryCreate'});

export const ledgerEntryUpdateSchema = entryFieldsSchema.partial().meta({id: 'LedgerEntryUpdate'});

export const payrollExpenseCreateSchema = entryFieldsSchema
  .pick({account: true, category: true, date: true, memo: true})
  .partial({category: true, date: true, memo: true})
  .extend({id: idSchema.optional()})
  .meta({id: 'PayrollExpenseCreate'});

export const ledgerListQuerySchema = createListQuerySchema({
  kind: kindSchema,
  account: labelSchema,
  category: labelSchema,
  date: dateSchema,
  from: dateSchema,
  to: dateSchema,
  payrollRunId: idSchema,
});

export const ledgerTotalsQuerySchema = ledgerListQuerySchema.omit({limit: true, cursor: true});

export const ledgerSuggestionsSchema = z
  .object({
    accounts: z.array(z.string()),
    incomeCategories: z.array(z.string()),
    expenseCategories: z.array(z.string()),
  })
  .meta({id: 'LedgerSuggestions'});

export const balancesSchema = z
  .object({
    items: z.array(z.object({account: z.string(), balance: totalSchema})),
    total: totalSchema,
  })
  .meta({id: 'LedgerBalances'});

const totalFields = {income: totalSchema, expense: totalSchema, net: totalSchema};

export const monthTotalSchema = z
  .object({
    month: z.string().regex(/^\d{4}-\d{2}$/),
    from: dateSchema,
    to: dateSchema,
    ...totalFields,
  })
  .meta({id: 'LedgerMonthTotal'});

export const monthlyTotalsSchema = z
  .object({items: z.array(monthTotalSchema), ...totalFields})
  .meta({id: 'LedgerMonthlyTotals'});

export const categoryTotalsSchema = z
  .object({items: z.array(z.object({kind: kindSchema, category: z.string(), total: totalSchema}))})
  .meta({id: 'LedgerCategoryTotals'});
