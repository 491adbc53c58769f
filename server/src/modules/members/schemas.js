import {z} from 'zod';
import {
  createListQuerySchema,
  emailSchema,
  idSchema,
  recordFields,
  userIdSchema,
} from '../../http/schemas.js';

export const membershipStatusSchema = z.enum(['invited', 'active', 'deactivated']);

export const memberSchema = z
  .object({
    ...recordFields,
    userId: z.string().nullable(),
    displayName: z.string().nullable(),
    email: z.string(),
    invitedEmail: z.string(),
    roleId: idSchema,
    roleName: z.string(),
    employeeId: idSchema.nullable(),
    status: membershipStatusSchema,
  })
  .meta({id: 'Member'});

export const memberListQuerySchema = createListQuerySchema({
  status: membershipStatusSchema,
  userId: userIdSchema,
  roleId: idSchema,
  employeeId: idSchema,
});

export const memberUpdateSchema = z
  .strictObject({roleId: idSchema, status: z.enum(['active', 'deactivated'])})
  .partial()
  .meta({id: 'MemberUpdate'});

export const inviteCreateSchema = z
  .strictObject({id: idSchema.optional(), email: emailSchema, roleId: idSchema})
  .meta({id: 'InviteCreate'});

export const assignableRolesSchema = z
  .object({items: z.array(z.object({id: idSchema, name: z.string(), system: z.boolean()}))})
  .meta({id: 'AssignableRoles'});
