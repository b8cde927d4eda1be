import { z } from 'zod';
import { type Language, reportAs } from '../common';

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
  return removeLeadingZeros(toCompactUpperCase(text).replace(/[室号房]+$/, ''));
}

export const roomNumberSchema = z
  .string()
  .overwrite(normalizeRoomNumber)
  .regex(/^[0-9A-Z\u4e00-\u9fff][0-9A-Z\u4e00-\u9fff-]{0,11}$/, reportAs('invalidRoomNumber'));

/** Gives each address one spelling: `06号楼`, `２单元` and `1203室` become `6`, `2` and `1203`. */
export function normalizeAddress({ buildingName, unitName, roomNumber }: Address): Address {
  return {
    buildingName: removeLeadingZeros(
      toCompactUpperCase(buildingName).replace(/(栋|幢|号楼|座|#)$/, ''),
    ),
    unitName: removeLeadingZeros(toCompactUpperCase(unitName).replace(/单元$/, '')),
    roomNumber: normalizeRoomNumber(roomNumber),
  };
}

const ADDRESS_PATTERN = /^(.+?)(?:(?:栋|幢|号楼|座|#)-?|-)(.+?)(?:单元-?|-)(.+)$/;

/** Parses `6-2-1203` or `6栋2单元1203室`. Returns null for any other form. */
export function parseAddress(text: string): Address | null {
  const [, buildingName, unitName, roomNumber] =
    ADDRESS_PATTERN.exec(toCompactUpperCase(text).replace(/[‐–—−]+/g, '-')) ?? [];
  if (!buildingName || !unitName || !roomNumber) return null;
  return normalizeAddress({ buildingName, unitName, roomNumber });
}

/** A name such as `6` or `A2` needs a label. A name such as `兰苑` or `东单元` is complete. */
function isBareNumber(name: string): boolean {
  return /^[0-9A-Z-]+$/.test(name);
}

export function formatBuildingName(buildingName: string, language: Language): string {
  if (!isBareNumber(buildingName)) return buildingName;
  return language === 'zh' ? `${buildingName}栋` : `Building ${buildingName}`;
}

export function formatUnitName(unitName: string, language: Language): string {
  if (!isBareNumber(unitName)) return unitName;
  return language === 'zh' ? `${unitName}单元` : `Unit ${unitName}`;
}

export function formatAddress(address: Address, language: Language): string {
  return [
    formatBuildingName(address.buildingName, language),
    formatUnitName(address.unitName, language),
    address.roomNumber,
  ].join(language === 'zh' ? ' ' : ', ');
}
