import {readBody} from './factories.js';

export function createLead(client, fields = {}) {
  return readBody(client.post('/leads', {name: 'Elena Rossi', ...fields}));
}

export function createAccount(client, fields = {}) {
  return readBody(client.post('/accounts', {name: 'Atlas Print', ...fields}));
}

export function createProject(client, fields = {}) {
  return readBody(client.post('/projects', {name: 'Office move', ...fields}));
}
