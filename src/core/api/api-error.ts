import type { components } from './schema';

type ErrorBody = components['schemas']['Error'];

/** A code from the server, or a failure that left no error body to read. */
type ApiErrorCode = ErrorBody['code'] | 'server_error' | 'timeout' | 'unreachable';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** The HTTP status, if a response arrived. */
  readonly status?: number;
  /** How long to wait after `rate_limited`. */
  readonly retryAfterSec?: number;

  constructor(code: ApiErrorCode, response?: Response) {
    super(`API request failed with code "${code}"`);
    this.code = code;
    this.status = response?.status;
    this.retryAfterSec = Number(response?.headers.get('Retry-After')) || undefined;
  }
}
