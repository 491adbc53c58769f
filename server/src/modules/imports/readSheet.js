import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {ApiError} from '../../errors.js';
import {listColumnKeys} from './headings.js';

const WORKER_URL = new URL('sheetWorker.js', import.meta.url);
const WORKER_HEAP_MB = 512;
const WORKER_TIMEOUT_MS = 30_000;
const EXHAUSTION_ERROR_CODES = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

function translateWorkerError(error) {
  const detail = `reading file needs more than ${WORKER_HEAP_MB} MB or ${WORKER_TIMEOUT_MS} ms`;
  return EXHAUSTION_ERROR_CODES.includes(error.code)
    ? new ApiError(413, 'workbook_too_large', detail)
    : error;
}

/**
 * Parses the file in a worker thread, which keeps the event loop free and bounds memory and time.
 * @returns {Promise<import('./parseSheet.js').Sheet>}
 */
export async function readSheet(filePath, columns, otherHeadingKeys = []) {
  const knownKeys = new Set([...columns.flatMap(listColumnKeys), ...otherHeadingKeys]);
  const worker = new Worker(WORKER_URL, {
    workerData: {filePath, knownKeys},
    resourceLimits: {maxOldGenerationSizeMb: WORKER_HEAP_MB},
  });
  try {
    const [{sheet, apiError}] = await once(worker, 'message', {
      signal: AbortSignal.timeout(WORKER_TIMEOUT_MS),
    });
    if (apiError) {
      throw new ApiError(apiError.status, apiError.code, apiError.message, apiError.extensions);
    }
    return sheet;
  } catch (error) {
    throw translateWorkerError(error);
  } finally {
    await worker.terminate();
  }
}
