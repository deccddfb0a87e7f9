import createClient, { type Client } from 'openapi-fetch';
import { ApiError, createResponseError } from './ApiError';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 30_000;

export type ApiClient = Client<paths>;

/** How to reach the API as one user, or as nobody. */
export interface ApiConnection {
  apiUrl: string;
  headers: Record<string, string>;
  /** Receives every error response, so that a 401 on any call ends the session. */
  onResponseError?: (error: ApiError) => void;
}

export const throwResponseError = (
  connection: ApiConnection,
  status: number,
  body: string,
): never => {
  const error = createResponseError(status, body);
  connection.onResponseError?.(error);
  throw error;
};

/** Android's `fetch` has no timeout, and Hermes has no `AbortSignal.timeout`. */
const fetchWithTimeout = async (request: Request): Promise<Response> => {
  if (request.signal?.aborted) {
    throw new ApiError('timeout', `${request.method} ${request.url}: aborted before it was sent`);
  }
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  request.signal?.addEventListener('abort', abortRequest);
  try {
    return await fetch(request, { signal: controller.signal });
  } catch (error) {
    const code = controller.signal.aborted ? 'timeout' : 'network_unavailable';
    throw new ApiError(code, `${request.method} ${request.url}: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
};

/** Resolves to a successful response, and rejects with an `ApiError` otherwise. */
export const sendRequest = async (connection: ApiConnection, request: Request) => {
  const response = await fetchWithTimeout(request);
  if (!response.ok) {
    throwResponseError(connection, response.status, await response.text());
  }
  return response;
};

export const createApiClient = (connection: ApiConnection): ApiClient =>
  createClient<paths>({
    baseUrl: connection.apiUrl,
    headers: connection.headers,
    fetch: request => sendRequest(connection, request),
  });

/** Returns the body of a call made with an `ApiClient`. */
export const readData = async <Data>(call: Promise<{ data?: Data }>): Promise<Data> => {
  const { data } = await call;
  if (data === undefined) {
    throw new ApiError('service_unavailable', 'read response: the body is empty');
  }
  return data;
};
