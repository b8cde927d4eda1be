import { createSocket, type RemoteInfo, type Socket } from 'node:dgram';
import { once } from 'node:events';
import type { DriverConnection } from '@homeward/contracts/doors';
import { DoorSimulator } from './door-simulator';
import { LOOPBACK_HOST } from './listen';

const PACKET_BYTES = 64;
const HEADER_BYTES = 8;
const SERIAL_NUMBER_OFFSET = 4;
/** The start byte and the function code. */
const COMMANDS = { getStatus: 0x1720, openDoor: 0x1740 };

/** Like the device, it ignores a wrong serial number or door. It shares no code with the driver. */
export class WeigengSimulator extends DoorSimulator<DriverConnection<'weigeng'>> {
  private socket: Socket | undefined;

  protected async openPort(port: number): Promise<number> {
    this.socket = createSocket('udp4', (packet, sender) => this.handlePacket(packet, sender));
    await once(this.socket.bind(port, LOOPBACK_HOST), 'listening');
    return this.socket.address().port;
  }

  protected async closePort(): Promise<void> {
    const { socket } = this;
    this.socket = undefined;
    if (socket) await once(socket.close(), 'close');
  }

  private handlePacket(packet: Buffer, sender: RemoteInfo): void {
    const { serialNumber, channel } = this.connection;
    if (packet.length !== PACKET_BYTES) return;
    if (packet.readUInt32LE(SERIAL_NUMBER_OFFSET) !== serialNumber) return;

    const command = packet.readUInt16BE();
    if (command === COMMANDS.getStatus) this.sendReply(packet, sender, 0);
    if (command === COMMANDS.openDoor && packet[HEADER_BYTES] === channel)
      this.handleOpenCommand((isAccepted) => this.sendReply(packet, sender, Number(isAccepted)));
  }

  private sendReply(request: Buffer, { port, address }: RemoteInfo, resultByte: number): void {
    const parts = [request.subarray(0, HEADER_BYTES), Buffer.of(resultByte)];
    this.socket?.send(Buffer.concat(parts, PACKET_BYTES), port, address);
  }
}
