import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a program in the server's directory with `environment` and PATH alone, and waits for its exit. */
export function runProgram(file, programArguments, environment) {
  const options = {cwd: SERVER_DIRECTORY, env: {PATH: process.env.PATH, ...environment}};
  return new Promise(resolve => {
    execFile(file, programArguments, options, (error, stdout, stderr) =>
      resolve({exitCode: error ? error.code : 0, stdout, stderr}),
    );
  });
}
