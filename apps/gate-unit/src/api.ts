import { DOOR_OPEN_TIMEOUT_MS } from '@homeward/contracts/access';
import { errorResponseSchema } from '@homeward/contracts/common';
import type { z } from 'zod';
import type { GateDependencies } from './dependencies';

export const KEY_STORAGE_NAME = 'gateUnitKey';

class ApiError extends Error {
  readonly code: string;

  constructor({ code, message }: z.infer<typeof errorResponseSchema>) {
    super(message);
    this.code = code;
  }
}

/** Returns undefined when the server did not answer. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

/** Calls a route below /api/v1/gate-unit: a POST with `body`, and a GET without. */
export async function sendRequest<Output>(
  { apiUrl, storage }: GateDependencies,
  path: string,
  responseSchema: z.ZodType<Output>,
  body?: object,
): Promise<Output> {
  const isJson = !(body instanceof FormData);
  const response = await fetch(`${apiUrl}/api/v1/gate-unit${path}`, {
    method: body ? 'POST' : 'GET',
    headers: {
      authorization: `Bearer ${storage.getItem(KEY_STORAGE_NAME) ?? ''}`,
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
    signal: AbortSignal.timeout(DOOR_OPEN_TIMEOUT_MS),
  });
  const json: unknown = response.status === 204 ? undefined : await response.json();
  if (!response.ok) throw new ApiError(errorResponseSchema.parse(json));
  return responseSchema.parse(json);
}
