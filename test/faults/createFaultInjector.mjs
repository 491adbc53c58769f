import {setTimeout as delay} from 'node:timers/promises';
import {createRandom} from './createRandom.mjs';

/** How many of every 200 requests meet each fault. */
const FAULT_COUNTS = {
  passThrough: 160,
  dropRequest: 10,
  dropResponse: 10,
  deliverLate: 4,
  answerWithWebPage: 3,
  cutDatabaseConnections: 4,
  expireAccessTokens: 4,
  restartClient: 4,
  killServer: 1,
};
const MAX_FAULT_OFFSET_MS = 12;
const MAX_LATE_DELIVERY_MS = 200;

/** Returns the proxy's `handleRequest`, which draws a fault for each request, and the counts so far. */
export function createFaultInjector({seed, backend, restartClient}) {
  const drawInteger = createRandom(`${seed}/faults`);
  const faultCounts = {};
  let remainingFaults = [];

  async function forwardDuring(forward, causeFault) {
    const fault = delay(drawInteger(MAX_FAULT_OFFSET_MS)).then(causeFault);
    const [response] = await Promise.all([forward(), fault]);
    return response;
  }

  const handlersByFault = {
    passThrough: forward => forward(),
    dropRequest: () => undefined,
    dropResponse: forward => forward().then(() => undefined),
    deliverLate(forward) {
      delay(drawInteger(MAX_LATE_DELIVERY_MS)).then(forward);
    },
    answerWithWebPage: () => ({
      status: [200, 401, 403, 502][drawInteger(4)],
      headers: {'content-type': 'text/html'},
      body: '<h1>Accept the terms</h1>',
    }),
    cutDatabaseConnections: forward => forwardDuring(forward, backend.cutDatabaseConnections),
    expireAccessTokens: forward => forwardDuring(forward, backend.expireAccessTokens),
    restartClient: forward => forwardDuring(forward, restartClient),
    killServer: forward => forwardDuring(forward, backend.restartServer),
  };

  function handleRequest(forward) {
    if (remainingFaults.length === 0) {
      remainingFaults = Object.entries(FAULT_COUNTS).flatMap(([name, count]) =>
        Array(count).fill(name),
      );
    }
    const [fault] = remainingFaults.splice(drawInteger(remainingFaults.length), 1);
    faultCounts[fault] = (faultCounts[fault] ?? 0) + 1;
    return handlersByFault[fault](forward);
  }

  return {handleRequest, faultCounts};
}
