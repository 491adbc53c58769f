import {z} from 'zod';
import {dateSchema} from '../../http/schemas.js';

export const dashboardSchema = z
  .object({
    today: dateSchema,
    tasks: z.object({openCount: z.int(), ownOpenCount: z.int(), overdueCount: z.int()}).optional(),
    tickets: z.object({openCount: z.int()}).optional(),
    populatedTables: z.array(z.string()).meta({
      description:
        'The tables in which the caller can see a record. Setup prompts follow from the rest.',
    }),
  })
  .meta({id: 'Dashboard'});
