import {fileURLToPath} from 'node:url';
import {runCommand} from '../src/commands/runCommand.js';
import {DEV_DATABASE_URL} from './databases.js';
import {startDevServer} from './startDevServer.js';

await runCommand(async () => {
  const {apiUrl, issuer} = await startDevServer({
    environment: {
      DOCUMENT_DIRECTORY: fileURLToPath(new URL('../.documents', import.meta.url)),
      ...process.env,
      DATABASE_URL: DEV_DATABASE_URL,
    },
    identityProviderPort: Number(process.env.IDENTITY_PROVIDER_PORT ?? 3001),
  });
  console.log(`API: ${apiUrl}\nStand-in identity provider: ${issuer}`);
  // Tells `npm run dev` at the repository root that it can start Metro and the preview.
  process.send?.({apiUrl});
});
