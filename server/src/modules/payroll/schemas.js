import {z} from 'zod';
import {
  createListQuerySchema,
  dateSchema,
  idSchema,
  instantSchema,
  recordFields,
  totalSchema,
  userIdSchema,
} from '../../http/schemas.js';

const periodFields = {periodStart: dateSchema, periodEnd: dateSchema};
const employeeFields = {employeeId: idSchema, employeeName: z.string()};

export const runStatusSchema = z.enum(['draft', 'finalised']);

export const runSchema = z
  .object({
    ...recordFields,
    ...periodFields,
    status: runStatusSchema,
    totalNet: totalSchema,
    workingDays: z.int(),
    payslipCount: z.int(),
    partPaidCount: z.int().meta({description: 'Matches GET /payslips?runId=…&isPartPaid=true.'}),
    leftOutCount: z.int().meta({description: 'Matches GET /payroll/{id}/left-out.'}),
    finalisedAt: instantSchema.nullable(),
    finalisedBy: userIdSchema.nullable(),
  })
  .meta({id: 'PayrollRun'});

export const runCreateSchema = z
  .strictObject({id: idSchema.optional(), ...periodFields})
  .meta({id: 'PayrollRunCreate'});

export const runListQuerySchema = createListQuerySchema({
  ...periodFields,
  status: runStatusSchema,
}).omit({
  search: true,
});

export const nextPeriodSchema = z
  .object({...periodFields, workingDays: z.int()})
  .meta({id: 'PayrollPeriod'});

export const omissionSchema = z
  .object({
    id: idSchema.meta({description: 'Equals employeeId, which is unique within a run.'}),
    ...employeeFields,
    reason: z.enum(['noSalary', 'hiredAfterPeriod', 'leftBeforePeriod', 'noWorkingDays']),
  })
  .meta({id: 'PayrollOmission'});

export const runChecksSchema = z
  .object({
    outdatedCount: z.int().meta({
      description: 'Employees whose figures have changed since the draft. Finalising needs 0.',
    }),
    outdatedEmployees: z.array(z.object(employeeFields)).meta({description: 'The first 20.'}),
    noSalaryCount: z.int().meta({description: 'Employees left out for want of a base salary.'}),
    pendingUnpaidLeaveCount: z.int().meta({
      description:
        'Pending unpaid requests in the period, which cannot be approved after finalising.',
    }),
  })
  .meta({id: 'PayrollRunChecks'});
