import {fork} from 'node:child_process';
import {once} from 'node:events';

/** Starts the real server in a child process, because Jest cannot load the server's ES modules. */
export async function startBackend() {
  const child = fork(require.resolve('./backendProcess.mjs'), {execArgv: []});
  const pendingExit = once(child, 'exit');

  function readMessage() {
    return Promise.race([
      once(child, 'message').then(([message]) => message),
      pendingExit.then(([exitCode]) => {
        throw new Error(`the backend process exited with code ${exitCode}`);
      }),
    ]);
  }

  const {apiUrl} = await readMessage();

  /** Returns the user's stored `credentials`, and `findRecord`, which reads a list's first record. */
  async function signInAs(email) {
    child.send({email});
    const {credentials, tenantId} = await readMessage();
    const headers = {Authorization: `Bearer ${credentials.accessToken}`, 'X-Tenant-Id': tenantId};

    async function findRecord(path, matchesRecord = () => true) {
      const response = await fetch(`${apiUrl}${path}`, {headers});
      const record = (await response.json()).items?.find(matchesRecord);
      if (!record) {
        throw new Error(`GET ${path} answered ${response.status} without a matching record`);
      }
      return record;
    }

    return {credentials, findRecord};
  }

  function stopBackend() {
    child.disconnect();
    return pendingExit;
  }

  return {apiUrl, signInAs, stopBackend};
}
