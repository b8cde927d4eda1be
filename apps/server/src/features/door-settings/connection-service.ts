import type { ConnectionTest } from '@homeward/contracts/door-settings';
import type { DeviceHealth } from '@homeward/contracts/doors';
import type { Context } from '../../context';
import { decryptConnection, trackAuthentication } from '../doors/controller-service';
import { requireDeviceAddress } from '../doors/service';
import { requireDoorRow } from './query-service';
import { resolveConnection, usesStoredCredentials } from './rules';

const TEST_TIMEOUT_MS = 3_000;

/** Never opens the door, and saves no settings. */
export async function testConnection(
  context: Context<'database' | 'keyring' | 'doorController'>,
  compoundId: string,
  { doorId, ...input }: ConnectionTest,
): Promise<DeviceHealth> {
  await requireDeviceAddress(context, compoundId, input.connection.host);
  const door = doorId ? await requireDoorRow(context, compoundId, doorId) : undefined;
  const storedConnection = door && decryptConnection(context, door);

  const health = await context.doorController.checkHealth(
    resolveConnection(input, storedConnection),
    AbortSignal.timeout(TEST_TIMEOUT_MS),
  );
  if (storedConnection && usesStoredCredentials(input, storedConnection))
    await trackAuthentication(context, door, health);
  return health;
}
