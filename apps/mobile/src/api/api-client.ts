import { errorResponseSchema, isErrorCode, parseJson } from '@homeward/contracts/common';
import createClient, { type Client } from 'openapi-fetch';
import type { OpenapiQueryClient } from 'openapi-react-query';
import type { FileUpload, Network } from '../ports/network';
import { ApiError } from './api-error';
import type { paths } from './schema.generated';
import { runWithTimeout } from './timeout';

/** Every failed request rejects with an `ApiError`. */
export type ApiClient = Client<paths>;
export type ApiQueries = OpenapiQueryClient<paths>;

type RequestSender = (request: Request) => Promise<Response>;

interface ApiClientOptions {
  apiUrl: string;
  timeoutMs: number;
  fetch: Network['fetch'];
  getSessionToken: () => string | null;
  onUnauthenticated: () => void;
}

export function getAuthorizationHeader(sessionToken: string | null): string {
  return `Bearer ${sessionToken ?? ''}`.trim();
}

async function readApiError(response: Response): Promise<ApiError> {
  const body = parseJson(errorResponseSchema, await response.text());
  const code = body && isErrorCode(body.code) ? body.code : 'internalError';
  return new ApiError(code, body?.message ?? `Response has status ${response.status}`);
}

function createRequestSender(options: ApiClientOptions): RequestSender {
  return async (request) => {
    const sessionToken = options.getSessionToken();
    request.headers.set('authorization', getAuthorizationHeader(sessionToken));

    const response = await runWithTimeout(
      options.timeoutMs,
      (signal) => options.fetch(request, { signal }),
      request.signal,
    ).catch((error: unknown) => {
      throw new ApiError('noResponse', String(error));
    });
    if (response.ok) return response;

    // A late response to an earlier session must not end the current one.
    const isCurrentSession = sessionToken !== null && sessionToken === options.getSessionToken();
    if (response.status === 401 && isCurrentSession) options.onUnauthenticated();
    throw await readApiError(response);
  };
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  return createClient<paths>({ baseUrl: options.apiUrl, fetch: createRequestSender(options) });
}

/** Options for one `api.POST` call, whose `fetch` supplies a file as the body. */
export interface UploadOptions extends Record<string, unknown> {
  body: undefined;
  fetch: RequestSender;
}

export function createUploadOptions(
  options: ApiClientOptions,
  { uploadFile }: Network,
  upload: FileUpload,
): UploadOptions {
  return {
    body: undefined,
    fetch: createRequestSender({
      ...options,
      fetch: (request, { signal }) => uploadFile(request, { ...upload, signal }),
    }),
  };
}

/** Returns the response body of a request that has one. */
export async function getData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request;
  if (data === undefined) throw new ApiError('internalError', 'Response has no body');
  return data;
}
