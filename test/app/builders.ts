// Response bodies with plausible defaults.

export const TIMESTAMP = '2027-01-08T01:00:00.000Z';
export const ADDRESS = { buildingName: '6', unitName: '2', roomNumber: '1203' };

let idCount = 0;

export function generateId() {
  idCount += 1;
  return `00000000-0000-7000-8000-${String(idCount).padStart(12, '0')}`;
}

export const COMPOUND = {
  id: generateId(),
  name: 'Laurel Court',
  propertyPhoneNumber: '0571-00008800',
};

export function buildAccount(overrides = {}) {
  return {
    id: generateId(),
    phoneNumber: '+8613800000001',
    displayName: 'Test Resident',
    email: null,
    language: 'en',
    ...overrides,
  };
}

export function buildBinding(overrides = {}) {
  return {
    id: generateId(),
    role: 'owner',
    status: 'active',
    compound: COMPOUND,
    address: ADDRESS,
    staffRoles: [],
    canPay: true,
    canInviteVisitors: true,
    endDate: null,
    rejectionReason: null,
    favoriteDoorId: null,
    hasFacePhoto: false,
    createdAt: TIMESTAMP,
    reviewedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildStaffBinding(...staffRoles: string[]) {
  return buildBinding({
    role: 'staff',
    address: null,
    staffRoles,
    canPay: false,
    canInviteVisitors: false,
  });
}

export function buildDoor(overrides = {}) {
  return {
    id: generateId(),
    name: 'South gate',
    kind: 'gate',
    online: true,
    onlineChangedAt: TIMESTAMP,
    lastOpenedAt: null,
    ...overrides,
  };
}

export function buildNotification(text: { title: string; body: string }, overrides = {}) {
  return {
    id: generateId(),
    type: 'example',
    text: { zh: text, en: text },
    audience: 'resident',
    compoundId: COMPOUND.id,
    path: '/',
    ...overrides,
  };
}
