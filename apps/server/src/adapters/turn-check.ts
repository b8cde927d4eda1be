import { createHash } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { type EventEmitter, once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import { createTurnCredentials } from '../crypto/turn-credentials';
import {
  decodeStunAttributes,
  encodeStunRequest,
  STUN_ATTRIBUTES,
  type StunAttribute,
} from './stun-messages';

const RESPONSE_TIMEOUT_MS = 3_000;
const DEFAULT_PORT = 3478;
const DEFAULT_TLS_PORT = 5349;
const ALLOCATE_METHOD = 0x003;
const REFRESH_METHOD = 0x004;
const UDP_RELAY: StunAttribute = [STUN_ATTRIBUTES.requestedTransport, Buffer.from([17, 0, 0, 0])];
const ZERO_LIFETIME: StunAttribute = [STUN_ATTRIBUTES.lifetime, Buffer.alloc(4)];

interface TurnConnection {
  sendRequest: (request: Buffer) => Promise<Map<number, Buffer>>;
  close: () => void;
}

async function readResponse(socket: EventEmitter, eventName: string): Promise<Map<number, Buffer>> {
  const signal = AbortSignal.timeout(RESPONSE_TIMEOUT_MS);
  try {
    const eventArguments: unknown[] = await once(socket, eventName, { signal });
    return decodeStunAttributes(eventArguments[0]);
  } catch (error) {
    throw signal.aborted ? new Error(`No response within ${RESPONSE_TIMEOUT_MS} ms`) : error;
  }
}

function openConnection(turnUrl: string): TurnConnection {
  const url = new URL(turnUrl.replace(':', '://'));
  const isTls = url.protocol === 'turns:';
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const port = Number(url.port) || (isTls ? DEFAULT_TLS_PORT : DEFAULT_PORT);

  if (isTls || url.searchParams.get('transport') === 'tcp') {
    const stream = isTls ? tls.connect({ host, port }) : net.connect({ host, port });
    return {
      sendRequest(request) {
        stream.write(request);
        return readResponse(stream, 'data');
      },
      close: () => stream.destroy(),
    };
  }

  const socket = createSocket(net.isIPv6(host) ? 'udp6' : 'udp4');
  return {
    sendRequest(request) {
      socket.send(request, port, host);
      return readResponse(socket, 'message');
    },
    close: () => socket.close(),
  };
}

async function allocateRelay({ sendRequest }: TurnConnection, secret: string): Promise<void> {
  const challenge = await sendRequest(encodeStunRequest(ALLOCATE_METHOD, [UDP_RELAY]));
  const realm = challenge.get(STUN_ATTRIBUTES.realm);
  const nonce = challenge.get(STUN_ATTRIBUTES.nonce);
  if (!realm || !nonce) throw new Error('The server asks for no credentials. Set use-auth-secret.');

  const { username, credential } = createTurnCredentials(secret, 'check', new Date());
  const key = createHash('md5').update(`${username}:${realm.toString()}:${credential}`).digest();
  const credentials: StunAttribute[] = [
    [STUN_ATTRIBUTES.username, Buffer.from(username)],
    [STUN_ATTRIBUTES.realm, realm],
    [STUN_ATTRIBUTES.nonce, nonce],
  ];

  const response = await sendRequest(
    encodeStunRequest(ALLOCATE_METHOD, [UDP_RELAY, ...credentials], key),
  );
  const error = response.get(STUN_ATTRIBUTES.errorCode);
  if (error) {
    const code = error.readUInt8(2) * 100 + error.readUInt8(3);
    throw new Error(
      code === 401 ? 'The server rejected the secret' : `The allocation failed with code ${code}`,
    );
  }
  await sendRequest(encodeStunRequest(REFRESH_METHOD, [ZERO_LIFETIME, ...credentials], key));
}

/** Allocates and releases a relay, with the kind of credentials that a call uses. */
export async function checkTurnServer(turnUrl: string, secret: string): Promise<void> {
  const connection = openConnection(turnUrl);
  await allocateRelay(connection, secret).finally(connection.close);
}
