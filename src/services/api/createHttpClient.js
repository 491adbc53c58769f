import axios from 'axios';
import {RequestError} from './RequestError';

const DEFAULT_TIMEOUT_MS = 15_000;
/** Exceeds the 10 minutes that the server allows for deleting a tenant or an account. */
export const DELETION_TIMEOUT_MS = 11 * 60 * 1000;

function throwTransportError({code, message}) {
  const isTimeout = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
  throw new RequestError({code: isTimeout ? 'timeout' : 'network_error', detail: message});
}

/**
 * Returns the body of the API's successful response, or throws its problem. A response from a captive
 * portal or a proxy gets no `status`, so that it counts as neither a delivery nor a refusal.
 */
function readResponseBody({status, headers, data}) {
  // axios leaves a body that is not valid JSON as a string.
  const mediaType = typeof data === 'object' ? headers['content-type']?.split(';')[0] : undefined;
  if (status === 204 || (status < 300 && mediaType === 'application/json')) {
    return data;
  }
  const retryAfterMs = (Number(headers['retry-after']) || 0) * 1000;
  if (mediaType === 'application/problem+json' && data?.code) {
    throw new RequestError({...data, status}, retryAfterMs);
  }
  const detail = `the response with status ${status} is not from the API`;
  // A proxy's size limit refuses every repeat of the request too.
  throw status === 413
    ? new RequestError({status, code: 'request_too_large', detail})
    : new RequestError({code: 'unexpected_response', detail}, retryAfterMs);
}

/**
 * @typedef {object} ApiRequest
 * @property {string} path
 * @property {string} [method]
 * @property {object} [query]
 * @property {object} [body]
 * @property {string} [accessToken]
 * @property {string} [tenantId]
 * @property {string} [idempotencyKey]
 * @property {number} [timeoutMs]
 * @property {(fraction: number) => void} [onUploadProgress]
 */

export function buildHeaders({accessToken, tenantId, idempotencyKey}) {
  return {
    ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
    ...(tenantId && {'X-Tenant-Id': tenantId}),
    ...(idempotencyKey && {'Idempotency-Key': idempotencyKey}),
  };
}

/** `onNetworkError` is called when a request does not reach the API. */
export function createHttpClient({apiUrl, onNetworkError}) {
  const client = axios.create({baseURL: apiUrl, validateStatus: null});

  /** @param {ApiRequest} request */
  async function sendRequest(request) {
    const {
      method = 'get',
      path,
      query,
      body,
      timeoutMs = DEFAULT_TIMEOUT_MS,
      onUploadProgress,
    } = request;
    try {
      const response = await client
        .request({
          method,
          url: path,
          params: query,
          data: body,
          headers: {
            ...buildHeaders(request),
            ...(body instanceof FormData && {'Content-Type': 'multipart/form-data'}),
          },
          timeout: timeoutMs,
          onUploadProgress: onUploadProgress && (event => onUploadProgress(event.progress ?? 0)),
        })
        .catch(throwTransportError);
      return readResponseBody(response);
    } catch (error) {
      if (error.status === undefined) {
        onNetworkError();
      }
      throw error;
    }
  }

  function buildUrl({path, query}) {
    return client.getUri({url: path, params: query});
  }

  return {sendRequest, buildUrl};
}
