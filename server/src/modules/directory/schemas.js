import {z} from 'zod';
import {idSchema} from '../../http/schemas.js';

export const directoryMemberSchema = z
  .object({userId: z.string(), displayName: z.string(), isActive: z.boolean()})
  .meta({id: 'DirectoryMember'});

export const directoryEmployeeSchema = z
  .object({id: idSchema, fullName: z.string(), isTerminated: z.boolean()})
  .meta({id: 'DirectoryEmployee'});
