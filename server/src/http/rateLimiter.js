import {RateLimiterMemory} from 'rate-limiter-flexible';
import {TooManyRequestsError} from '../errors.js';

const WINDOW_SECONDS = 60;
const TENANT_LIMIT_FACTOR = 20;

/**
 * Counts requests in memory, so a check needs no round trip. Instances share one limit by passing
 * each other's `takeUnreportedCounts()` to `addRemoteCounts`.
 */
export function createRateLimiter(userRequestsPerMinute) {
  const limits = {
    address: userRequestsPerMinute,
    user: userRequestsPerMinute,
    tenant: userRequestsPerMinute * TENANT_LIMIT_FACTOR,
  };
  const limiters = Object.fromEntries(
    Object.entries(limits).map(([kind, points]) => [
      kind,
      new RateLimiterMemory({points, duration: WINDOW_SECONDS}),
    ]),
  );
  const unreportedCounts = new Map();

  async function consumePoint(kind, id) {
    await limiters[kind].consume(id).catch(({msBeforeNext}) => {
      throw new TooManyRequestsError(
        'rate_limited',
        `the ${kind} sent more than ${limits[kind]} requests in one minute`,
        Math.max(1, Math.ceil(msBeforeNext / 1000)),
      );
    });
    const key = `${kind}:${id}`;
    unreportedCounts.set(key, {kind, id, count: (unreportedCounts.get(key)?.count ?? 0) + 1});
  }

  function takeUnreportedCounts() {
    const counts = [...unreportedCounts.values()];
    unreportedCounts.clear();
    return counts;
  }

  function addRemoteCounts(counts) {
    counts.forEach(({kind, id, count}) => limiters[kind].penalty(id, count));
  }

  return {
    consumeForAddress: address => consumePoint('address', address),
    consumeForUser: userId => consumePoint('user', userId),
    /** Call it only for a member, so that an outsider cannot use up the tenant's allowance. */
    consumeForTenant: tenantId => consumePoint('tenant', tenantId),
    takeUnreportedCounts,
    addRemoteCounts,
  };
}
