import type { Building } from '@homeward/contracts/compounds';
import {
  GATE_UNIT_PAGE_PATH,
  type GateSite,
  type gateUnitSchema,
  PAIRING_CODE_LENGTH,
  type pairingCodeSchema,
} from '@homeward/contracts/gate-units';
import { addMinutes, minutesToMilliseconds, subSeconds } from 'date-fns';
import type { z } from 'zod';
import type { Context } from '../../context';
import { generateDigits, generateToken, hashToken } from '../../crypto/tokens';
import { runTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/api-error';
import type { Actor, AuthenticatedGateUnit } from '../../http/authorization';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { recordAuditEntry } from '../audit-log/service';
import { listStaffUserIds } from '../bindings/actor-repository';
import { findCompoundDetail, getCompoundProfile } from '../compounds/repository';
import { findControlledDoor } from '../doors/controller-repository';
import { requireCompoundDoors } from '../doors/service';
import { getSnapshotMatching } from '../face-alerts/setting-repository';
import { consumeRateLimit, type RateLimit, refundRateLimit } from '../rate-limits/service';
import {
  deleteExpiredPairingCodes,
  deleteGateUnit,
  insertGateUnit,
  listExtraRoomCharacters,
  listPairedGateUnits,
  listUnitIdsOfDoor,
  redeemPairingCode,
  updateLastSeenAt,
} from './repository';

const PAIRING_CODE_LIFETIME_MINUTES = 10;
/** A gate unit requests its site every 10 s. */
const OFFLINE_AFTER_SECONDS = 35;

const PAIRING_FAILURE_LIMIT: RateLimit = {
  name: 'pairingFailures',
  maxHitCount: 10,
  windowMs: minutesToMilliseconds(15),
  errorCode: 'tooManyRequests',
};

type GateUnitContext = Context<'database' | 'clock' | 'keyring' | 'config' | 'realtimeBus'>;

function hashPairingCode({ keyring }: GateUnitContext, pairingCode: string): Buffer {
  return keyring.hashText(`pairingCode:${pairingCode}`);
}

async function publishGateUnitsChanged(
  context: GateUnitContext,
  compoundId: string,
): Promise<void> {
  publishDataChanged(context, await listStaffUserIds(context.database, compoundId, ['admin']), [
    'gateUnits',
  ]);
}

export function createPairingCode(
  context: GateUnitContext,
  admin: Actor,
  doorId: string,
): Promise<z.output<typeof pairingCodeSchema>> {
  const { compoundId } = admin;
  const now = context.clock.now();
  const pairingCode = generateDigits(PAIRING_CODE_LENGTH);
  const expiresAt = addMinutes(now, PAIRING_CODE_LIFETIME_MINUTES);

  return runTransaction(context, async (transaction) => {
    await requireCompoundDoors(transaction, compoundId, [doorId]);
    await deleteExpiredPairingCodes(transaction.database, now);
    const { id: gateUnitId } = await insertGateUnit(transaction.database, {
      compoundId,
      doorId,
      pairingCodeHash: hashPairingCode(context, pairingCode),
      pairingExpiresAt: expiresAt,
      lastSeenAt: now,
    });
    await recordAuditEntry(transaction, admin, {
      action: 'gateUnitAdded',
      subjectId: doorId,
      details: { gateUnitId },
    });
    return {
      gateUnitId,
      pairingCode,
      expiresAt,
      pageUrl: context.config.publicUrl + GATE_UNIT_PAGE_PATH,
    };
  });
}

export async function pairGateUnit(
  context: GateUnitContext,
  pairingCode: string,
  ipAddress: string,
): Promise<{ gateUnitKey: string }> {
  await consumeRateLimit(context, PAIRING_FAILURE_LIMIT, ipAddress);
  const gateUnitKey = generateToken();
  const gateUnit = await redeemPairingCode(context.database, {
    pairingCodeHash: hashPairingCode(context, pairingCode),
    keyHash: hashToken(gateUnitKey),
    now: context.clock.now(),
  });
  if (!gateUnit) throw new ApiError('pairingCodeInvalid', 'pairingCode is wrong, used or expired');

  await refundRateLimit(context, PAIRING_FAILURE_LIMIT, ipAddress);
  await publishGateUnitsChanged(context, gateUnit.compoundId);
  return { gateUnitKey };
}

export async function listGateUnits(
  { database, clock }: GateUnitContext,
  compoundId: string,
): Promise<z.output<typeof gateUnitSchema>[]> {
  const offlineCutoff = subSeconds(clock.now(), OFFLINE_AFTER_SECONDS);
  const gateUnits = await listPairedGateUnits(database, compoundId);
  return gateUnits.map((gateUnit) => ({
    ...gateUnit,
    online: gateUnit.lastSeenAt > offlineCutoff,
  }));
}

export function revokeGateUnit(
  context: GateUnitContext,
  admin: Actor,
  gateUnitId: string,
): Promise<void> {
  const filter = { id: gateUnitId, compoundId: admin.compoundId };
  return runTransaction(context, async (transaction) => {
    const { doorId } = requireFound(await deleteGateUnit(transaction.database, filter), filter);
    await recordAuditEntry(transaction, admin, {
      action: 'gateUnitRevoked',
      subjectId: doorId,
      details: { gateUnitId },
    });
    await publishGateUnitsChanged(transaction, admin.compoundId);
    transaction.realtimeBus.publishMessage({
      kind: 'sessionRevoked',
      userId: gateUnitId,
      sessionId: gateUnitId,
    });
  });
}

function filterUnits(buildings: Building[], unitIds: string[]): Building[] {
  return buildings
    .map((building) => ({
      ...building,
      units: building.units.filter((unit) => unitIds.includes(unit.id)),
    }))
    .filter((building) => building.units.length > 0);
}

/** Also records that the gate unit is online. */
export async function getGateSite(
  { database, clock }: GateUnitContext,
  { id, compoundId, doorId }: AuthenticatedGateUnit,
): Promise<GateSite> {
  await updateLastSeenAt(database, id, clock.now());
  const compound = await getCompoundProfile(database, compoundId);
  const door = requireFound(await findControlledDoor(database, doorId), { doorId });
  const { buildings } = requireFound(await findCompoundDetail(database, compoundId), {
    compoundId,
  });
  const unitIds = await listUnitIdsOfDoor(database, doorId);

  return {
    ...compound,
    ...(await getSnapshotMatching(database, compoundId)),
    compoundName: compound.name,
    doorName: door.name,
    isDoorOnline: door.online,
    buildings: unitIds.length > 0 ? filterUnits(buildings, unitIds) : buildings,
    extraRoomCharacters: await listExtraRoomCharacters(database, compoundId),
  };
}
