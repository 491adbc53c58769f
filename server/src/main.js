import {runCommand} from './commands/runCommand.js';
import {assertDatabaseIsMigrated} from './database/assertDatabaseIsMigrated.js';
import {readSettings, serverSettingsSchema} from './settings.js';
import {startServer} from './startServer.js';

await runCommand(async () => {
  const settings = readSettings(serverSettingsSchema, process.env);
  await assertDatabaseIsMigrated(settings.DATABASE_URL);
  const {port, dependencies, stopServer} = await startServer(settings);
  process.once('SIGINT', stopServer);
  process.once('SIGTERM', stopServer);
  dependencies.logger.info({host: settings.HOST, port}, 'server started');
});
