import type { SetupStatus } from '@homeward/contracts/compound-settings';
import type { IconName } from '../../ui/icon';

export interface SetupStep {
  name: keyof SetupStatus;
  icon: IconName;
  path: string;
}

export const REQUIRED_STEPS: SetupStep[] = [
  { name: 'roster', icon: 'home-city-outline', path: '/roster' },
  { name: 'doors', icon: 'door', path: '/door-settings' },
  { name: 'defaultDoors', icon: 'key-outline', path: '/default-doors' },
  { name: 'map', icon: 'map-outline', path: '/map-editor' },
  { name: 'staff', icon: 'badge-account-outline', path: '/staff' },
];

export const OPTIONAL_STEPS: SetupStep[] = [
  { name: 'bankAccount', icon: 'bank-outline', path: '/compound-settings' },
  { name: 'gateUnits', icon: 'doorbell-video', path: '/gate-units' },
];
