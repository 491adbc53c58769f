import {z} from 'zod';
import {
  createListQuerySchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  userIdSchema,
} from '../../http/schemas.js';

export const BALANCE_TYPES = ['annual', 'sick'];

/** A request's number of days, in steps of a quarter day. */
export const dayCountSchema = z.number().min(-999).max(999).multipleOf(0.25);

export const leaveBalanceSchema = z
  .object({annual: z.number(), sick: z.number()})
  .meta({id: 'LeaveBalance'});

export const openingBalanceSchema = z
  .strictObject({annual: dayCountSchema.min(0), sick: dayCountSchema.min(0)})
  .partial()
  .meta({id: 'OpeningLeaveBalance'});

const balanceTypeSchema = z.enum(BALANCE_TYPES);

export const employeeBalanceSchema = z
  .object({
    id: idSchema.meta({description: 'The same as employeeId.'}),
    employeeId: idSchema,
    employeeName: z.string(),
    hireDate: dateSchema,
    terminationDate: dateSchema.nullable(),
    balance: leaveBalanceSchema,
    pendingDays: leaveBalanceSchema,
  })
  .meta({
    id: 'EmployeeLeaveBalance',
    description: 'A new annual request may take up to balance.annual − pendingDays.annual days.',
  });

export const balanceEntrySchema = z
  .object({
    id: idSchema,
    sequenceNumber: z.int(),
    employeeId: idSchema,
    employeeName: z.string(),
    type: balanceTypeSchema,
    kind: z.enum(['opening', 'adjustment', 'approval', 'refund', 'expiry', 'allowance']),
    days: z.number().meta({description: 'Negative for a deduction.'}),
    balanceAfter: z.number(),
    reason: z.string(),
    requestId: idSchema.nullable(),
    requestStart: dateSchema.nullable(),
    requestEnd: dateSchema.nullable(),
    leaveYear: z.int().nullable().meta({description: 'Set for kinds expiry and allowance.'}),
    createdBy: userIdSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({id: 'LeaveBalanceEntry'});

export const balanceEntryListQuerySchema = createListQuerySchema({
  employeeId: idSchema,
  type: balanceTypeSchema,
});

export const adjustmentSchema = z
  .strictObject({
    id: idSchema.optional(),
    employeeId: idSchema,
    type: balanceTypeSchema,
    days: dayCountSchema.refine(days => days !== 0, 'must not be 0'),
    reason: createTextSchema(1000).min(1),
  })
  .meta({id: 'LeaveAdjustment'});

export const leaveYearCreateSchema = z
  .strictObject({
    id: idSchema.optional(),
    year: z
      .int()
      .optional()
      .meta({description: "The tenant's current year (default) or the next."}),
    annualAllowance: dayCountSchema.min(0),
    carryOverCap: dayCountSchema.min(0),
    sickAllowance: dayCountSchema
      .min(0)
      .nullable()
      .optional()
      .meta({description: 'Replaces sick balances. Without it they stay as they are.'}),
  })
  .meta({id: 'LeaveYearCreate'});

export const leaveYearSchema = z
  .object({
    id: idSchema,
    year: z.int(),
    annualAllowance: z.number(),
    carryOverCap: z.number(),
    sickAllowance: z.number().nullable(),
    createdAt: instantSchema,
  })
  .meta({id: 'LeaveYear'});

export const leaveYearPreviewSchema = z
  .object({
    year: z.int(),
    employeeCount: z.int(),
    expiredDays: z.number(),
    items: z.array(
      z.object({
        employeeId: idSchema,
        employeeName: z.string(),
        balance: leaveBalanceSchema,
        expiredDays: z.number().meta({description: 'Annual days above the carry-over cap.'}),
        balanceAfter: leaveBalanceSchema,
      }),
    ),
  })
  .meta({id: 'LeaveYearPreview'});
