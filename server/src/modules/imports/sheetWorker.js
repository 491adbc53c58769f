// The entry of the worker thread that readSheet.js starts.
import {readFile} from 'node:fs/promises';
import {parentPort, workerData} from 'node:worker_threads';
import {ApiError} from '../../errors.js';
import {parseSheet} from './parseSheet.js';

try {
  const sheet = await parseSheet(await readFile(workerData.filePath), workerData.knownKeys);
  parentPort.postMessage({sheet});
} catch (error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  const {status, code, message, extensions} = error;
  parentPort.postMessage({apiError: {status, code, message, extensions}});
}
