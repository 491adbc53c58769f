import pino from 'pino';
import {createPool} from '../database/pool.js';
import {databaseSettingsSchema, readSettings} from '../settings.js';
import {runCommand} from './runCommand.js';

/** Runs `command({logger, pool, settings})` on the database of DATABASE_URL. */
export function runDatabaseCommand(command) {
  return runCommand(async () => {
    const logger = pino({level: 'warn'}, process.stderr);
    const settings = readSettings(databaseSettingsSchema, process.env);
    const pool = createPool(settings, logger);
    await command({logger, pool, settings});
    await pool.end();
  });
}
