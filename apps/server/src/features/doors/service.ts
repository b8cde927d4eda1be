import type { DoorKind } from '@homeward/contracts/doors';
import type { Context } from '../../context';
import { ApiError } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import type { DoorConnection } from '../../ports/door-controller';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { updateBinding } from '../bindings/repository';
import { getDeviceSubnets } from './controller-repository';
import { encryptConnection } from './controller-service';
import { insertDoor, listCompoundDoors, listGrantedDoors } from './repository';
import { isInSubnets } from './rules';

interface NewDoor {
  compoundId: string;
  name: string;
  kind: DoorKind;
  connection: DoorConnection;
}

/** Keeps an admin from reaching another compound's devices, or the server's own services. */
export async function requireDeviceAddress(
  { database }: Context<'database'>,
  compoundId: string,
  host: string,
): Promise<void> {
  const deviceSubnets = await getDeviceSubnets(database, compoundId);
  if (!isInSubnets(host, deviceSubnets)) {
    throw new ApiError(
      'addressOutsideDeviceSubnets',
      `host must be in the device subnets ${deviceSubnets.join(', ')}, received ${host}`,
    );
  }
}

export async function createDoor(
  context: Context<'database' | 'clock' | 'keyring'>,
  { connection, ...door }: NewDoor,
): Promise<string> {
  await requireDeviceAddress(context, door.compoundId, connection.host);
  return insertDoor(context.database, {
    ...door,
    encryptedConnection: encryptConnection(context, connection),
    createdAt: context.clock.now(),
    onlineChangedAt: context.clock.now(),
  });
}

function findMissingDoorId(doors: { id: string }[], doorIds: string[]): string | undefined {
  return doorIds.find((doorId) => !doors.some((door) => door.id === doorId));
}

export async function requireCompoundDoors(
  { database }: Context<'database'>,
  compoundId: string,
  doorIds: string[],
): Promise<void> {
  const doorId = findMissingDoorId(await listCompoundDoors(database, compoundId), doorIds);
  if (doorId) throw new ApiError('notFound', `Compound ${compoundId} has no doorId ${doorId}`);
}

export async function requireGrantedDoors(
  { database }: Context<'database'>,
  bindingId: string,
  doorIds: string[],
): Promise<void> {
  const doorId = findMissingDoorId(await listGrantedDoors(database, bindingId), doorIds);
  if (doorId)
    throw new ApiError('doorNotGranted', `Binding ${bindingId} has no access to doorId ${doorId}`);
}

export async function setFavoriteDoor(
  context: Context<'database' | 'realtimeBus'>,
  { bindingId, userId }: Actor,
  doorId: string,
): Promise<void> {
  await requireGrantedDoors(context, bindingId, [doorId]);
  await updateBinding(context.database, bindingId, { favoriteDoorId: doorId });
  publishDataChanged(context, [userId], ['bindings']);
}
