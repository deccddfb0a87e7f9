import type { AppErrorCode, Schemas } from './types';

const PAYLOAD_TOO_LARGE_STATUS = 413;

export class ApiError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

export const getErrorCode = (error: unknown): AppErrorCode =>
  error instanceof ApiError ? error.code : 'internal_error';

const parseErrorBody = (body: string): Schemas['Error'] | null => {
  try {
    const error = JSON.parse(body);
    return typeof error?.code === 'string' ? error : null;
  } catch {
    return null;
  }
};

/** A response without a text `code` comes from a proxy or a captive portal, not from the API. */
export const createResponseError = (status: number, body: string): ApiError => {
  const error = parseErrorBody(body);
  const proxyCode =
    status === PAYLOAD_TOO_LARGE_STATUS ? 'request_too_large' : 'service_unavailable';
  const message = `request failed: status=${status} message=${error?.message ?? ''}`;
  return new ApiError(error?.code ?? proxyCode, message);
};

/**
 * `transient`: send the request again later. `serverError`: likewise, a limited number of times.
 * `deleted`: the target no longer exists. `refused`: the same request would be refused again.
 */
export type FailureKind = 'transient' | 'serverError' | 'deleted' | 'refused';

export const classifyFailure = (error: unknown): FailureKind => {
  switch (getErrorCode(error)) {
    case 'network_unavailable':
    case 'timeout':
    case 'service_unavailable':
    case 'rate_limited':
      return 'transient';
    case 'unauthorized':
    case 'account_deleted':
      // The session ends, and the request is kept for the same user's next one.
      return 'transient';
    case 'internal_error':
      return 'serverError';
    case 'record_deleted':
    case 'not_found':
      return 'deleted';
    default:
      return 'refused';
  }
};

/** After this many `serverError` failures, a queued request waits for the learner's Retry. */
export const MAX_SERVER_ERROR_COUNT = 5;
