import {z} from 'zod';
import {idSchema, recordFields} from '../../http/schemas.js';
import {planSchema, tenantSchema} from '../tenants/schemas.js';

export const planOrderSchema = z
  .object({
    ...recordFields,
    plan: planSchema,
    status: z.enum(['pending', 'confirmed', 'cancelled']),
    createdBy: z.string(),
  })
  .meta({id: 'PlanOrder'});

export const planOrderCreateSchema = z
  .strictObject({id: idSchema.optional(), plan: planSchema})
  .meta({id: 'PlanOrderCreate'});

/** The fields of a tenant that describe its plan. */
export const planStateSchema = tenantSchema.pick({
  plan: true,
  planStatus: true,
  planExpiresOn: true,
  planDaysLeft: true,
  seatLimit: true,
  seatsUsed: true,
});

export const subscriptionSchema = planStateSchema
  .extend({
    pendingOrder: z.union([planOrderSchema, z.null()]),
    plans: z.array(z.object({plan: planSchema, seatLimit: z.int()})),
  })
  .meta({id: 'Subscription'});
