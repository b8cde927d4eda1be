import { ADDRESS, COMPOUND, generateId } from './builders';

export const ALARM_ID = generateId();

export function buildAlarm(overrides = {}) {
  return {
    id: ALARM_ID,
    compoundId: COMPOUND.id,
    type: 'other',
    status: 'raised',
    senderName: 'Wang Xiulan',
    senderPhoneNumber: '+8613800000004',
    address: ADDRESS,
    careNote: null,
    position: null,
    insideFence: null,
    buildingName: '6',
    buildingCoordinates: null,
    notifiedStaffCount: 2,
    notifiedContactCount: 0,
    createdAt: new Date().toISOString(),
    escalatedAt: null,
    mistakeReportedAt: null,
    acceptedAt: null,
    acceptedByName: null,
    closedAt: null,
    outcome: null,
    closingNote: null,
    isOwn: true,
    canHandle: false,
    ...overrides,
  };
}
