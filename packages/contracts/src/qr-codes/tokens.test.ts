import fc from 'fast-check';
import { parseToken, signToken, TOKEN_KINDS } from './tokens';

const KEY = 'ab'.repeat(32);
const OPTIONS = { seed: 1, numRuns: 300 };

const anySubject = fc.record({
  kind: fc.constantFrom(...Object.values(TOKEN_KINDS)),
  id: fc.uuid(),
});
const anyToken = anySubject.map((subject) => signToken(subject, KEY));

it('reads the subject of any signed token', () => {
  fc.assert(
    fc.property(anySubject, fc.nat(), ({ kind, id }, window) => {
      expect(parseToken(signToken({ kind, id }, KEY, window))).toEqual({
        kind,
        id: id.replaceAll('-', '').toUpperCase(),
      });
    }),
    OPTIONS,
  );
});

it('returns null for a token with any text inserted', () => {
  const anyText = fc.oneof(
    fc.constantFrom('\n', '\0', 'A'),
    fc.string({ unit: 'binary', minLength: 1 }),
  );

  fc.assert(
    fc.property(anyToken, fc.nat(70), anyText, (token, index, text) => {
      expect(parseToken(token.slice(0, index) + text + token.slice(index))).toBeNull();
    }),
    OPTIONS,
  );
});

it('returns null for a token of an unknown kind', () => {
  expect(parseToken(signToken({ kind: 'Z', id: '0'.repeat(32) }, KEY))).toBeNull();
});
