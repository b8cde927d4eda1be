// The part of STUN (RFC 5389) that a TURN allocation (RFC 5766) needs.
import { createHmac, randomBytes } from 'node:crypto';

const HEADER_BYTES = 20;
const ATTRIBUTE_HEADER_BYTES = 4;
const INTEGRITY_ATTRIBUTE_BYTES = 24;
const MAGIC_COOKIE = 0x2112a442;

export const STUN_ATTRIBUTES = {
  username: 0x06,
  messageIntegrity: 0x08,
  errorCode: 0x09,
  lifetime: 0x0d,
  realm: 0x14,
  nonce: 0x15,
  requestedTransport: 0x19,
};

export type StunAttribute = [type: number, value: Buffer];

function getAttributeByteCount(valueByteCount: number): number {
  return ATTRIBUTE_HEADER_BYTES + Math.ceil(valueByteCount / 4) * 4;
}

function encodeAttribute([type, value]: StunAttribute): Buffer {
  const attribute = Buffer.alloc(getAttributeByteCount(value.length));
  attribute.writeUInt16BE(type, 0);
  attribute.writeUInt16BE(value.length, 2);
  value.copy(attribute, ATTRIBUTE_HEADER_BYTES);
  return attribute;
}

/** Signs the request when `key` is given. */
export function encodeStunRequest(
  method: number,
  attributes: StunAttribute[],
  key?: Buffer,
): Buffer {
  const body = Buffer.concat(attributes.map(encodeAttribute));
  // The last 12 bytes stay random, as the transaction ID.
  const header = randomBytes(HEADER_BYTES);
  header.writeUInt16BE(method, 0);
  header.writeUInt16BE(body.length + (key ? INTEGRITY_ATTRIBUTE_BYTES : 0), 2);
  header.writeUInt32BE(MAGIC_COOKIE, 4);
  const message = Buffer.concat([header, body]);
  if (!key) return message;

  const signature = createHmac('sha1', key).update(message).digest();
  return Buffer.concat([message, encodeAttribute([STUN_ATTRIBUTES.messageIntegrity, signature])]);
}

export function decodeStunAttributes(message: unknown): Map<number, Buffer> {
  if (
    !Buffer.isBuffer(message) ||
    message.length < HEADER_BYTES ||
    message.readUInt32BE(4) !== MAGIC_COOKIE
  )
    throw new Error('The response is not a STUN message');

  const attributes = new Map<number, Buffer>();
  let offset = HEADER_BYTES;
  while (offset + ATTRIBUTE_HEADER_BYTES <= message.length) {
    const valueByteCount = message.readUInt16BE(offset + 2);
    const value = message.subarray(offset + ATTRIBUTE_HEADER_BYTES).subarray(0, valueByteCount);
    attributes.set(message.readUInt16BE(offset), value);
    offset += getAttributeByteCount(valueByteCount);
  }
  return attributes;
}
