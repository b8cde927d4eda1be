import fc from 'fast-check';
import { decodeStunAttributes, encodeStunRequest } from './stun-messages';

const ALLOCATE_METHOD = 3;
const anyBytes = fc.uint8Array().map((bytes) => Buffer.from(bytes));

it('decodes any encoded attributes', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(0xffff), anyBytes)), (attributes) => {
      const message = encodeStunRequest(ALLOCATE_METHOD, attributes);

      expect(decodeStunAttributes(message)).toEqual(new Map(attributes));
    }),
    { seed: 1 },
  );
});

it('does not throw for any bytes after a valid header', () => {
  const header = encodeStunRequest(ALLOCATE_METHOD, []);

  fc.assert(
    fc.property(anyBytes, (body) => {
      expect(() => decodeStunAttributes(Buffer.concat([header, body]))).not.toThrow();
    }),
    { seed: 1 },
  );
});
