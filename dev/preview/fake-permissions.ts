import type {
  Permission,
  PermissionName,
  Permissions,
} from '@homeward/mobile/src/ports/permissions';
import { readSettings, updateSettings } from './settings';

function createFakePermission(name: PermissionName): Permission {
  return {
    getStatus: () => Promise.resolve(readSettings().permissionStatuses[name] ?? 'undetermined'),
    requestAccess() {
      const { permissionStatuses, permissionAnswer } = readSettings();
      updateSettings({ permissionStatuses: { ...permissionStatuses, [name]: permissionAnswer } });
      return Promise.resolve();
    },
  };
}

export const fakePermissions: Permissions = {
  camera: createFakePermission('camera'),
  location: createFakePermission('location'),
  openSettings: () => Promise.resolve(window.alert('Change permissions in the control panel.')),
};
