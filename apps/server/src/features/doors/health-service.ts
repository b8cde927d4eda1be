import { type DeviceHealth, isHealthy } from '@homeward/contracts/doors';
import { subSeconds } from 'date-fns';
import pMap from 'p-map';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { publishDataChanged } from '../../realtime/realtime-bus';
import type { ControlledDoor } from '../../ports/door-controller';
import { listStaffUserIds } from '../bindings/actor-repository';
import { notifyUsers } from '../notifications/service';
import {
  claimUnreportedOutages,
  listControlledDoors,
  setDoorOnline,
} from './controller-repository';
import { decryptConnection, getDeviceKey, trackAuthentication } from './controller-service';
import { buildDoorsOffline } from './messages';
import { listDoorUserIds } from './repository';
import { hasRejectedCredentials } from './rules';

export const HEALTH_CHECK_INTERVAL_MS = 10_000;
const PROBE_TIMEOUT_MS = 2_000;
const MAX_CONCURRENT_PROBES = 200;
const OUTAGE_REPORT_DELAY_SECONDS = 60;

type HealthContext = Context<'database' | 'clock' | 'realtimeBus' | 'keyring' | 'doorController'>;

async function probeDoor(context: HealthContext, door: ControlledDoor): Promise<DeviceHealth> {
  const health = await context.doorController.checkHealth(
    decryptConnection(context, door),
    AbortSignal.timeout(PROBE_TIMEOUT_MS),
  );
  await trackAuthentication(context, door, health);
  return health;
}

/** Probes twice, because an offline door denies every request. A password is tried only once. */
async function isDoorOnline(context: HealthContext, door: ControlledDoor): Promise<boolean> {
  const health = await probeDoor(context, door);
  if (health === 'authenticationFailed') return false;
  return isHealthy(health) || isHealthy(await probeDoor(context, door));
}

function reportOutages(context: HealthContext): Promise<void> {
  const offlineSince = subSeconds(context.clock.now(), OUTAGE_REPORT_DELAY_SECONDS);
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    for (const { compoundId, doorNames } of await claimUnreportedOutages(database, offlineSince)) {
      const userIds = await listStaffUserIds(database, compoundId, ['guard', 'customerService']);
      await notifyUsers(transaction, userIds, buildDoorsOffline(compoundId, doorNames));
    }
  });
}

export async function checkDoorHealth(context: HealthContext): Promise<void> {
  const { database, clock } = context;
  const changedDoorIds: string[] = [];
  const probesByDeviceKey = new Map<string, Promise<boolean>>();

  /** The doors of one device share a probe, so that it receives a wrong password once. */
  async function probeOnce(door: ControlledDoor): Promise<boolean> {
    if (hasRejectedCredentials(door.authenticationFailureCount)) return false;
    const deviceKey = getDeviceKey(context, door);
    const probe = probesByDeviceKey.get(deviceKey) ?? isDoorOnline(context, door);
    probesByDeviceKey.set(deviceKey, probe);
    return probe;
  }

  async function updateDoorStatus(door: ControlledDoor): Promise<void> {
    const online = await probeOnce(door);
    if (online === door.online) return;
    await setDoorOnline(database, door.id, { online, now: clock.now() });
    changedDoorIds.push(door.id);
  }

  const doors = await listControlledDoors(database);
  await pMap(doors, updateDoorStatus, { concurrency: MAX_CONCURRENT_PROBES, stopOnError: false });
  if (changedDoorIds.length > 0) {
    publishDataChanged(context, await listDoorUserIds(database, changedDoorIds), ['doors']);
  }
  await reportOutages(context);
}
