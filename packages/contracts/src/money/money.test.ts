import fc from 'fast-check';
import { formatMoney, MAX_AMOUNT_MINOR, parseAmountMinor } from '.';

it.each([
  ['¥1,234.50', 123_450],
  ['１２３４．５元', 123_450],
  [' +0.07 ', 7],
  ['19.99', 1999],
  ['CNY 300', 30_000],
  ['-¥10.00', -1000],
  ['(10.00)', -1000],
])('parses "%s" as %i fen', (text, expectedMinor) => {
  expect(parseAmountMinor(text)).toBe(expectedMinor);
});

it.each(['', '.', '1.234', '12,50', '0,500', '1e3', '1 2', '三百'])('rejects "%s"', (text) => {
  expect(parseAmountMinor(text)).toBeNull();
});

it.each([
  [5, '¥0.05'],
  [128_640, '¥1,286.40'],
  [MAX_AMOUNT_MINOR, '¥10,000,000.00'],
])('formats %i fen as %s', (amountMinor, expectedText) => {
  expect(formatMoney(amountMinor)).toBe(expectedText);
});

it('parses every formatted amount back exactly', () => {
  fc.assert(
    fc.property(fc.nat(MAX_AMOUNT_MINOR), (amountMinor) => {
      expect(parseAmountMinor(formatMoney(amountMinor))).toBe(amountMinor);
    }),
    { seed: 1 },
  );
});
