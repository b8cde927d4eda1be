import { ERROR_STATUS_CODES, type ErrorCode } from '@homeward/contracts/common';

interface RecordedRequest {
  /** The method and the path below /api/v1, such as `POST /doors/1/open`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
}

/** Never answers. The request ends when the app aborts it. */
export const NO_RESPONSE = () => new Promise(() => undefined);

export function buildPage(items: object[] = []) {
  return { items, nextCursor: null };
}

export function buildErrorResponse(code: ErrorCode) {
  return () => Response.json({ code, message: code }, { status: ERROR_STATUS_CODES[code] });
}

function matchesPattern(route: string, pattern: string) {
  return new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`).test(route);
}

function rejectOnAbort(signal: AbortSignal) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

/** Answers the app's HTTP requests. A route without a stub fails as an unreachable server does. */
export class StubApi {
  isReachable = true;
  private readonly stubs: { pattern: string; response: unknown }[] = [];
  private readonly requests: RecordedRequest[] = [];

  /**
   * `pattern` has the form `GET /bindings/:id/doors`. `response` is a JSON body, undefined for 204,
   * or a function of the request that returns either or a `Response`. The latest stub wins.
   */
  stubRoute(pattern: string, response?: unknown) {
    this.stubs.unshift({ pattern, response });
  }

  getRequests(pattern = '.*') {
    return this.requests.filter(({ route }) => matchesPattern(route, pattern));
  }

  async handleRequest(request: Request, signal: AbortSignal) {
    if (!this.isReachable) throw new Error('Network request failed');
    const url = new URL(request.url);
    const recordedRequest = {
      route: `${request.method} ${url.pathname.replace('/api/v1', '')}`,
      query: Object.fromEntries(url.searchParams),
      body:
        request.headers.get('content-type') === 'application/json'
          ? await request.json()
          : undefined,
    };
    this.requests.push(recordedRequest);

    const stub = this.stubs.find(({ pattern }) => matchesPattern(recordedRequest.route, pattern));
    if (!stub) throw new Error(`No stub matches ${recordedRequest.route}`);
    const pendingBody =
      typeof stub.response === 'function' ? stub.response(recordedRequest) : stub.response;
    const body = await Promise.race([pendingBody, rejectOnAbort(signal)]);
    if (body instanceof Response) return body;
    return body === undefined ? new Response(null, { status: 204 }) : Response.json(body);
  }
}
