import {z} from 'zod';
import {
  amountSchema,
  createListQuerySchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema,
  nameSchema,
  recordFields,
  totalSchema,
  userIdSchema,
} from '../../http/schemas.js';
import {customValuesSchema, newCustomValuesSchema} from '../customFields/schemas.js';
import {leaveBalanceSchema, openingBalanceSchema} from '../leave/balanceSchemas.js';
import {membershipStatusSchema} from '../members/schemas.js';

const employeeFieldsSchema = z.strictObject({
  fullName: nameSchema,
  email: emailSchema.nullable(),
  department: createTextSchema(100),
  title: createTextSchema(100),
  managerId: idSchema.nullable(),
  hireDate: dateSchema,
  terminationDate: dateSchema.nullable().meta({description: 'The last day of employment.'}),
  status: z.enum(['active', 'onLeave', 'terminated']).meta({
    description: 'Reads as "terminated" after the terminationDate, and never before it.',
  }),
  customFields: customValuesSchema,
});

const writableFieldsSchema = employeeFieldsSchema
  .extend({
    baseSalary: amountSchema.nullable(),
    recurringAllowance: amountSchema,
    recurringDeduction: amountSchema,
  })
  .partial();

export const employeeSchema = z
  .object({
    ...recordFields,
    ...employeeFieldsSchema.shape,
    managerName: z.string().nullable(),
    membership: z
      .object({
        id: idSchema,
        userId: userIdSchema.nullable(),
        status: membershipStatusSchema,
      })
      .nullable()
      .meta({description: 'The member or invite that has the same e-mail address.'}),
    leaveBalance: leaveBalanceSchema.nullable(),
    baseSalary: totalSchema.nullable().optional(),
    recurringAllowance: totalSchema.optional(),
    recurringDeduction: totalSchema.optional(),
  })
  .meta({
    id: 'Employee',
    description:
      'The three pay fields are present only for the employee and for payroll:view with scope all.',
  });

export const employeeCreateSchema = writableFieldsSchema
  .extend({
    id: idSchema.optional(),
    customFields: newCustomValuesSchema,
    fullName: nameSchema,
    hireDate: dateSchema,
    leaveBalance: openingBalanceSchema.optional(),
  })
  .meta({id: 'EmployeeCreate'});

export const employeeUpdateSchema = writableFieldsSchema.meta({id: 'EmployeeUpdate'});

export const employeeListQuerySchema = createListQuerySchema({
  ...employeeFieldsSchema.pick({fullName: true, department: true, title: true, status: true}).shape,
  email: emailSchema,
  managerId: idSchema,
  hireDate: dateSchema,
});

export const departmentListSchema = z
  .object({items: z.array(z.object({name: z.string(), employeeCount: z.int()}))})
  .meta({id: 'DepartmentList'});
