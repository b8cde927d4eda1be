import type { DoorConnection } from '@homeward/contracts/doors';

export const DEFAULT_RELAY_PATH = '/relay/0?turn=on&timer=1';

/** Each `value` is a `pathTemplate`. */
export const RELAY_PRESETS = [
  { label: 'Shelly Gen1', value: DEFAULT_RELAY_PATH },
  { label: 'Shelly Gen2+', value: '/rpc/Switch.Set?id=0&on=true&toggle_after=1' },
  {
    label: 'Akuvox',
    value: '/fcgi/do?action=OpenDoor&UserName={username}&Password={password}&DoorNum=1',
  },
  { label: '2N', value: '/api/switch/ctrl?switch=1&action=trigger' },
];

export const FACTORY_SETTINGS: Record<
  DoorConnection['driver'],
  { port: string; username: string }
> = {
  httpRelay: { port: '80', username: '' },
  weigeng: { port: '60000', username: '' },
  hikvision: { port: '80', username: 'admin' },
  dahua: { port: '80', username: 'admin' },
};
