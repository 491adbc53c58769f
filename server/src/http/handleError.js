import {STATUS_CODES} from 'node:http';
import {ApiError} from '../errors.js';

const REQUEST_ERROR_CODES = {413: 'request_too_large', 415: 'unsupported_media_type'};
const DISK_FULL_ERROR_CODES = ['ENOSPC', 'EDQUOT'];

function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (DISK_FULL_ERROR_CODES.includes(error.code)) {
    return new ApiError(507, 'storage_full', 'the server has no disk space for the file');
  }
  // Express and its body parser report an unreadable request with a 4xx status.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(
      error.status,
      REQUEST_ERROR_CODES[error.status] ?? 'unreadable_request',
      error.message,
    );
  }
  return new ApiError(500, 'internal_error', 'the server failed to handle the request');
}

/** Answers every error as RFC 9457 problem details. */
export function createErrorHandler(logger) {
  // eslint-disable-next-line no-unused-vars -- Express recognises an error handler by its four parameters.
  return function handleError(error, request, response, next) {
    const {status, code, message, extensions} = toApiError(error);
    if (status >= 500) {
      // Only the stack: a database error's other properties can hold row values.
      logger.error({requestId: request.id, stack: (error.cause ?? error).stack}, 'request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (extensions.retryAfterSeconds) {
      response.set('Retry-After', extensions.retryAfterSeconds);
    }
    response
      .status(status)
      .type('application/problem+json')
      .json({
        type: 'about:blank',
        title: STATUS_CODES[status],
        status,
        code,
        detail: message,
        ...extensions,
      });
  };
}
