import {z} from 'zod';
import {createPageSchema, createTextSchema} from '../../http/schemas.js';
import {SEARCH_SOURCES} from './sources.js';

export const searchResultsSchema = z
  .object(
    Object.fromEntries(
      SEARCH_SOURCES.map(({table, schema}) => [table.module, createPageSchema(schema)]),
    ),
  )
  .partial()
  .meta({id: 'SearchResults'});

export const searchQuerySchema = z.strictObject({query: createTextSchema(100).min(1)});
