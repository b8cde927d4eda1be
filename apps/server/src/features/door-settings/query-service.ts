import type { doorSettingsSchema } from '@homeward/contracts/door-settings';
import type { z } from 'zod';
import type { Context } from '../../context';
import { requireFound } from '../../http/api-error';
import { decryptConnection } from '../doors/controller-service';
import { hasRejectedCredentials } from '../doors/rules';
import { type DoorRow, listDoorRows } from './repository';
import { replacePassword } from './rules';

export async function requireDoorRow(
  { database }: Context<'database'>,
  compoundId: string,
  doorId: string,
): Promise<DoorRow> {
  const doors = await listDoorRows(database, compoundId);
  const door = doors.find(({ id }) => id === doorId);
  return requireFound(door, { compoundId, doorId });
}

export function toDoorSettings(
  context: Context<'keyring'>,
  door: DoorRow,
): z.output<typeof doorSettingsSchema> {
  return {
    ...door,
    connection: replacePassword(decryptConnection(context, door), ''),
    hasRejectedCredentials: hasRejectedCredentials(door.authenticationFailureCount),
  };
}
