export type PermissionName = 'camera' | 'location';

/** `undetermined`: a request shows the system prompt. `denied`: only the system settings help. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permission {
  getStatus: () => Promise<PermissionStatus>;
  requestAccess: () => Promise<void>;
}

export interface Permissions extends Record<PermissionName, Permission> {
  openSettings: () => Promise<void>;
}
