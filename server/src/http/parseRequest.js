import {z} from 'zod';
import {NotFoundError, ValidationError} from '../errors.js';
import {idSchema} from './schemas.js';

const MAX_REPORTED_ERROR_COUNT = 50;
const emptySchema = z.strictObject({});

function listFieldErrors(issue) {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map(key => ({
      field: [...issue.path, key].join('.'),
      code: 'unknown_field',
      detail: 'not a field that this operation accepts',
    }));
  }
  return [{field: issue.path.join('.'), code: issue.code, detail: issue.message}];
}

/** Returns `values` as `schema` parses them, or throws 422 with one error for each invalid field. */
export function parseValues(schema, values) {
  const result = schema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const errors = result.error.issues.flatMap(listFieldErrors).slice(0, MAX_REPORTED_ERROR_COUNT);
  throw new ValidationError(errors);
}

export function isIdParameter(name) {
  return name === 'id' || name.endsWith('Id');
}

function parsePathParameters(params) {
  const entries = Object.entries(params).map(([name, value]) => {
    if (!isIdParameter(name)) {
      return [name, value];
    }
    const result = idSchema.safeParse(value);
    if (!result.success) {
      throw new NotFoundError(`path parameter ${name} "${value}" is not a UUID`);
    }
    return [name, result.data];
  });
  return Object.fromEntries(entries);
}

export function parseRequest(route, request) {
  return {
    params: parsePathParameters(request.params),
    query: parseValues(route.query ?? emptySchema, request.query),
    body: parseValues(route.body ?? emptySchema, request.body ?? {}),
    file: request.file,
  };
}

/** Returns the X-Tenant-Id header, or null when it is absent or not a UUID. */
export function parseTenantId(value) {
  return idSchema.safeParse(value).data ?? null;
}
