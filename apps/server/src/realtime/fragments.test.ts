import fc from 'fast-check';
import { createFragmentReader, splitIntoFragments } from './fragments';

it('reassembles any message from its fragments', () => {
  const longText = fc
    .tuple(fc.string({ unit: 'binary' }), fc.nat(2000))
    .map(([text, repeatCount]) => text.repeat(repeatCount));

  fc.assert(
    fc.property(longText, (message) => {
      const messages = [];
      splitIntoFragments(message).forEach(createFragmentReader((text) => messages.push(text)));
      expect(messages).toEqual([message]);
    }),
    { seed: 1 },
  );
});

it('keeps a fragment of 4-byte characters under the NOTIFY limit', () => {
  const [fragment] = splitIntoFragments('𠮷'.repeat(5000));

  expect(Buffer.byteLength(fragment)).toBeLessThan(8000);
});
