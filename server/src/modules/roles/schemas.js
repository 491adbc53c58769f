import {z} from 'zod';
import {
  createListQuerySchema,
  createTextSchema,
  idSchema,
  recordFields,
} from '../../http/schemas.js';
import {PERMISSION_MODULES, RECORD_ACTIONS, SCOPES} from '../../permissions.js';

function createModuleMapSchema(createValueSchema) {
  const entries = Object.entries(PERMISSION_MODULES).map(([name, module]) => [
    name,
    createValueSchema(module),
  ]);
  return z.strictObject(Object.fromEntries(entries)).partial();
}

// Every module accepts the record actions, and normalizeGrants drops those that it lacks.
const permissionsSchema = createModuleMapSchema(({actions}) =>
  z.array(z.enum([...new Set([...RECORD_ACTIONS, ...actions])])).max(10),
).meta({id: 'Permissions'});
const scopesSchema = createModuleMapSchema(({scopes}) =>
  z.enum(scopes.length > 0 ? scopes : ['all']),
).meta({id: 'Scopes'});
const roleNameSchema = createTextSchema(60).min(1);

export const heldRoleSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    system: z.boolean(),
    permissions: permissionsSchema,
    scopes: scopesSchema,
  })
  .meta({id: 'HeldRole'});

export const roleSchema = z
  .object({...recordFields, ...heldRoleSchema.shape, memberCount: z.int()})
  .meta({id: 'Role'});

export const roleCreateSchema = z
  .strictObject({
    id: idSchema.optional(),
    name: roleNameSchema,
    permissions: permissionsSchema.optional(),
    scopes: scopesSchema.optional(),
  })
  .meta({id: 'RoleCreate'});

export const roleUpdateSchema = roleCreateSchema
  .omit({id: true})
  .partial()
  .meta({id: 'RoleUpdate'});

export const roleListQuerySchema = createListQuerySchema();

export const roleOptionsSchema = z
  .object({
    modules: z.array(
      z.object({
        name: z.string(),
        actions: z.array(z.string()),
        scopes: z.array(z.enum(SCOPES)),
        defaultScope: z.enum(SCOPES),
      }),
    ),
    templates: z.array(
      z.object({
        name: z.string(),
        description: z.string(),
        permissions: permissionsSchema,
        scopes: scopesSchema,
      }),
    ),
  })
  .meta({id: 'RoleOptions'});
