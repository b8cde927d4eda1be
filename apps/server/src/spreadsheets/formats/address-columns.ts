import { type Address, normalizeAddress, parseAddress } from '@homeward/contracts/compounds';
import type { TableRow } from '../table-row';

/** `room` holds the whole address, or only the room number beside the other two columns. */
export const ADDRESS_COLUMN_NAMES = {
  building: { zh: ['楼栋', '楼号', '楼幢', '栋', '幢', '栋号'], en: ['Building'] },
  unit: { zh: ['单元', '单元号'], en: ['Unit'] },
  room: {
    zh: ['房屋', '房号', '房间号', '房间', '室号', '室', '门牌号', '房屋地址', '房屋编号', '地址'],
    en: ['Home', 'Room', 'Room number', 'Residence', 'Address'],
  },
};

/** The `unitName` of an address such as `6栋1203`. It stands for the building's only unit. */
export const OMITTED_UNIT_NAME = '';

/** `6-1203` does not match, because its first number can be a building or a unit. */
const BUILDING_AND_ROOM_PATTERN = /^(.+?)(?:栋|幢|号楼|座|[#＃])-?(.+)$/;
const PLAIN_ROOM_NUMBER_PATTERN = /^[A-Z]?\d+[A-Z]?$/;

function buildAddressWithoutUnit(buildingName: string, roomNumber: string): Address | null {
  const address = normalizeAddress({ buildingName, unitName: OMITTED_UNIT_NAME, roomNumber });
  return PLAIN_ROOM_NUMBER_PATTERN.test(address.roomNumber) ? address : null;
}

function parseBuildingAndRoom(text: string): Address | null {
  const [, buildingName, roomNumber] = BUILDING_AND_ROOM_PATTERN.exec(text) ?? [];
  return buildingName && roomNumber ? buildAddressWithoutUnit(buildingName, roomNumber) : null;
}

export function readAddress(row: TableRow<keyof typeof ADDRESS_COLUMN_NAMES>): Address | null {
  const [buildingName, unitName] = [row.getText('building'), row.getText('unit')];

  function parseRoom(roomText: string): Address | null {
    const wholeAddress = parseAddress(roomText);
    if (wholeAddress) return wholeAddress;
    if (buildingName && unitName)
      return normalizeAddress({ buildingName, unitName, roomNumber: roomText });
    if (unitName) return null;
    if (!buildingName) return parseBuildingAndRoom(roomText);
    return (
      parseAddress(`${buildingName}-${roomText}`) ?? buildAddressWithoutUnit(buildingName, roomText)
    );
  }
  return row.readValue('room', parseRoom, 'invalidAddress');
}
