import {rm} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import {beginMemberRequest, beginUserRequest} from '../database/beginRequest.js';
import {translateCursorError} from '../database/cursor.js';
import {JsonPage} from '../database/JsonPage.js';
import {runTransaction} from '../database/transaction.js';
import {ConstraintViolationError} from '../errors.js';
import {assertPermission, assertPlanAllowsWrites} from '../permissions.js';
import {describeViolation} from './describeViolation.js';
import {runIdempotently} from './idempotency.js';
import {parseRequest, parseTenantId} from './parseRequest.js';
import {createUploadReader, readJsonBody} from './readBody.js';

function getBearerToken(request) {
  return request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
}

async function authorizeRequest(transaction, route, {session, tenantId, now}) {
  if (!route.isTenantRoute) {
    await beginUserRequest(transaction, session, now);
    return;
  }
  const member = await beginMemberRequest(transaction, session, tenantId, now);
  if (route.permission) {
    assertPermission(member, route.permission);
  }
  if (route.isWrite && !route.allowsExpiredPlan) {
    assertPlanAllowsWrites(member);
  }
}

async function sendResult(route, response, result) {
  response.status(route.status);
  if (route.download) {
    response.attachment(result.fileName).type(result.contentType);
    await pipeline(result.stream, response);
  } else if (result instanceof JsonPage) {
    response.type('json').send(result.json);
  } else if (route.response) {
    response.json(result);
  } else {
    response.end();
  }
}

/** Turns a route declaration into an Express handler. */
export function createRouteHandler(route, dependencies) {
  const {accessTokens, clock, concurrencyLimiter, liveUpdates, pool, rateLimiter, settings} =
    dependencies;
  const readUpload = route.upload && createUploadReader(route.upload, settings.DOCUMENT_DIRECTORY);

  async function handlePublicRequest(request, response) {
    await rateLimiter.consumeForAddress(request.ip);
    await readJsonBody(request, response);
    return route.handler({...parseRequest(route, request), now: clock.getTime(), dependencies});
  }

  async function handleAuthenticatedRequest(request, response) {
    const now = clock.getTime();
    const session = await accessTokens.verifyToken(getBearerToken(request), now);
    const tenantId = parseTenantId(request.get('X-Tenant-Id'));
    await rateLimiter.consumeForUser(session.userId);

    // One tenant, or one user outside any tenant, never holds the whole pool.
    const concurrencyKey = route.isTenantRoute ? `tenant:${tenantId}` : `user:${session.userId}`;
    let isCountedForTenant = false;

    function runAuthorizedTransaction(work) {
      async function authorizeAndWork(transaction) {
        await authorizeRequest(transaction, route, {session, tenantId, now});
        if (route.isTenantRoute && !isCountedForTenant) {
          isCountedForTenant = true;
          await rateLimiter.consumeForTenant(tenantId);
        }
        return work(transaction);
      }
      return concurrencyLimiter.runWithPermit(concurrencyKey, () =>
        runTransaction(pool, authorizeAndWork, {isReadOnly: !route.isWrite}),
      );
    }

    if (route.upload) {
      // Authorised before the file is stored, and without holding a connection while it arrives.
      await runAuthorizedTransaction(() => {});
      await readUpload(request, response);
    } else if (route.isWrite) {
      await readJsonBody(request, response);
    }

    return runAuthorizedTransaction(transaction => {
      const context = {
        ...parseRequest(route, request),
        transaction,
        session,
        member: transaction.member,
        tenantId,
        now,
        dependencies,
        runAuthorizedTransaction,
      };
      if (!route.isWrite) {
        return route.handler(context);
      }
      if (route.isTenantRoute) {
        transaction.afterCommit(() => liveUpdates.publishChanges(tenantId, route.changes));
      }
      return runIdempotently(transaction, request, () => route.handler(context));
    });
  }

  const handleRequest =
    route.access === 'public' ? handlePublicRequest : handleAuthenticatedRequest;

  return async function handleRoute(request, response) {
    let result;
    try {
      result = await handleRequest(request, response);
    } catch (error) {
      if (error instanceof ConstraintViolationError) {
        error.message = describeViolation(error, request);
      }
      throw request.query.cursor ? translateCursorError(error) : error;
    } finally {
      if (request.file) {
        await rm(request.file.path, {force: true});
      }
    }
    await sendResult(route, response, result);
  };
}
