import type { Schemas } from './types';

/** The server's codes, and `network_error` for a request that got no answer. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'network_error';

type ApiErrorBody = Omit<Schemas['ApiError'], 'code'> & { code: ApiErrorCode };

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly attemptsLeft: number | undefined;
  readonly retryAfterSec: number | undefined;

  constructor(body: ApiErrorBody) {
    super(body.detail);
    this.code = body.code;
    this.attemptsLeft = body.attemptsLeft;
    this.retryAfterSec = body.retryAfterSec;
  }
}

export function createNetworkError(detail: string): ApiError {
  return new ApiError({ code: 'network_error', detail });
}

export function isApiErrorBody(body: unknown): body is Schemas['ApiError'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request may succeed at once on another attempt. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'internal_error');
}

export function isSessionError(error: unknown): boolean {
  return hasErrorCode(error, 'not_authenticated', 'session_replaced');
}
