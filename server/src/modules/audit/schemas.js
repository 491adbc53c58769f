import {z} from 'zod';
import {
  createListQuerySchema,
  dateSchema,
  idSchema,
  instantSchema,
  userIdSchema,
} from '../../http/schemas.js';
import {AUDITED_TABLES, FIELD_TYPES} from './auditedTables.js';

export const AUDIT_ACTIONS = ['insert', 'update', 'delete'];

const tables = Object.values(AUDITED_TABLES);
const moduleSchema = z.enum([...new Set(tables.map(table => table.module))]);

const changeSchema = z
  .object({
    field: z.string(),
    key: z
      .string()
      .optional()
      .meta({description: "A custom field's label, or the module of a permission or scope."}),
    type: z.enum([...new Set(Object.values(FIELD_TYPES)), 'reference']),
    from: z.string().nullable(),
    to: z.string().nullable(),
  })
  .meta({
    id: 'AuditChange',
    description:
      'A reference holds a name, which is empty for a record that the caller can no longer name.',
  });

export const auditEntrySchema = z
  .object({
    id: z.int(),
    at: instantSchema,
    actorId: userIdSchema.nullable().meta({description: 'Null for a change by the operator.'}),
    action: z.enum(AUDIT_ACTIONS),
    module: moduleSchema,
    recordType: z.enum(tables.map(table => table.recordType)),
    recordId: idSchema.meta({description: "The record, or a sub-record's parent."}),
    recordName: z
      .string()
      .nullable()
      .meta({description: 'The start date for a payroll run or a payslip.'}),
    employeeName: z.string().nullable(),
    changes: z.array(changeSchema),
  })
  .meta({id: 'AuditEntry'});

export const auditListQuerySchema = createListQuerySchema({
  recordId: idSchema,
  actorId: userIdSchema,
  module: moduleSchema,
  action: z.enum(AUDIT_ACTIONS),
  from: dateSchema,
  to: dateSchema,
}).omit({search: true});
