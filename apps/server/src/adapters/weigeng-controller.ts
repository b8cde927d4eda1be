import { createSocket } from 'node:dgram';
import { on, once } from 'node:events';
import type { DriverConnection } from '@homeward/contracts/doors';
import type { DoorController } from '../ports/door-controller';
import { decodeReply, encodeRequest, FUNCTION_CODES, type WeigengRequest } from './weigeng-packets';

const SUCCESS_BYTE = 1;

type WeigengConnection = DriverConnection<'weigeng'>;

/**
 * Sends one datagram and resolves with the reply's payload. The protocol has no authentication, so
 * the socket is connected: it receives only from the controller's address and port.
 */
async function exchangePackets(
  { host, port, serialNumber }: WeigengConnection,
  command: Omit<WeigengRequest, 'serialNumber'>,
  deadline: AbortSignal,
): Promise<Buffer | 'unreachable' | 'timeout'> {
  const request = { ...command, serialNumber };
  const socket = createSocket('udp4');
  let isSent = false;
  try {
    deadline.throwIfAborted();
    socket.connect(port, host);
    await once(socket, 'connect');
    const messages = on(socket, 'message', { signal: deadline });
    socket.send(encodeRequest(request));
    isSent = true;

    for await (const [packet] of messages) {
      const payload = Buffer.isBuffer(packet) && decodeReply(packet, request);
      if (payload) return payload;
    }
    return 'timeout';
  } catch {
    // An error before the deadline is the network's report that the datagram was not delivered.
    return isSent && deadline.aborted ? 'timeout' : 'unreachable';
  } finally {
    socket.close();
  }
}

export const weigengController: DoorController<WeigengConnection> = {
  async openDoor(connection, deadline) {
    const command = { functionCode: FUNCTION_CODES.openDoor, payload: [connection.channel] };
    const reply = await exchangePackets(connection, command, deadline);
    if (typeof reply === 'string') return reply;
    return reply[0] === SUCCESS_BYTE ? 'accepted' : 'rejected';
  },

  async checkHealth(connection, deadline) {
    const command = { functionCode: FUNCTION_CODES.getStatus, payload: [] };
    const reply = await exchangePackets(connection, command, deadline);
    return typeof reply === 'string' ? reply : 'accepted';
  },
};
