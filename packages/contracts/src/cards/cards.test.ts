import { idCardNumberSchema } from '.';

// The example number of GB 11643.
const EXAMPLE_NUMBER = '11010519491231002X';

it.each([EXAMPLE_NUMBER, '110105 19491231 002x', '１１０１０５１９４９１２３１００２Ｘ'])(
  'accepts %s',
  (text) => {
    expect(idCardNumberSchema.parse(text)).toBe(EXAMPLE_NUMBER);
  },
);

it.each([
  ['a wrong checksum', '110105194912310021'],
  ['two swapped digits', '11010519491213002X'],
  ['17 characters', '11010519491231002'],
  ['no text', ''],
])('refuses %s', (_description, text) => {
  expect(idCardNumberSchema.safeParse(text).success).toBe(false);
});
