// Runs the real server in a process that the fault test can kill. A message sets its clock.
import {startScriptedServer} from '../../server/dev/scriptedServer.js';
import {readSettings, serverSettingsSchema} from '../../server/src/settings.js';

const server = await startScriptedServer(readSettings(serverSettingsSchema, process.env));
server.clock.setTime(Number(process.env.START_TIME));
process.on('message', ({time}) => server.clock.setTime(time));
process.on('disconnect', () => process.exit());
process.send({url: server.url});
