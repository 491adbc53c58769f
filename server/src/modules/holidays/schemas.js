import {z} from 'zod';
import {
  createListQuerySchema,
  dateSchema,
  idSchema,
  nameSchema,
  recordFields,
} from '../../http/schemas.js';

const holidayFieldsSchema = z.strictObject({date: dateSchema, name: nameSchema});

export const holidaySchema = z
  .object({...recordFields, ...holidayFieldsSchema.shape})
  .meta({id: 'Holiday'});

export const holidayCreateSchema = holidayFieldsSchema
  .extend({id: idSchema.optional()})
  .meta({id: 'HolidayCreate'});

export const holidayUpdateSchema = holidayFieldsSchema.partial().meta({id: 'HolidayUpdate'});

export const holidayListQuerySchema = createListQuerySchema({from: dateSchema, to: dateSchema});
