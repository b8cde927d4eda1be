import { type IncomingMessage, request as sendHttpRequest } from 'node:http';
import { DigestClient } from 'digest-fetch';

interface DeviceCredentials {
  username: string;
  password: string;
}

interface DeviceRequest {
  host: string;
  port: number;
  path: string;
  credentials: DeviceCredentials | undefined;
  deadline: AbortSignal;
}

/** `unreachable`: the request was not sent. `timeout`: it may have been, and no response came. */
type DeviceResponse = IncomingMessage | 'unreachable' | 'timeout';

/**
 * Uses a new TCP connection. On a reused one, a failure would not show whether the device received
 * the request. Redirects are not followed.
 */
function sendOnce(
  request: DeviceRequest,
  headers: Record<string, string>,
): Promise<DeviceResponse> {
  const { host, port, path, deadline } = request;
  return new Promise((resolve) => {
    let hasConnected = false;
    sendHttpRequest({ host, port, path, headers, agent: false, signal: deadline })
      .on('socket', (socket) => socket.once('connect', () => (hasConnected = true)))
      .on('response', (response) => resolve(response.resume()))
      .on('error', () => resolve(hasConnected ? 'timeout' : 'unreachable'))
      .end();
  });
}

function createAuthorizationHeaders(
  request: DeviceRequest,
  { username, password }: DeviceCredentials,
  challenge: string,
): Record<string, string> {
  if (/^basic/i.test(challenge)) {
    return { Authorization: `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}` };
  }
  // One client per request, so concurrent requests never share a nonce.
  const algorithm: unknown = DigestClient.parse(challenge, 'algorithm');
  const digestClient = new DigestClient(username, password, { algorithm });
  const headers: Record<string, string> = {};
  digestClient.parseAuth(challenge);
  digestClient.addAuth(`http://${request.host}${request.path}`, { headers });
  return headers;
}

/** Sends a GET request, and answers a Basic or Digest challenge once. */
export async function sendDeviceRequest(request: DeviceRequest): Promise<DeviceResponse> {
  const response = await sendOnce(request, {});
  if (typeof response === 'string' || response.statusCode !== 401) return response;

  const challenge = response.headersDistinct['www-authenticate']?.[0];
  if (!challenge || !request.credentials) return response;
  return sendOnce(request, createAuthorizationHeaders(request, request.credentials, challenge));
}
