import {randomUUID} from 'node:crypto';
import {readBody} from './factories.js';

export function createAsset(client, fields = {}) {
  return readBody(client.post('/assets', {tag: randomUUID(), name: 'Laptop', ...fields}));
}

export async function createAssignedAsset(client, employeeId, fields) {
  const asset = await createAsset(client, fields);
  return readBody(client.post(`/assets/${asset.id}/assign`, {employeeId}));
}
