import {migrateDatabase} from '../database/migrate.js';
import {databaseSettingsSchema, readSettings} from '../settings.js';
import {runCommand} from './runCommand.js';

await runCommand(async () => {
  const {DATABASE_URL} = readSettings(databaseSettingsSchema, process.env);
  const names = await migrateDatabase(DATABASE_URL);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
});
