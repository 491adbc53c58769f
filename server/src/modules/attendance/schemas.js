import {z} from 'zod';
import {
  createListQuerySchema,
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  recordFields,
  userIdSchema,
} from '../../http/schemas.js';

/** In the order of the roster. */
export const DAY_STATUSES = [
  'late',
  'absent',
  'incomplete',
  'present',
  'expected',
  'onLeave',
  'dayOff',
];

const recordStatusSchema = z.enum(['present', 'late', 'incomplete']);
const dayStatusSchema = z.enum(DAY_STATUSES).meta({
  description:
    '"expected" is a working day without a check-in whose late threshold has not passed.',
});
const latitudeSchema = z.number().min(-90).max(90).nullable();
const longitudeSchema = z.number().min(-180).max(180).nullable();
const reasonSchema = createTextSchema(500).min(1);

export const attendanceRecordSchema = z
  .object({
    ...recordFields,
    employeeId: idSchema,
    employeeName: z.string(),
    date: dateSchema,
    status: recordStatusSchema,
    isLate: z.boolean().meta({description: "Whether the day's first check-in was late."}),
    hasLocation: z.boolean().meta({description: 'Whether the check-in has coordinates.'}),
    checkIn: instantSchema,
    checkInLat: latitudeSchema,
    checkInLng: longitudeSchema,
    checkInReceivedAt: instantSchema.nullable(),
    isRecordedOffline: z.boolean(),
    checkOut: instantSchema.nullable(),
    checkOutLat: latitudeSchema,
    checkOutLng: longitudeSchema,
    checkOutReceivedAt: instantSchema.nullable(),
    isCheckOutRecordedOffline: z.boolean(),
    correctionReason: z.string().nullable(),
    correctedBy: userIdSchema.nullable(),
    correctedAt: instantSchema.nullable(),
    originalCheckIn: instantSchema.nullable(),
    originalCheckOut: instantSchema.nullable(),
  })
  .meta({id: 'AttendanceRecord'});

export const checkInSchema = z
  .strictObject({
    id: idSchema,
    checkIn: instantSchema.meta({description: 'The time of the tap. Defaults to now.'}),
    checkInLat: latitudeSchema,
    checkInLng: longitudeSchema,
  })
  .partial()
  .meta({id: 'CheckIn'});

export const checkOutSchema = z
  .strictObject({
    checkOut: instantSchema.meta({description: 'The time of the tap. Defaults to now.'}),
    checkOutLat: latitudeSchema,
    checkOutLng: longitudeSchema,
  })
  .partial()
  .meta({id: 'CheckOut'});

export const correctionSchema = z
  .strictObject({
    checkIn: instantSchema.optional(),
    checkOut: instantSchema.nullable().optional(),
    reason: reasonSchema,
  })
  .meta({id: 'AttendanceCorrection'});

export const missingRecordSchema = correctionSchema
  .extend({id: idSchema.optional(), employeeId: idSchema, checkIn: instantSchema})
  .meta({id: 'MissingAttendanceRecord'});

export const attendanceListQuerySchema = createListQuerySchema({
  employeeId: idSchema,
  date: dateSchema,
  from: dateSchema,
  to: dateSchema,
  status: recordStatusSchema,
});

const attendanceDaySchema = z
  .object({
    id: z.string().meta({description: 'The employeeId and the date, joined by a colon.'}),
    employeeId: idSchema,
    employeeName: z.string(),
    date: dateSchema,
    status: dayStatusSchema,
    isLate: z.boolean(),
    leaveDays: z.number().meta({description: 'Approved leave on this date: 0, 0.5 or 1.'}),
    holidayName: z.string().nullable(),
    workedMinutes: z.int().meta({description: 'The time that completed records cover.'}),
    records: z.array(attendanceRecordSchema).meta({description: 'Earliest first.'}),
    needsOtherApprover: z.boolean().meta({
      description: "Whether the day is the caller's own and another active member can correct it.",
    }),
  })
  .meta({id: 'AttendanceDay'});

const dayCountsSchema = z
  .object(Object.fromEntries(DAY_STATUSES.map(status => [status, z.int()])))
  .meta({id: 'AttendanceCounts', description: 'Each day counts under its one status.'});

export const rosterQuerySchema = createListQuerySchema({date: dateSchema, status: dayStatusSchema});

export const rosterSchema = createPageSchema(attendanceDaySchema)
  .extend({
    date: dateSchema,
    isWorkingDay: z.boolean(),
    holidayName: z.string().nullable(),
    counts: dayCountsSchema,
  })
  .meta({id: 'AttendanceRoster', description: 'The counts ignore search, status and paging.'});

export const historyQuerySchema = z
  .strictObject({
    employeeId: idSchema.meta({description: "Defaults to the caller's employee."}),
    from: dateSchema.meta({description: 'Defaults to the first day of the month of "to".'}),
    to: dateSchema.meta({description: 'Defaults to today.'}),
  })
  .partial();

export const historySchema = z
  .object({
    employeeId: idSchema,
    employeeName: z.string(),
    from: dateSchema,
    to: dateSchema,
    counts: dayCountsSchema,
    workedMinutes: z.int(),
    days: z
      .array(attendanceDaySchema)
      .meta({description: 'The days of employment up to today, newest first.'}),
  })
  .meta({id: 'AttendanceHistory'});

export const attendanceSummarySchema = z
  .object({
    ownRecords: z.array(attendanceRecordSchema),
    ownDays: z
      .array(
        attendanceDaySchema.pick({date: true, status: true, leaveDays: true, holidayName: true}),
      )
      .meta({description: "The caller's days of employment among today and the next six."}),
    rosterCounts: dayCountsSchema.nullable(),
  })
  .meta({id: 'AttendanceSummary'});
