import {
  type DeviceHealth,
  type DoorConnection,
  doorConnectionSchema,
} from '@homeward/contracts/doors';
import type { Context } from '../../context';
import type { ControlledDoor, DoorCommandResult } from '../../ports/door-controller';
import { listControlledDoors, recordAuthenticationResult } from './controller-repository';
import { hasRejectedCredentials } from './rules';

export function encryptConnection(
  { keyring }: Context<'keyring'>,
  connection: DoorConnection,
): Buffer {
  return keyring.encryptBytes(Buffer.from(JSON.stringify(connection)));
}

export function decryptConnection(
  { keyring }: Context<'keyring'>,
  door: { encryptedConnection: Buffer },
): DoorConnection {
  return doorConnectionSchema.parse(
    JSON.parse(keyring.decryptBytes(door.encryptedConnection).toString()),
  );
}

/** Equal for the doors of one multi-door controller. It contains the password, so never log it. */
export function getDeviceKey(context: Context<'keyring'>, door: ControlledDoor): string {
  const device = { ...decryptConnection(context, door), channel: null, pathTemplate: null };
  return JSON.stringify([door.compoundId, device]);
}

/** Counts a device's consecutive authentication failures, on every door that it drives. */
export async function trackAuthentication(
  context: Context<'database' | 'keyring'>,
  door: ControlledDoor,
  result: DeviceHealth,
): Promise<void> {
  const hasFailed = result === 'authenticationFailed';
  const hasRecovered = result === 'accepted' && door.authenticationFailureCount > 0;
  if (!hasFailed && !hasRecovered) return;

  const deviceKey = getDeviceKey(context, door);
  const doorIds = (await listControlledDoors(context.database))
    .filter((otherDoor) => getDeviceKey(context, otherDoor) === deviceKey)
    .map(({ id }) => id);
  await recordAuthenticationResult(context.database, doorIds, { hasFailed });
}

/** Sends one open command. The caller has already decided that the door may open. */
export async function sendOpenCommand(
  context: Context<'database' | 'keyring' | 'doorController' | 'logger'>,
  door: ControlledDoor,
  deadline: AbortSignal,
): Promise<DoorCommandResult> {
  if (hasRejectedCredentials(door.authenticationFailureCount)) return 'authenticationFailed';

  const result = await context.doorController.openDoor(decryptConnection(context, door), deadline);
  if (result !== 'accepted')
    context.logger.warn({ doorId: door.id, result }, 'Open command failed');
  await trackAuthentication(context, door, result);
  return result;
}
