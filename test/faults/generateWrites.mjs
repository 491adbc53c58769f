import {randomUUID} from 'node:crypto';
import {createRandom} from './createRandom.mjs';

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
