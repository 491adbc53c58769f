import {z} from 'zod';
import {createTextSchema, idSchema} from '../../http/schemas.js';
import {membershipStatusSchema} from '../members/schemas.js';
import {heldRoleSchema} from '../roles/schemas.js';
import {tenantSchema} from '../tenants/schemas.js';

export const ownMembershipSchema = z
  .object({
    id: idSchema,
    tenantId: idSchema,
    tenant: tenantSchema,
    role: heldRoleSchema,
    employeeId: idSchema.nullable(),
    status: membershipStatusSchema,
  })
  .meta({id: 'OwnMembership'});

export const profileSchema = z
  .object({
    user: z.object({
      id: z.string(),
      email: z.string(),
      isEmailVerified: z.boolean(),
      displayName: z.string(),
      lastTenantId: idSchema.nullable(),
    }),
    memberships: z.array(ownMembershipSchema),
    invites: z.array(
      z.object({id: idSchema, tenantId: idSchema, tenantName: z.string(), roleName: z.string()}),
    ),
  })
  .meta({id: 'Profile'});

export const profileUpdateSchema = z
  .strictObject({displayName: createTextSchema(100).min(1), lastTenantId: idSchema.nullable()})
  .partial()
  .meta({id: 'ProfileUpdate'});

export const leaveTenantQuerySchema = z.strictObject({
  successorId: idSchema.optional().meta({
    description: 'The id of the member who becomes a Tenant Admin as the calling one leaves',
  }),
});

export const solelyAdministeredTenantsSchema = z
  .object({items: z.array(z.object({id: idSchema, name: z.string()}))})
  .meta({id: 'SolelyAdministeredTenants'});
