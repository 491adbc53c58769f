import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {rm} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {promisify} from 'node:util';
import express from 'express';
import multer from 'multer';
import {ApiError, InvalidFieldError} from '../errors.js';

const MAX_JSON_BYTES = 100 * 1024;
const MAX_FORM_FIELD_COUNT = 20;

// Every body is read as JSON, so that a wrong Content-Type cannot make it look empty.
export const readJsonBody = promisify(express.json({limit: MAX_JSON_BYTES, type: () => true}));

async function hashFile(filePath) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

function translateUploadError(error, maxBytes) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(413, 'file_too_large', `file is larger than ${maxBytes} bytes`);
  }
  // An error with a system call comes from the disk; any other comes from the request.
  return error.syscall ? error : new ApiError(400, 'unreadable_request', error.message);
}

/**
 * Returns a function that streams a multipart request's `file` into the "incoming" directory, which
 * is inside `documentDirectory` so that a handler can move the file with an atomic rename.
 */
export function createUploadReader({maxBytes}, documentDirectory) {
  const incomingDirectory = path.join(documentDirectory, 'incoming');
  const readMultipartBody = promisify(
    multer({
      storage: multer.diskStorage({
        destination: incomingDirectory,
        filename: (request, file, callback) => callback(null, request.id),
        // A record must not commit before its file is on the disk.
        flush: true,
      }),
      defParamCharset: 'utf8',
      limits: {
        fileSize: maxBytes,
        files: 1,
        fields: MAX_FORM_FIELD_COUNT,
        fieldSize: MAX_JSON_BYTES,
      },
    }).single('file'),
  );

  return async function readUpload(request, response) {
    await readMultipartBody(request, response).catch(async error => {
      // multer leaves the file behind when a write fails after the last byte has arrived.
      await rm(path.join(incomingDirectory, request.id), {force: true});
      throw translateUploadError(error, maxBytes);
    });
    if (!request.file) {
      throw new InvalidFieldError('file', 'file_required', 'the multipart field "file" is missing');
    }
    request.file.hash = await hashFile(request.file.path);
  };
}
