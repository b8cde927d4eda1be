import type { DoorKind } from '@homeward/contracts/doors';
import type { Context } from '../../context';
import { ApiError } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import type { DoorConnection } from '../../ports/door-controller';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { updateBinding } from '../bindings/repository';
import { getDeviceSubnets } from './controller-repository';
import { encryptConnection } from './controller-service';
import { insertDoor, listGrantedDoors } from './repository';
import { isInSubnets } from './rules';

interface NewDoor {
  compoundId: string;
  name: string;
  kind: DoorKind;
  connection: DoorConnection;
}

export async function createDoor(
  context: Context<'database' | 'clock' | 'keyring'>,
  { connection, ...door }: NewDoor,
): Promise<string> {
  const deviceSubnets = await getDeviceSubnets(context.database, door.compoundId);
  if (!isInSubnets(connection.host, deviceSubnets)) {
    throw new ApiError(
      'addressOutsideDeviceSubnets',
      `host must be in the device subnets ${deviceSubnets.join(', ')}, received ${connection.host}`,
    );
  }
  return insertDoor(context.database, {
    ...door,
    encryptedConnection: encryptConnection(context, connection),
    onlineChangedAt: context.clock.now(),
  });
}

export async function setFavoriteDoor(
  context: Context<'database' | 'realtimeBus'>,
  { bindingId, userId }: Actor,
  doorId: string,
): Promise<void> {
  const doors = await listGrantedDoors(context.database, bindingId);
  if (!doors.some((door) => door.id === doorId)) {
    throw new ApiError('doorNotGranted', `Binding ${bindingId} has no access to doorId ${doorId}`);
  }
  await updateBinding(context.database, bindingId, { favoriteDoorId: doorId });
  publishDataChanged(context, [userId], ['bindings']);
}
