import {z} from 'zod';
import {
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.js';
import {CURRENCY_CODES} from './currencies.js';

const tenantNameSchema = createTextSchema(100).min(1);
const currencySchema = z
  .string()
  .toUpperCase()
  .refine(code => CURRENCY_CODES.includes(code), 'expected an ISO 4217 currency code');
const timeZoneSchema = createTextSchema(100).min(1);
const workWeekSchema = z
  .array(z.int().min(1).max(7))
  .min(1)
  .max(7)
  .meta({description: '1 is Monday and 7 is Sunday'});
const lateThresholdSchema = z.iso.time({precision: -1});

export const planSchema = z.enum(['free', 'pro', 'business']);

export const tenantSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    currency: z.string(),
    currencySymbol: z.string(),
    currencyDecimals: z.int(),
    timeZone: z.string(),
    utcOffsets: z.array(z.object({from: instantSchema, minutes: z.number()})),
    today: dateSchema,
    workWeek: workWeekSchema,
    lateThreshold: lateThresholdSchema,
    managesClients: z.boolean(),
    parentTenantId: idSchema.nullable(),
    plan: planSchema,
    planStatus: z.enum(['active', 'grace', 'expired']),
    planExpiresOn: dateSchema.nullable(),
    planDaysLeft: z.int().nullable().meta({
      description: 'Days, today included, until planStatus changes. Null when free or expired.',
    }),
    seatLimit: z.int(),
    seatsUsed: z.int(),
    createdAt: instantSchema,
  })
  .meta({id: 'Tenant'});

export const tenantCreateSchema = z
  .strictObject({
    id: idSchema.optional(),
    name: tenantNameSchema,
    currency: currencySchema,
    timeZone: timeZoneSchema,
    parentTenantId: idSchema
      .nullish()
      .meta({description: 'Creates a client of this tenant, which X-Tenant-Id must name too'}),
    adminEmail: emailSchema
      .nullish()
      .meta({description: 'Invites this address as a second Tenant Admin'}),
  })
  .meta({id: 'TenantCreate'});

export const tenantUpdateSchema = z
  .strictObject({
    name: tenantNameSchema,
    currency: currencySchema,
    managesClients: z.boolean(),
    timeZone: timeZoneSchema,
    workWeek: workWeekSchema.transform(days => [...new Set(days)].sort()),
    lateThreshold: lateThresholdSchema,
  })
  .partial()
  .meta({id: 'TenantUpdate'});

export const tenantDeleteSchema = z
  .strictObject({name: tenantNameSchema.meta({description: "The tenant's name, as confirmation"})})
  .meta({id: 'TenantDelete'});

export const currencyLockSchema = z.object({isLocked: z.boolean()}).meta({id: 'CurrencyLock'});

export const localeOptionsSchema = z
  .object({
    currencies: z.array(
      z.object({code: z.string(), name: z.string(), symbol: z.string(), decimals: z.int()}),
    ),
    timeZones: z.array(z.string()),
  })
  .meta({id: 'LocaleOptions'});
