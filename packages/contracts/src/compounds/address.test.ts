import fc from 'fast-check';
import { formatAddress, formatShortAddress, normalizeRoomNumber, parseAddress } from './address';

it.each(['801', '0801', ' 801 ', '８０１', '801室', '801号房'])(
  'normalizes room "%s" to 801',
  (text) => {
    expect(normalizeRoomNumber(text)).toBe('801');
  },
);

it('leaves a normalized room number unchanged', () => {
  const roomText = fc.string({ unit: fc.constantFrom(...'019aB０Ａ 室号房-') });

  fc.assert(
    fc.property(roomText.map(normalizeRoomNumber), (roomNumber) => {
      expect(normalizeRoomNumber(roomNumber)).toBe(roomNumber);
    }),
    { seed: 1 },
  );
});

it('normalizes a long run of room suffixes without backtracking', () => {
  const startTime = performance.now();

  normalizeRoomNumber(`${'室'.repeat(100_000)}1`);

  expect(performance.now() - startTime).toBeLessThan(1_000);
});

it.each([
  '6-2-1203',
  '6栋2单元1203室',
  '6号楼2单元1203',
  '6幢 2单元 1203',
  '０６－０２－１２０３',
  '6#2-1203',
  '6—2–1203',
])('parses address %s', (text) => {
  expect(parseAddress(text)).toEqual({ buildingName: '6', unitName: '2', roomNumber: '1203' });
});

it.each(['1203', '6-1203', '王芳'])('returns null for the incomplete address %s', (text) => {
  expect(parseAddress(text)).toBeNull();
});

it.each([
  ['short', formatShortAddress],
  ['Chinese', (address) => formatAddress(address, 'zh')],
])('parses the %s form of any address back to that address', (_form, formatText) => {
  const name = fc.stringMatching(/^[A-Z]?[1-9]\d{0,3}$/);

  fc.assert(
    fc.property(fc.record({ buildingName: name, unitName: name, roomNumber: name }), (address) => {
      expect(parseAddress(formatText(address))).toEqual(address);
    }),
    { seed: 1 },
  );
});

it('never parses text to an address with an empty part', () => {
  const addressText = fc.string({ unit: fc.constantFrom(...'06A栋#-— 室', '单元', '号楼') });

  fc.assert(
    fc.property(addressText, (text) => {
      expect(Object.values({ ...parseAddress(text) })).not.toContain('');
    }),
    { seed: 1, numRuns: 2_000 },
  );
});

it.each([
  ['6', 'zh', '6栋 2单元 1203'],
  ['6', 'en', 'Building 6, Unit 2, 1203'],
  ['兰苑', 'zh', '兰苑 2单元 1203'],
])('formats building %s in %s as %s', (buildingName, language, expectedText) => {
  const address = { buildingName, unitName: '2', roomNumber: '1203' };

  expect(formatAddress(address, language)).toBe(expectedText);
});

it('restores the labels that parseAddress removes from names with Chinese characters', () => {
  expect(formatAddress(parseAddress('东区3栋东单元101室'), 'zh')).toBe('东区3栋 东单元 101');
});
