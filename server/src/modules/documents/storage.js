import {mkdir, open, rename, rm} from 'node:fs/promises';
import path from 'node:path';
import {fileTypeFromFile} from 'file-type';
import {ApiError, NotFoundError} from '../../errors.js';

export const MAX_DOCUMENT_BYTES = 20 * 1024 ** 2;

// A HEIC photo is detected as image/heif when its major brand is the generic "mif1".
export const DOCUMENT_CONTENT_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/gif',
  'image/heic',
  'image/heif',
];

/** Returns the media type of the file's content, whatever its name and declared type say. */
export async function detectContentType(filePath) {
  const contentType = (await fileTypeFromFile(filePath))?.mime;
  if (!DOCUMENT_CONTENT_TYPES.includes(contentType)) {
    throw new ApiError(
      415,
      'unsupported_file_type',
      `file has content type "${contentType ?? 'unknown'}"; expected ${DOCUMENT_CONTENT_TYPES.join(', ')}`,
    );
  }
  return contentType;
}

export function getFilePath(settings, document) {
  return path.join(settings.DOCUMENT_DIRECTORY, document.storagePath);
}

/** The file is in place before the commit, so a crash can leave an unused file but no row without one. */
export async function storeFile(transaction, uploadPath, filePath) {
  await mkdir(path.dirname(filePath), {recursive: true});
  await rename(uploadPath, filePath);
  transaction.afterRollback(() => rm(filePath, {force: true}));
}

export function deleteFileAfterCommit(transaction, filePath) {
  transaction.afterCommit(() => rm(filePath, {force: true}));
}

/** Opens the file first, so that a missing one is answered before any header is sent. */
export async function openFileStream(settings, document) {
  const file = await open(getFilePath(settings, document)).catch(error => {
    throw error.code === 'ENOENT'
      ? new NotFoundError(`document ${document.id} has no file at its storagePath`)
      : error;
  });
  return file.createReadStream();
}
