import {createHash, randomUUID} from 'node:crypto';
import {setTimeout as delay} from 'node:timers/promises';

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

/** Returns `drawInteger(limit)`, which gives the same integers below `limit` for the same seed. */
function createRandom(seed) {
  let drawCount = 0;
  return limit =>
    createHash('sha256').update(`${seed}/${drawCount++}`).digest().readUInt32BE() % limit;
}

/** Returns task writes, each labelled with the audit record that it must leave. */
export function generateWrites({seed, writeCount, tenantId}) {
  const drawInteger = createRandom(`${seed}/writes`);
  const tasks = [];

  function generateWrite(title) {
    const choice = tasks.length > 0 ? drawInteger(10) : 0;
    if (choice < 2) {
      const id = randomUUID();
      tasks.push({id, title});
      return [`insert ${title}`, {method: 'post', path: '/tasks', body: {id, title}}];
    }
    // Without a client id, only the idempotency key prevents a second row.
    if (choice < 5) {
      return [`insert ${title}`, {method: 'post', path: '/tasks', body: {title}}];
    }
    const index = drawInteger(tasks.length);
    const path = `/tasks/${tasks[index].id}`;
    if (choice < 9) {
      tasks[index].title = title;
      return [`update ${title}`, {method: 'patch', path, body: {title}}];
    }
    return [`delete ${tasks.splice(index, 1)[0].title}`, {method: 'delete', path}];
  }

  return Array.from({length: writeCount}, (_, index) => {
    const [label, request] = generateWrite(`write ${index}`);
    return {tenantId, label, request, effects: []};
  });
}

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
