const FILE_SCHEME = 'file://';

// Allows letters of any script, and nothing that a native library reads as path or URI syntax.
const UNSAFE_CHARACTER_PATTERN = /[^\w .()\u00a0-\ud7ff-]/g;
const EXTENSION_PATTERN = /\.\w{1,10}$/;
// A file name holds 255 bytes, and an allowed character takes at most 3.
const MAX_STEM_LENGTH = 80;

/** Converts any text to one path segment, keeping the extension by which viewers detect the type. */
export function toSafeFileName(fileName) {
  const safeName = fileName.replace(UNSAFE_CHARACTER_PATTERN, '_');
  const extension = safeName.match(EXTENSION_PATTERN)?.[0] ?? '';
  const stem = safeName.replace(EXTENSION_PATTERN, '').replace(/^[. ]+/, '');
  return `${stem.slice(0, MAX_STEM_LENGTH) || 'file'}${extension}`;
}

export function toFileUri(path) {
  return `${FILE_SCHEME}${encodeURI(path)}`;
}

export function toFilePath(fileUri) {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}
