import {z} from 'zod';
import {
  booleanFilterSchema,
  createListQuerySchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  recordFields,
  userIdSchema,
} from '../../http/schemas.js';

export const leaveTypeSchema = z.enum(['annual', 'sick', 'unpaid']);
const leaveStatusSchema = z.enum(['pending', 'approved', 'rejected', 'cancelled']);

const leaveFieldsSchema = z.strictObject({
  type: leaveTypeSchema,
  start: dateSchema,
  end: dateSchema,
  isHalfDay: z.boolean(),
  reason: createTextSchema(1000),
});

export const leaveRequestSchema = z
  .object({
    ...recordFields,
    ...leaveFieldsSchema.shape,
    employeeId: idSchema,
    employeeName: z.string(),
    days: z.number(),
    countedDates: z.array(dateSchema),
    status: leaveStatusSchema,
    approverId: userIdSchema.nullable().meta({description: 'Who approved or rejected it.'}),
    comment: z.string(),
    decidedAt: instantSchema.nullable(),
    cancelledBy: userIdSchema.nullable(),
    cancellationComment: z.string(),
    balance: z
      .number()
      .nullable()
      .meta({description: "Today's balance of this type. Null for unpaid leave."}),
    balanceAfter: z
      .number()
      .nullable()
      .meta({description: 'The balance once approved. Null unless pending.'}),
    isPayrollLocked: z
      .boolean()
      .meta({description: 'Unpaid leave with a day in a finalised payroll run.'}),
    canApprove: z.boolean(),
    canReject: z.boolean(),
    canCancel: z.boolean(),
    canEdit: z.boolean(),
    canDelete: z.boolean(),
  })
  .meta({id: 'LeaveRequest'});

export const leaveCreateSchema = leaveFieldsSchema
  .partial({isHalfDay: true, reason: true})
  .extend({
    id: idSchema.optional(),
    employeeId: idSchema.optional().meta({description: "Defaults to the caller's employee."}),
  })
  .meta({id: 'LeaveRequestCreate'});

export const leaveUpdateSchema = leaveFieldsSchema.partial().meta({id: 'LeaveRequestUpdate'});

export const leaveCommentSchema = z
  .strictObject({comment: createTextSchema(1000).optional()})
  .meta({id: 'LeaveComment'});

export const leaveListQuerySchema = createListQuerySchema({
  employeeId: idSchema,
  type: leaveFieldsSchema.shape.type,
  status: leaveStatusSchema,
  approverId: userIdSchema,
  start: dateSchema,
  end: dateSchema,
  awaitsMyDecision: booleanFilterSchema,
  from: dateSchema.meta({description: 'Requests that end on or after this date.'}),
  to: dateSchema.meta({description: 'Requests that start on or before this date.'}),
});

export const othersAwaySchema = z
  .object({
    items: z.array(
      z.object({
        requestId: idSchema,
        employeeId: idSchema,
        employeeName: z.string(),
        status: z.enum(['pending', 'approved']),
        start: dateSchema.meta({description: 'The first day that the two requests share.'}),
        end: dateSchema.meta({description: 'The last day that the two requests share.'}),
        isHalfDay: z.boolean(),
      }),
    ),
    totalCount: z.int(),
  })
  .meta({id: 'OthersAway'});

export const leaveSummarySchema = z
  .object({
    pendingCount: z.int().meta({description: 'Matches GET /leave?status=pending.'}),
    awaitingDecisionCount: z.int().meta({description: 'Matches GET /leave?awaitsMyDecision=true.'}),
  })
  .meta({id: 'LeaveSummary'});
