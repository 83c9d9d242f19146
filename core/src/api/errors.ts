import type { ErrorBody, ErrorCode } from './generated';

export type AppErrorCode =
  ErrorCode | 'network_error' | 'timeout' | 'storage_failed' | 'unknown_error';

/** A failure as plain data, so that Redux can store it. The interface localizes `code`. */
export interface AppError {
  code: AppErrorCode;
  params: ErrorBody['params'];
}

export class RequestError extends Error implements AppError {
  readonly code: AppErrorCode;
  readonly params: AppError['params'];

  constructor(code: AppErrorCode, params: AppError['params'] = {}) {
    super(`Request failed with code ${code}`);
    this.code = code;
    this.params = params;
  }
}

export function isAppError(value: unknown): value is AppError {
  return typeof value === 'object' && value !== null && 'code' in value && 'params' in value;
}

export function toAppError(value: unknown): AppError {
  return isAppError(value)
    ? { code: value.code, params: value.params }
    : { code: 'unknown_error', params: {} };
}

const TRANSIENT_CODES: AppErrorCode[] = [
  'network_error',
  'timeout',
  'internal_error',
  'service_unavailable',
  'unknown_error',
];

/** Whether the same request can succeed later without any change by the user. */
export function isTransientError(error: AppError): boolean {
  return TRANSIENT_CODES.includes(error.code);
}
