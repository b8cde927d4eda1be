import { createHash, randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer as readBuffer } from 'node:stream/consumers';
import type { DriverConnection } from '@homeward/contracts/doors';
import { HttpSimulator } from './http-simulator';

const REALM = 'Simulated device';
const LOCKOUT_FAILURE_COUNT = 5;

export interface SignedRequest {
  /** The method and the URL, such as `GET /ISAPI/System/deviceInfo`. */
  route: string;
  body: Buffer;
}

function hashFields(...fields: (string | undefined)[]): string {
  return createHash('md5').update(fields.join(':')).digest('hex');
}

function parseAuthorization(header: string): Partial<Record<string, string>> {
  const fields = [...header.matchAll(/(\w+)="?([^",]*)/g)];
  return Object.fromEntries(fields.map(([, name = '', value]) => [name, value]));
}

/** A device with HTTP digest authentication. Each nonce works once, and failures lock it out. */
export abstract class DigestSimulator<
  Connection extends DriverConnection<'hikvision' | 'dahua'>,
> extends HttpSimulator<Connection> {
  /** Consecutive signed requests that failed. */
  authenticationFailureCount = 0;

  private readonly unusedNonces = new Set<string>();

  protected abstract handleSignedRequest(request: SignedRequest, response: ServerResponse): void;

  protected handleRequest(request: IncomingMessage, response: ServerResponse): void {
    if (!this.authenticateRequest(request)) return this.sendChallenge(response);
    readBuffer(request)
      .then((body) =>
        this.handleSignedRequest({ route: `${request.method} ${request.url}`, body }, response),
      )
      .catch(() => response.writeHead(400).end());
  }

  private sendChallenge(response: ServerResponse): void {
    const nonce = randomUUID();
    this.unusedNonces.add(nonce);
    const challenge = `Digest qop="auth", realm="${REALM}", nonce="${nonce}", opaque="", stale="FALSE"`;
    response.writeHead(401, { 'WWW-Authenticate': challenge }).end();
  }

  private authenticateRequest({ method, url, headers }: IncomingMessage): boolean {
    if (!headers.authorization) return false;
    const { username, password } = this.connection.credentials;
    const { nonce = '', nc, cnonce, response } = parseAuthorization(headers.authorization);
    const [ha1, ha2] = [hashFields(username, REALM, password), hashFields(method, url)];

    const isAuthenticated =
      this.unusedNonces.delete(nonce) &&
      this.behavior !== 'unauthorized' &&
      this.authenticationFailureCount < LOCKOUT_FAILURE_COUNT &&
      response === hashFields(ha1, nonce, nc, cnonce, 'auth', ha2);
    this.authenticationFailureCount = isAuthenticated ? 0 : this.authenticationFailureCount + 1;
    return isAuthenticated;
  }
}
