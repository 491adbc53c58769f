import {z} from 'zod';
import {
  amountSchema,
  booleanFilterSchema,
  createListQuerySchema,
  dateSchema,
  idSchema,
  recordFields,
  totalSchema,
} from '../../http/schemas.js';
import {runStatusSchema} from '../payroll/schemas.js';

export const payslipSchema = z
  .object({
    ...recordFields,
    runId: idSchema,
    status: runStatusSchema,
    periodStart: dateSchema,
    periodEnd: dateSchema,
    employeeId: idSchema,
    employeeName: z.string(),
    employeeTitle: z.string(),
    employeeDepartment: z.string(),
    hireDate: dateSchema.nullable().meta({description: 'Set when working days precede it.'}),
    terminationDate: dateSchema.nullable().meta({description: 'Set when working days follow it.'}),
    workingDays: z.int(),
    notEmployedDays: z.int(),
    unpaidLeaveDays: z.number(),
    paidDays: z.number(),
    isPartPaid: z.boolean(),
    base: totalSchema,
    notEmployedAmount: totalSchema,
    unpaidLeaveAmount: totalSchema,
    allowances: totalSchema,
    deductions: totalSchema,
    uncollectedDeductions: totalSchema.meta({
      description: 'The part of deductions that exceeds the pay.',
    }),
    net: totalSchema.meta({
      description:
        'base − notEmployedAmount − unpaidLeaveAmount + allowances − deductions + uncollectedDeductions',
    }),
    isAllowancesEdited: z.boolean(),
    isDeductionsEdited: z.boolean(),
  })
  .meta({id: 'Payslip'});

export const payslipUpdateSchema = z
  .strictObject({allowances: amountSchema.nullable(), deductions: amountSchema.nullable()})
  .partial()
  .meta({id: 'PayslipUpdate', description: "null restores the employee's recurring amount."});

export const payslipListQuerySchema = createListQuerySchema({
  runId: idSchema,
  employeeId: idSchema,
  periodStart: dateSchema,
  periodEnd: dateSchema,
  status: runStatusSchema,
  isPartPaid: booleanFilterSchema,
});
