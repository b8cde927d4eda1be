import { normalizePhoneNumber, personNameSchema } from '@homeward/contracts/accounts';
import { type Address, roomNumberSchema } from '@homeward/contracts/compounds';
import {
  buildingUpdateSchema,
  parseFloorArea,
  type RosterOwner,
  unitUpdateSchema,
} from '@homeward/contracts/roster';
import { z } from 'zod';
import type { TableFormat } from '../table-format';
import type { TableRow } from '../table-row';
import { ADDRESS_COLUMN_NAMES, OMITTED_UNIT_NAME, readAddress } from './address-columns';

const COLUMN_NAMES = {
  ...ADDRESS_COLUMN_NAMES,
  floorArea: {
    zh: ['计费面积', '收费面积', '建筑面积', '房屋面积', '产权面积', '面积'],
    en: ['Floor area', 'Area'],
  },
  ownerName: {
    zh: [
      '业主姓名',
      '业主',
      '业主名称',
      '产权人',
      '产权人姓名',
      '户主',
      '户主姓名',
      '客户名称',
      '姓名',
    ],
    en: ['Owner', 'Owners', 'Owner name', 'Name'],
  },
  phoneNumber: {
    zh: [
      '手机号',
      '手机号码',
      '手机',
      '业主手机号',
      '业主手机',
      '业主电话',
      '联系电话',
      '联系方式',
      '电话号码',
      '电话',
    ],
    en: ['Mobile number', 'Mobile', 'Phone number', 'Phone', 'Owner phone', 'Telephone'],
  },
};

type Field = keyof typeof COLUMN_NAMES;

/** What people type in a cell that has no value. */
const EMPTY_CELL_PATTERN = /^([-–—－/／]*|无|暂无|空置|未售|n\/a)$/i;
/** A comma or a space separates only Chinese names: `Li, Zoe` and `王 芳` are one name each. */
const NAME_SEPARATOR_PATTERN = /[、/／;；，]|(?<=\p{sc=Han}{2})[,\s]+(?=\p{sc=Han}{2})/u;
const NUMBER_SEPARATOR_PATTERN = /[、/／;；，,]|(?<=\p{Nd}{11})\s|(?<=\p{Nd}{7})\s(?=\p{Nd}{11})/u;
/** An optional area code, a local number and an optional extension. */
const LANDLINE_PATTERN = /^(\(?0\d{2,3}\)?[ -]?)?[2-9]\d{2,3}[ -]?\d{4}([-转]\d{1,5})?$/;

/** The import creates addresses, so they must satisfy the rules of the roster's forms. */
const newAddressSchema = z.object({
  buildingName: buildingUpdateSchema.shape.name,
  unitName: unitUpdateSchema.shape.name.or(z.literal(OMITTED_UNIT_NAME)),
  roomNumber: roomNumberSchema,
});

export interface RosterValues {
  address: Address;
  floorAreaHundredths: number | null;
  owners: RosterOwner[];
}

function splitCell(text: string, separator: RegExp): string[] {
  if (EMPTY_CELL_PATTERN.test(text)) return [];
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}

/** An export can write a number with a decimal point, as `13700000001.0`. */
function parsePhoneNumber(text: string): string | null {
  return normalizePhoneNumber(text.replace(/(?<=\d{11})\.0+$/, ''));
}

function isLandlineNumber(text: string): boolean {
  return LANDLINE_PATTERN.test(text.normalize('NFKC'));
}

/**
 * Pairs names and numbers in order. A single name or number goes with each of the others. A landline
 * number is not stored, because nobody can sign in with it.
 */
function readOwners(row: TableRow<Field>): RosterOwner[] | null {
  const names = splitCell(row.getText('ownerName'), NAME_SEPARATOR_PATTERN);
  const numberTexts = splitCell(row.getText('phoneNumber'), NUMBER_SEPARATOR_PATTERN);
  const parsedNumbers = numberTexts.map(parsePhoneNumber);
  const phoneNumbers =
    parsedNumbers.length === names.length ? parsedNumbers : parsedNumbers.filter(Boolean);

  if (numberTexts.some((text, index) => !parsedNumbers[index] && !isLandlineNumber(text)))
    return row.reportProblem('phoneNumber', 'invalidPhoneNumber');
  if (!personNameSchema.array().safeParse(names).success)
    return row.reportProblem('ownerName', 'invalidText');
  if (phoneNumbers.length === 0 || phoneNumbers.length === names.length)
    return names.map((name, index) => ({ name, phoneNumber: phoneNumbers[index] ?? null }));
  if (names.length === 0 && row.hasColumn('ownerName'))
    return row.reportProblem('ownerName', 'missingValue');
  if (Math.min(names.length, phoneNumbers.length) !== 1)
    return row.reportProblem('phoneNumber', 'unpairedOwners');
  return names.flatMap((name) => phoneNumbers.map((phoneNumber) => ({ name, phoneNumber })));
}

function isDataRow(row: TableRow<Field>): boolean {
  const [room, ownerName] = [row.getText('room'), row.getText('ownerName')];
  // A footer such as `制表日期：2027-01-08` has a label.
  if (/[:：]/.test(room || ownerName)) return false;
  // A co-owner below a merged cell has a name and no room, which must be reported.
  if (room === '' && ownerName !== '') return true;
  return /\p{Nd}/u.test(room + row.getText('phoneNumber') + row.getText('floorArea'));
}

export const rosterFormat: TableFormat<Field, RosterValues> = {
  columnNames: COLUMN_NAMES,
  requiredFields: [['room'], ['ownerName', 'floorArea']],

  isDataRow,

  parseRow(row) {
    const address = readAddress(row);
    const floorAreaHundredths = EMPTY_CELL_PATTERN.test(row.getText('floorArea'))
      ? null
      : row.readValue('floorArea', parseFloorArea, 'invalidFloorArea');
    const owners = readOwners(row);

    if (address && !newAddressSchema.safeParse(address).success)
      return row.reportProblem('room', 'invalidAddress');
    return address && owners ? { address, floorAreaHundredths, owners } : null;
  },

  getIdentity: ({ address, floorAreaHundredths, owners }) => [address, floorAreaHundredths, owners],

  template: {
    zh: {
      instructions: '每行一套房屋，共有人可另起一行。例如：6-2-1203｜89.5｜王芳｜13800000001',
      header: ['房屋', '建筑面积', '业主姓名', '手机号'],
    },
    en: {
      instructions:
        'One home per row, and another row for a co-owner, such as: 6-2-1203 | 89.5 | Wang Fang | 13800000001',
      header: ['Home', 'Floor area', 'Owner', 'Mobile number'],
    },
  },
};
