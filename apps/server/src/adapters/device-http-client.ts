import { type IncomingMessage, request as sendHttpRequest } from 'node:http';
import type { DeviceCredentials, DeviceFailure } from '@homeward/contracts/doors';
import { DigestClient } from 'digest-fetch';
import { DeviceError } from '../ports/device-error';
import type { DoorCommandResult } from '../ports/door-controller';

const MAX_REPLY_LENGTH = 256 * 1024;

const FAILURES_BY_STATUS_CODE: Partial<Record<number, DeviceFailure>> = {
  401: 'authenticationFailed',
  404: 'unsupported',
  501: 'unsupported',
};

export interface RequestBody {
  contentType: string;
  content: string | Buffer;
}

export interface DeviceRequest {
  host: string;
  port: number;
  credentials?: DeviceCredentials;
  /** GET by default. */
  method?: 'POST' | 'PUT';
  path: string;
  body?: RequestBody;
  deadline: AbortSignal;
}

/** Rejects with `unreachable` if the request was not sent, and `timeout` if it may have been. */
function sendOnce(request: DeviceRequest, authorization?: string): Promise<IncomingMessage> {
  const { host, port, method, path, body, deadline } = request;
  // Some firmware compares header names case-sensitively.
  const headers = {
    ...(authorization && { Authorization: authorization }),
    ...(body && { 'Content-Type': body.contentType }),
  };
  return new Promise((resolve, reject) => {
    let hasConnected = false;
    // On a reused connection, a failure would not show whether the device received the request.
    sendHttpRequest({ host, port, method, path, headers, agent: false, signal: deadline })
      .on('socket', (socket) => socket.once('connect', () => (hasConnected = true)))
      .on('response', resolve)
      .on('error', ({ message }) =>
        reject(new DeviceError(hasConnected ? 'timeout' : 'unreachable', message)),
      )
      .end(body?.content);
  });
}

function createAuthorization(
  { host, method, path }: DeviceRequest,
  { username, password }: DeviceCredentials,
  challenge: string,
): string | undefined {
  if (/^basic/i.test(challenge))
    return `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;

  // One client per request, so concurrent requests never share a nonce.
  const algorithm: unknown = DigestClient.parse(challenge, 'algorithm');
  const digestClient = new DigestClient(username, password, { algorithm });
  const headers: Record<string, string> = {};
  digestClient.parseAuth(challenge);
  digestClient.addAuth(`http://${host}${path}`, { method, headers });
  return headers.Authorization;
}

/** Answers a Basic or Digest challenge once, and follows no redirect. The body is left unread. */
export async function sendDeviceRequest(request: DeviceRequest): Promise<IncomingMessage> {
  const response = await sendOnce(request);
  const challenge = response.headersDistinct['www-authenticate']?.[0];
  if (response.statusCode !== 401 || !challenge || !request.credentials) return response;

  response.resume();
  return sendOnce(request, createAuthorization(request, request.credentials, challenge));
}

async function readText(response: IncomingMessage): Promise<string> {
  let text = '';
  for await (const chunk of response.setEncoding('utf8')) {
    text += String(chunk);
    if (text.length > MAX_REPLY_LENGTH)
      throw new Error(`Reply must have at most ${MAX_REPLY_LENGTH} characters`);
  }
  return text;
}

/** For protocols that report their result in the body. */
export async function fetchDeviceReply(
  request: DeviceRequest,
): Promise<{ statusCode: number; text: string }> {
  const response = await sendDeviceRequest(request);
  const { statusCode = 0 } = response;
  const failure = FAILURES_BY_STATUS_CODE[statusCode];
  if (failure) {
    response.resume();
    throw new DeviceError(failure, `${request.path} returned HTTP status ${statusCode}`);
  }
  const text = await readText(response).catch((error: unknown) => {
    throw new DeviceError('timeout', `Reply to ${request.path} is incomplete: ${String(error)}`);
  });
  return { statusCode, text };
}

/** `command` resolves when the device accepts it, and otherwise rejects with a `DeviceError`. */
export async function getCommandResult(command: Promise<unknown>): Promise<DoorCommandResult> {
  try {
    await command;
    return 'accepted';
  } catch (error) {
    if (error instanceof DeviceError) return error.failure;
    throw error;
  }
}
