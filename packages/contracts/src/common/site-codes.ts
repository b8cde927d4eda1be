export const SITE_ERROR_STATUS_CODES = {
  devicePasswordRequired: 400,
  doorNameTaken: 409,
  terminalAlreadyUsed: 409,
  facesLeftOnTerminal: 409,
  alreadyStaff: 409,
  lastAdmin: 409,
} as const;

export const SITE_VALIDATION_CODES = [
  'invalidIpAddress',
  'invalidPort',
  'invalidChannel',
  'invalidSerialNumber',
  'invalidPathTemplate',
  'passwordInPath',
  'fenceTooSmall',
  'fenceTooDetailed',
  'fenceCrossesItself',
  'invalidTileUrl',
  'invalidCoordinates',
] as const;

export type SiteTopic = 'staff' | 'map';

export type SiteAuditAction =
  | 'doorAdded'
  | 'doorUpdated'
  | 'doorRemoved'
  | 'terminalFacesAbandoned'
  | 'defaultDoorsChanged'
  | 'mapUpdated'
  | 'staffAdded'
  | 'staffUpdated'
  | 'staffRemoved';
