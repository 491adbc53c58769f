import {z} from 'zod';
import {dateSchema} from '../../http/schemas.js';
import {attendanceSummarySchema} from '../attendance/schemas.js';
import {leadSummarySchema} from '../leads/schemas.js';
import {leaveSummarySchema} from '../leave/schemas.js';
import {monthTotalSchema} from '../ledger/schemas.js';
import {taskSchema} from '../tasks/schemas.js';
import {SETUP_MODULES} from './queries.js';

const sectionsSchema = z.object({
  attendance: attendanceSummarySchema,
  employees: z.object({totalCount: z.int(), activeCount: z.int(), onLeaveCount: z.int()}),
  leads: leadSummarySchema,
  leave: leaveSummarySchema,
  ledger: z.object({months: z.array(monthTotalSchema)}),
  tasks: z.object({
    openCount: z.int(),
    ownOpenCount: z.int(),
    overdueCount: z.int(),
    nextTasks: z.array(taskSchema),
  }),
  tickets: z.object({openCount: z.int()}),
});

export const dashboardSchema = z
  .object({
    today: dateSchema,
    ...sectionsSchema.partial().shape,
    populatedTables: z.array(z.enum(SETUP_MODULES)).meta({
      description:
        'The modules in which the caller can see a record, apart from the Tenant Admin role and their own membership. Setup prompts follow from the rest.',
    }),
  })
  .meta({
    id: 'Dashboard',
    description: "A section is present only with its module's view permission.",
  });
