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

export function readAddress(row: TableRow<keyof typeof ADDRESS_COLUMN_NAMES>): Address | null {
  const [buildingName, unitName] = [row.getText('building'), row.getText('unit')];

  function parseRoom(roomNumber: string): Address | null {
    const wholeAddress = parseAddress(roomNumber);
    if (wholeAddress || !buildingName || !unitName) return wholeAddress;
    return normalizeAddress({ buildingName, unitName, roomNumber });
  }
  return row.readValue('room', parseRoom, 'invalidAddress');
}
