import {COLLECTION_MODULES} from '../live/collections.js';
import {PERMISSION_MODULES} from '../permissions.js';

/**
 * @typedef {object} RouteDeclaration
 * @property {string} operationId
 * @property {string} summary
 * @property {'get' | 'post' | 'patch' | 'delete'} method
 * @property {string} path In OpenAPI form. A parameter named `id` or ending in `Id` must be a UUID.
 * @property {string} access "public", "user", "member" or a permission such as "tasks:view".
 *   "public" and "user" handlers run with the database owner's rights; the others are restricted.
 * @property {import('zod').ZodObject} [query]
 * @property {import('zod').ZodType} [body]
 * @property {import('zod').ZodType} [response] Absent for status 204 and for a download.
 * @property {number} [status] Defaults to 200, or to 204 without a response.
 * @property {string[]} [changes] The collections that a successful call changes. Required for a tenant write.
 * @property {boolean} [allowsExpiredPlan] Whether this write is accepted in a read-only tenant.
 * @property {{maxBytes: number}} [upload] Accepts multipart form data with one `file`.
 * @property {string[]} [download] Media types. The handler returns `{fileName, contentType, stream}`.
 * @property {(context: RouteContext) => Promise<unknown>} handler Returns the response body.
 *
 * @typedef {object} RouteContext
 * @property {object} transaction Absent in a public route, which uses `dependencies.pool`.
 * @property {{userId: string, sessionId: string}} session
 * @property {object} member See `app.begin_request`. Absent in a public or user route.
 * @property {string | null} tenantId The X-Tenant-Id header, unchecked in a user route.
 * @property {object} params
 * @property {object} query
 * @property {object} body
 * @property {{path: string, originalname: string, size: number}} file Deleted after the handler unless moved.
 * @property {Date} now
 * @property {object} dependencies
 * @property {Function} runAuthorizedTransaction Opens another transaction for the same caller, for
 *   a download stream that is read after this one has committed.
 */

const ACCESS_LEVELS = ['public', 'user', 'member'];

function isKnownPermission(permission) {
  const [module, action] = permission.split(':');
  return PERMISSION_MODULES[module]?.actions.includes(action);
}

/**
 * Declares one operation. The declaration yields its access check, validation and OpenAPI entry.
 * @param {RouteDeclaration} declaration
 */
export function defineRoute(declaration) {
  const {operationId, method, access, changes, response, download} = declaration;
  const permission = ACCESS_LEVELS.includes(access) ? null : access;
  const isTenantRoute = access !== 'public' && access !== 'user';
  const isWrite = method !== 'get';

  if (permission && !isKnownPermission(permission)) {
    throw new Error(`route ${operationId} has unknown access "${access}"`);
  }
  if (isTenantRoute && isWrite && !changes?.every(collection => collection in COLLECTION_MODULES)) {
    throw new Error(`route ${operationId} must list known collections in changes`);
  }
  return {
    status: response || download ? 200 : 204,
    permission,
    isTenantRoute,
    isWrite,
    ...declaration,
  };
}
