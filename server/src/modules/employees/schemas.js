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

const employeeFieldsSchema = z.strictObject({
  fullName: nameSchema,
  email: emailSchema.nullable(),
  department: createTextSchema(100),
  title: createTextSchema(100),
  managerId: idSchema.nullable(),
  hireDate: dateSchema,
  terminationDate: dateSchema.nullable().meta({description: 'The last day of employment.'}),
  status: z.enum(['active', 'onLeave', 'terminated']),
});

const writableFieldsSchema = employeeFieldsSchema
  .extend({
    baseSalary: amountSchema.nullable(),
    recurringAllowance: amountSchema,
    recurringDeduction: amountSchema,
  })
  .partial();

const openingDaysSchema = z.number().min(0).max(999).multipleOf(0.5);

export const employeeSchema = z
  .object({
    ...recordFields,
    ...employeeFieldsSchema.shape,
    managerName: z.string().nullable(),
    membership: z
      .object({
        id: idSchema,
        userId: userIdSchema.nullable(),
        status: z.enum(['invited', 'active', 'deactivated']),
      })
      .nullable()
      .meta({description: 'The member or invite that has the same e-mail address.'}),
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
    fullName: nameSchema,
    hireDate: dateSchema,
    leaveBalance: z
      .strictObject({annual: openingDaysSchema, sick: openingDaysSchema})
      .partial()
      .optional(),
  })
  .meta({id: 'EmployeeCreate'});

export const employeeUpdateSchema = writableFieldsSchema.meta({id: 'EmployeeUpdate'});

export const employeeListQuerySchema = createListQuerySchema({
  department: employeeFieldsSchema.shape.department,
  status: employeeFieldsSchema.shape.status,
  managerId: idSchema,
});

export const departmentListSchema = z
  .object({items: z.array(z.object({name: z.string(), employeeCount: z.int()}))})
  .meta({id: 'DepartmentList'});
