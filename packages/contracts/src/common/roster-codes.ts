export const ROSTER_ERROR_STATUS_CODES = {
  addressAlreadyExists: 409,
  addressInUse: 409,
} as const;

export const ROSTER_VALIDATION_CODES = [
  'invalidFloorArea',
  'invalidAccountNumber',
  'invalidAddressName',
] as const;

export type RosterTopic = 'roster' | 'compoundSettings';

export type RosterAuditAction =
  | 'compoundSettingsChanged'
  | 'rosterImported'
  | 'buildingSaved'
  | 'buildingRemoved'
  | 'unitSaved'
  | 'unitRemoved'
  | 'residenceSaved'
  | 'residenceRemoved'
  | 'residenceSold'
  | 'residentAdded';
