import {expect, test} from 'vitest';
import {runProgram} from '../support/processes.js';

test.each(['firmstead_dev', 'postgres://postgres@127.0.0.1'])(
  'the dev entry says in one line how to correct DATABASE_URL=%s',
  async databaseUrl => {
    const result = await runProgram('node', ['dev/main.js'], {DATABASE_URL: databaseUrl});

    expect(result).toEqual({
      exitCode: 1,
      stdout: '',
      stderr:
        'DATABASE_URL names no database: set it to postgres://USER:PASSWORD@HOST:PORT/firmstead_dev\n',
    });
  },
);
