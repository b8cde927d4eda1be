import type { ErrorCode } from '@homeward/contracts/common';

/** After `noResponse` the server may have processed the request. */
export type ClientErrorCode = ErrorCode | 'noResponse';

export class ApiError extends Error {
  readonly code: ClientErrorCode;

  constructor(code: ClientErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ClientErrorCode {
  return error instanceof ApiError ? error.code : 'internalError';
}
