import { isAxiosError, isCancel } from 'axios';

import type { Schemas } from './schemas';

export class ApiError extends Error {
  constructor(
    /** The server's code, or `network_unreachable`, `timeout`, `cancelled` or `unexpected_error`. */
    readonly code: string,
    /** Null when no response arrived. */
    readonly status: number | null = null,
    readonly retryAfterMs: number | null = null
  ) {
    super(`Request failed with code=${code} status=${status ?? 'none'}`);
    this.name = 'ApiError';
  }

  /**
   * Whether the same request can succeed later. A 401 can, after the agent signs in again.
   * So can a 4xx without a code, which comes from a proxy and not from the API.
   */
  get isTransient(): boolean {
    return (
      this.status === null ||
      this.status >= 500 ||
      [401, 408, 429].includes(this.status) ||
      this.code === 'unexpected_error'
    );
  }
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isCancel(error)) {
    return new ApiError('cancelled');
  }
  if (!isAxiosError<Partial<Schemas['ErrorResponse']> | undefined>(error)) {
    return new ApiError('unexpected_error');
  }
  if (!error.response) {
    return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network_unreachable');
  }
  const { data, status, headers } = error.response;
  const retryAfterMs = Number(headers['retry-after']) * 1000 || null;
  return new ApiError(data?.code ?? 'unexpected_error', status, retryAfterMs);
}

/** Reads the code of an `ApiError` or of its serialized copy in Redux. */
export function getErrorCode(error: unknown): string {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : 'unexpected_error';
}
