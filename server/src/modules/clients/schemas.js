import {z} from 'zod';
import {idSchema} from '../../http/schemas.js';
import {planStateSchema} from '../subscription/schemas.js';

export const tenantOverviewSchema = planStateSchema
  .extend({
    tenantId: idSchema,
    name: z.string(),
    parentTenantId: idSchema.nullable(),
    managesClients: z.boolean(),
    openTicketCount: z.int().nullable().meta({description: 'Null without tickets:view'}),
    waitingApprovalCount: z.int().nullable().meta({
      description:
        'The pending leave requests that the caller may decide. Null without leave:approve.',
    }),
  })
  .meta({id: 'TenantOverview'});

export const tenantOverviewListSchema = z
  .object({items: z.array(tenantOverviewSchema)})
  .meta({id: 'TenantOverviewList'});
