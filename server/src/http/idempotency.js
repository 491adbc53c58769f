import {createHash} from 'node:crypto';
import sql from 'sql-template-tag';
import {InvalidFieldError} from '../errors.js';

const HEADER_NAME = 'Idempotency-Key';
const MAX_KEY_LENGTH = 255;
const NO_TENANT_ID = '00000000-0000-0000-0000-000000000000';

function hashRequest({method, originalUrl, body, file}) {
  const content = JSON.stringify([method, originalUrl, body ?? {}, file?.originalname, file?.hash]);
  return createHash('sha256').update(content).digest();
}

/**
 * Calls `handle` and stores its result in the same transaction. When the request repeats an earlier
 * Idempotency-Key, returns the stored result instead.
 */
export async function runIdempotently(transaction, request, handle) {
  const key = request.get(HEADER_NAME);
  if (!key) {
    return handle();
  }
  if (key.length > MAX_KEY_LENGTH) {
    throw new InvalidFieldError(
      HEADER_NAME,
      'too_big',
      `${HEADER_NAME} is longer than ${MAX_KEY_LENGTH} characters`,
    );
  }

  const tenantId = transaction.member?.tenantId ?? NO_TENANT_ID;
  const requestHash = hashRequest(request);
  const stored = await transaction.queryRow(sql`
    select request_hash as "requestHash", response_body as "responseBody"
    from app.lock_idempotency_key(${tenantId}, ${key})`);
  if (stored && !stored.requestHash.equals(requestHash)) {
    throw new InvalidFieldError(
      HEADER_NAME,
      'idempotency_key_reused',
      `${HEADER_NAME} "${key}" belongs to another request`,
    );
  }
  if (stored) {
    return stored.responseBody;
  }

  const responseBody = await handle();
  transaction.enqueue(sql`
    insert into idempotency_keys (tenant_id, user_id, key, request_hash, response_body)
    values (${tenantId}, app.get_user_id(), ${key}, ${requestHash}, ${JSON.stringify(responseBody)})`);
  return responseBody;
}
