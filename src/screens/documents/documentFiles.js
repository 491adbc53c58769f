import {describeError} from '../../services/api/describeError';
import {joinDetails} from '../../utils/text';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 ** 2;
export const MAX_FILE_MEGABYTES = 20;

const FILE_TYPES = {
  'application/pdf': {label: 'PDF', extensions: ['.pdf']},
  'image/jpeg': {label: 'JPEG', extensions: ['.jpg', '.jpeg']},
  'image/png': {label: 'PNG', extensions: ['.png']},
  'image/webp': {label: 'WebP', extensions: ['.webp']},
  'image/gif': {label: 'GIF', extensions: ['.gif']},
  'image/heic': {label: 'HEIC', extensions: ['.heic']},
  'image/heif': {label: 'HEIC', extensions: ['.heif', '.heic']},
};

// The picker could not tell the type, so the server decides by the content.
const UNKNOWN_MIME_TYPES = ['', 'application/octet-stream'];

/** Rounds up, so that a file just over the limit does not read as the limit. */
export function formatFileSize(sizeBytes) {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`
    : `${Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10} MB`;
}

/** Returns "PDF · 1.2 MB", without the part that is unknown. */
export function describeFile(mimeType, sizeBytes) {
  return joinDetails(FILE_TYPES[mimeType]?.label, sizeBytes && formatFileSize(sizeBytes));
}

/** Returns why a picked file cannot be uploaded, in the user's words, or undefined. */
export function findFileProblem({size, mimeType}) {
  if (!FILE_TYPES[mimeType] && !UNKNOWN_MIME_TYPES.includes(mimeType)) {
    return describeError({code: 'unsupported_file_type'});
  }
  if (size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    return `This file is ${formatFileSize(size)}. Choose one of ${MAX_FILE_MEGABYTES} MB or less.`;
  }
  return size === 0 ? 'This file is empty. Choose another.' : undefined;
}

export function findFileNameProblem(fileName) {
  return /[/\\]|^\s*\.+\s*$/.test(fileName)
    ? "A name can't contain a slash, or be only dots."
    : undefined;
}

/** Other apps tell a file's type by its extension, which a renamed document may have lost. */
export function getDownloadName({fileName, contentType}) {
  const extensions = FILE_TYPES[contentType]?.extensions ?? [''];
  const hasExtension = extensions.some(extension => fileName.toLowerCase().endsWith(extension));
  return hasExtension ? fileName : `${fileName}${extensions[0]}`;
}
