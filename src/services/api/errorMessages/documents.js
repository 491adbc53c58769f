export const DOCUMENT_MESSAGES = {
  file_too_large: 'This file is too large. Choose a smaller one.',
  unsupported_file_type:
    "This isn't a PDF or a supported image. Choose a PDF, JPEG, PNG, WebP, GIF or HEIC file.",
};
