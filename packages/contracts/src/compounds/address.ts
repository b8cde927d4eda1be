import { z } from 'zod';
import { type Language, type Localized, reportAs } from '../common';

export const addressSchema = z.object({
  buildingName: z.string(),
  unitName: z.string(),
  roomNumber: z.string(),
});
export type Address = z.infer<typeof addressSchema>;

function toCompactUpperCase(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').toUpperCase();
}

function removeLeadingZeros(text: string): string {
  return text.replace(/^0+(?=\d)/, '');
}

/** Gives each room one spelling: `０８０１室` and ` 801 ` both become `801`. */
export function normalizeRoomNumber(text: string): string {
  // The lookbehind keeps the match linear in the length of the text.
  return removeLeadingZeros(toCompactUpperCase(text).replace(/(?<![室号房])[室号房]+$/, ''));
}

export const roomNumberSchema = z
  .string()
  .overwrite(normalizeRoomNumber)
  .regex(/^[0-9A-Z\u4e00-\u9fff][0-9A-Z\u4e00-\u9fff-]{0,11}$/, reportAs('invalidRoomNumber'));

export function normalizeBuildingName(text: string): string {
  return removeLeadingZeros(toCompactUpperCase(text).replace(/(栋|幢|号楼|座|#)$/, ''));
}

export function normalizeUnitName(text: string): string {
  return removeLeadingZeros(toCompactUpperCase(text).replace(/单元$/, ''));
}

/** Gives each address one spelling: `06号楼`, `２单元` and `1203室` become `6`, `2` and `1203`. */
export function normalizeAddress({ buildingName, unitName, roomNumber }: Address): Address {
  return {
    buildingName: normalizeBuildingName(buildingName),
    unitName: normalizeUnitName(unitName),
    roomNumber: normalizeRoomNumber(roomNumber),
  };
}

const ADDRESS_PATTERN = /^(.+?)(?:(?:栋|幢|号楼|座|#)-?|-)(.+?)(?:单元-?|-)(.+)$/;

/** Parses `6-2-1203` or `6栋2单元1203室`. Returns null for any other form. */
export function parseAddress(text: string): Address | null {
  const [, buildingName, unitName, roomNumber] =
    ADDRESS_PATTERN.exec(toCompactUpperCase(text).replace(/[‐–—−]+/g, '-')) ?? [];
  if (!buildingName || !unitName || !roomNumber) return null;
  const address = normalizeAddress({ buildingName, unitName, roomNumber });
  return Object.values(address).includes('') ? null : address;
}

/** A name such as `6`, `东区3` or `东` needs a label. A name such as `兰苑` or `东单元` is complete. */
function needsLabel(name: string): boolean {
  return /[0-9A-Z]$|^.$/.test(name);
}

export function formatBuildingName(buildingName: string, language: Language): string {
  if (!needsLabel(buildingName)) return buildingName;
  return language === 'zh' ? `${buildingName}栋` : `Building ${buildingName}`;
}

export function formatUnitName(unitName: string, language: Language): string {
  if (!needsLabel(unitName)) return unitName;
  return language === 'zh' ? `${unitName}单元` : `Unit ${unitName}`;
}

const ADDRESS_SEPARATORS: Localized = { zh: ' ', en: ', ' };

export function formatUnitAddress(
  { buildingName, unitName }: Omit<Address, 'roomNumber'>,
  language: Language,
): string {
  const parts = [formatBuildingName(buildingName, language), formatUnitName(unitName, language)];
  return parts.join(ADDRESS_SEPARATORS[language]);
}

export function formatAddress(address: Address, language: Language): string {
  return formatUnitAddress(address, language) + ADDRESS_SEPARATORS[language] + address.roomNumber;
}

/** Returns the form `6-2-1203`, or `6-1203` when `unitName` is empty. */
export function formatShortAddress({ buildingName, unitName, roomNumber }: Address): string {
  return [buildingName, unitName, roomNumber].filter(Boolean).join('-');
}
