function buildWrite(label, request, effect, tenantId = 'acme') {
  return {tenantId, label, request, effects: [{collection: 'tasks', ...effect}]};
}

export function buildCreate(id, {tenantId, file, ...fields} = {}) {
  const body = {id, ...fields};
  const request = {method: 'post', path: '/tasks', body, file};
  return buildWrite(
    `create ${id}`,
    request,
    {type: 'create', recordId: id, values: body},
    tenantId,
  );
}

export function buildUpdate(id, body) {
  const request = {method: 'patch', path: `/tasks/${id}`, body};
  return buildWrite(`update ${id}`, request, {type: 'update', recordId: id, values: body});
}

export function buildDelete(id) {
  const request = {method: 'delete', path: `/tasks/${id}`};
  return buildWrite(`delete ${id}`, request, {type: 'delete', recordId: id});
}

/** Takes the phone offline and queues `writes`. */
export async function queueWrites(phone, ...writes) {
  await phone.setOnline(false);
  for (const write of writes) {
    await phone.queue.submitWrite(write);
  }
}

/** Queues `writes` offline, then reconnects. */
export async function replayWrites(phone, ...writes) {
  await queueWrites(phone, ...writes);
  await phone.setOnline(true);
}
