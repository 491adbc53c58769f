import {runCommand} from './commands/runCommand.js';
import {readSettings, serverSettingsSchema} from './settings.js';
import {startServer} from './startServer.js';

await runCommand(async () => {
  const settings = readSettings(serverSettingsSchema, process.env);
  const {port, dependencies, stopServer} = await startServer(settings);
  dependencies.logger.info({host: settings.HOST, port}, 'server started');
  process.once('SIGINT', stopServer);
  process.once('SIGTERM', stopServer);
});
