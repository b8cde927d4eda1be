const PACKET_BYTES = 64;
const START_BYTE = 0x17;
/** Some firmware starts its status packets with this byte. */
const ALTERNATIVE_START_BYTE = 0x19;
const OFFSETS = { start: 0, functionCode: 1, serialNumber: 4, payload: 8 };

export const FUNCTION_CODES = { getStatus: 0x20, openDoor: 0x40 };

export interface WeigengRequest {
  functionCode: number;
  serialNumber: number;
  payload: number[];
}

export function encodeRequest({ functionCode, serialNumber, payload }: WeigengRequest): Buffer {
  const packet = Buffer.alloc(PACKET_BYTES);
  packet.writeUInt8(START_BYTE, OFFSETS.start);
  packet.writeUInt8(functionCode, OFFSETS.functionCode);
  packet.writeUInt32LE(serialNumber, OFFSETS.serialNumber);
  packet.set(payload, OFFSETS.payload);
  return packet;
}

/** Returns the payload, or undefined when `packet` does not answer `request`. */
export function decodeReply(packet: Buffer, request: WeigengRequest): Buffer | undefined {
  const isReply =
    packet.length === PACKET_BYTES &&
    [START_BYTE, ALTERNATIVE_START_BYTE].includes(packet.readUInt8(OFFSETS.start)) &&
    packet.readUInt8(OFFSETS.functionCode) === request.functionCode &&
    packet.readUInt32LE(OFFSETS.serialNumber) === request.serialNumber;
  return isReply ? packet.subarray(OFFSETS.payload) : undefined;
}
