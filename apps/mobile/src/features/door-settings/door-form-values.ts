// Converts between the form's flat text values and the API's nested connection.
import {
  type DoorSettings,
  type DoorUpdate,
  doorUpdateSchema,
} from '@homeward/contracts/door-settings';
import {
  type DoorConnection,
  type DoorKind,
  type DriverConnection,
  getCredentials,
  isSameDevice,
} from '@homeward/contracts/doors';
import { z } from 'zod';
import { DEFAULT_RELAY_PATH, FACTORY_SETTINGS } from './device-presets';

export interface DoorFormValues {
  name: string;
  kind: DoorKind;
  driver: DoorConnection['driver'];
  deviceKind: DriverConnection<'hikvision'>['deviceKind'];
  host: string;
  port: string;
  pathTemplate: string;
  serialNumber: string;
  channel: string;
  username: string;
  password: string;
  unitIds: string[];
}

export const NEW_DOOR_VALUES: DoorFormValues = {
  ...FACTORY_SETTINGS.httpRelay,
  name: '',
  kind: 'gate',
  driver: 'httpRelay',
  deviceKind: 'doorController',
  host: '',
  pathTemplate: DEFAULT_RELAY_PATH,
  serialNumber: '',
  channel: '1',
  password: '',
  unitIds: [],
};

export function toFormValues({ name, kind, unitIds, connection }: DoorSettings): DoorFormValues {
  const settings = { ...NEW_DOOR_VALUES, ...connection };
  return {
    name,
    kind,
    unitIds,
    driver: settings.driver,
    deviceKind: settings.deviceKind,
    host: settings.host,
    port: String(settings.port),
    pathTemplate: settings.pathTemplate,
    serialNumber: String(settings.serialNumber),
    channel: String(settings.channel),
    username: getCredentials(connection)?.username ?? '',
    password: '',
  };
}

function toConnection(values: DoorFormValues): DoorConnection {
  const { driver, deviceKind, password } = values;
  const address = { host: values.host.trim(), port: Number(values.port) };
  const channel = Number(values.channel);
  const credentials = { username: values.username.trim(), password };
  switch (driver) {
    case 'httpRelay':
      return {
        ...address,
        driver,
        pathTemplate: values.pathTemplate.trim(),
        credentials: credentials.username || password ? credentials : undefined,
      };
    case 'weigeng':
      return { ...address, driver, channel, serialNumber: Number(values.serialNumber) };
    case 'hikvision':
      return { ...address, driver, channel, credentials, deviceKind };
    case 'dahua':
      return { ...address, driver, channel, credentials };
  }
}

export function canKeepPassword(values: DoorFormValues, door: DoorSettings | undefined): boolean {
  if (!door || !getCredentials(door.connection)) return false;
  return isSameDevice(door.connection, toConnection(values));
}

/** The result is not validated. */
export function toDoorUpdate(values: DoorFormValues, door: DoorSettings | undefined): DoorUpdate {
  const { name, kind, unitIds } = values;
  const connection = toConnection(values);
  const keepsPassword =
    getCredentials(connection)?.password === '' && canKeepPassword(values, door);
  return { name, kind, unitIds, connection, keepsPassword };
}

/** Reports each issue on the form's field, whose name is the last segment of the issue's path. */
export function createDoorFormSchema(door?: DoorSettings): z.ZodType<DoorUpdate, DoorFormValues> {
  return z.custom<DoorFormValues>().transform((values, context) => {
    function reportIssue(path: PropertyKey[], message: string): void {
      context.addIssue({ code: 'custom', path: path.slice(-1), message });
    }

    const update = toDoorUpdate(values, door);
    const credentials = getCredentials(update.connection);
    if (credentials?.username === '') reportIssue(['username'], 'required');
    if (credentials?.password === '' && !update.keepsPassword)
      reportIssue(['password'], 'required');

    const { data, error } = doorUpdateSchema.safeParse(update);
    for (const issue of error?.issues ?? []) reportIssue(issue.path, issue.message);
    return data ?? z.NEVER;
  });
}
