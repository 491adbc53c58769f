// Runs the real server with the demo data until the parent process disconnects.
import {startBackend} from '../../e2e/support/startBackend.mjs';

const backend = await startBackend();

process.on('message', async ({email}) => {
  const {tokens, userId, tenantId} = await backend.signInAs(email);
  process.send({credentials: {...tokens, userId}, tenantId});
});
process.on('disconnect', () => backend.stopBackend().finally(() => process.exit()));
process.send({apiUrl: backend.apiUrl});
