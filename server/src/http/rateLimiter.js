import {RateLimiterMemory} from 'rate-limiter-flexible';
import {ApiError} from '../errors.js';

export function createRateLimiter(requestsPerMinute) {
  const limiter = new RateLimiterMemory({points: requestsPerMinute, duration: 60});

  function consumePoint(key) {
    return limiter.consume(key).catch(({msBeforeNext}) => {
      throw new ApiError(
        429,
        'rate_limited',
        `more than ${requestsPerMinute} requests in one minute`,
        {
          retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / 1000)),
        },
      );
    });
  }

  return {
    consumeForUser: userId => consumePoint(`user:${userId}`),
    consumeForAddress: address => consumePoint(`address:${address}`),
  };
}
