import type { ErrorCode } from '@homeward/contracts/common';

/** An expected failure. The client receives `code` and `message`, so neither holds a secret. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Returns `record`, or throws `notFound` with the `key` that was looked up. */
export function requireFound<Found>(record: Found | undefined, key: object): Found {
  if (record !== undefined) return record;
  throw new ApiError('notFound', `No record matches ${JSON.stringify(key)}`);
}
