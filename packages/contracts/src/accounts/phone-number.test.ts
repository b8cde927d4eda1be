import { formatPhoneNumber, normalizePhoneNumber } from './phone-number';

it.each([
  '13800138000',
  '138 0013 8000',
  '138-0013-8000',
  '+86 13800138000',
  '008613800138000',
  '＋８６１３８００１３８０００',
  '\u202d138 0013 8000\u202c',
])('normalizes %s to E.164', (text) => {
  expect(normalizePhoneNumber(text)).toBe('+8613800138000');
});

it('accepts a foreign number with its calling code', () => {
  expect(normalizePhoneNumber('+852 5123 4567')).toBe('+85251234567');
});

it.each(['', '1380013800', '138001380000', '0571-88886666', 'call 13800138000', 'a@b.cn'])(
  'rejects "%s"',
  (text) => {
    expect(normalizePhoneNumber(text)).toBeNull();
  },
);

it('formats a Chinese number without its calling code', () => {
  expect(formatPhoneNumber('+8613800138000')).toBe('138 0013 8000');
});
