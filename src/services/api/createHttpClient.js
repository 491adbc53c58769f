import axios from 'axios';
import {RequestError} from './RequestError';

const DEFAULT_TIMEOUT_MS = 15_000;

function toRequestError({response, code, message}) {
  if (!response) {
    const isTimeout = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
    return new RequestError({code: isTimeout ? 'timeout' : 'network_error', detail: message});
  }
  // A proxy's error page is not problem details.
  const problem = response.data?.code
    ? response.data
    : {code: 'unexpected_response', detail: message};
  const retryAfterMs = (Number(response.headers['retry-after']) || 0) * 1000;
  return new RequestError({...problem, status: response.status}, retryAfterMs);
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

/** `onNetworkError` is called when a request finds no server. */
export function createHttpClient({apiUrl, onNetworkError}) {
  const client = axios.create({
    baseURL: apiUrl,
    responseType: 'json',
    // A captive portal answers 200 with a web page, which must not count as a delivered write.
    transitional: {silentJSONParsing: false},
  });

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
      const response = await client.request({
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
      });
      return response.data;
    } catch (axiosError) {
      const error = toRequestError(axiosError);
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
