import type { CallRequest } from '@homeward/contracts/calls';
import { addMilliseconds, minutesToMilliseconds } from 'date-fns';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/api-error';
import type { AuthenticatedGateUnit } from '../../http/authorization';
import { getBindingStatus } from '../bindings/rules';
import { markPhotoAttached } from '../photos/repository';
import { storePhoto } from '../photos/service';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service';
import {
  type CallContext,
  changeCall,
  endCall,
  ringGuards,
  ringRecipients,
} from './lifecycle-service';
import { findResidence, listOccupants } from './participant-repository';
import {
  type Call,
  findCall,
  findLiveCallOfGateUnit,
  insertCall,
  lockCall,
  updateCall,
} from './repository';
import { RING_TIMEOUT_MS } from './rules';

/** Stops a prank at the gate from ringing a home again and again. The guards can always be called. */
const RESIDENCE_CALL_LIMIT: RateLimit = {
  name: 'callsPerResidence',
  maxHitCount: 6,
  windowMs: minutesToMilliseconds(5),
  errorCode: 'tooManyRequests',
};

/** A room that does not exist, or has no app user, rings the guards. The caller cannot tell. */
async function ringFirstRecipients(transaction: CallContext, call: Call): Promise<void> {
  const occupants = call.residenceId
    ? await listOccupants(transaction.database, call.residenceId)
    : [];
  const recipients = occupants.filter(
    (occupant) => getBindingStatus(occupant, call.startedAt) === 'active',
  );
  if (recipients.length > 0) await ringRecipients(transaction, call, recipients, 'resident');
  else await ringGuards(transaction, call);
}

/** Ends the gate unit's previous call, which a page reload can leave behind. */
export function startCall(
  context: CallContext & Context<'keyring'>,
  gateUnit: AuthenticatedGateUnit,
  { residence: room }: CallRequest,
): Promise<Call> {
  const { id: gateUnitId, compoundId, doorId } = gateUnit;
  const startedAt = context.clock.now();

  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    if (room)
      await consumeRateLimit(
        transaction,
        RESIDENCE_CALL_LIMIT,
        `${compoundId}:${room.unitId}:${room.roomNumber}`,
      );
    const previousCall = await findLiveCallOfGateUnit(database, gateUnitId);
    if (previousCall) await changeCall(transaction, previousCall.id, endCall);

    const residence = room && (await findResidence(database, { ...room, compoundId }));
    const expiresAt = addMilliseconds(startedAt, RING_TIMEOUT_MS);
    const call = await insertCall(database, {
      compoundId,
      doorId,
      gateUnitId,
      residenceId: residence?.id,
      startedAt,
      expiresAt,
    });
    if (!call)
      throw new ApiError('tooManyRequests', `Gate unit ${gateUnitId} is already starting a call`);
    return changeCall(transaction, call.id, ringFirstRecipients);
  });
}

export async function requireOwnCall(
  { database }: Context<'database'>,
  gateUnit: AuthenticatedGateUnit,
  callId: string,
): Promise<Call> {
  const call = await findCall(database, callId);
  return requireFound(call?.gateUnitId === gateUnit.id ? call : undefined, { callId });
}

/** Keeps the first snapshot of a call. */
export async function attachSnapshot(
  context: CallContext & Context<'keyring' | 'fileStorage'>,
  callId: string,
  upload: Buffer,
): Promise<void> {
  const snapshotPhotoId = await storePhoto(context, null, upload);
  await runTransaction(context, async (transaction) => {
    if ((await lockCall(transaction.database, callId))?.snapshotPhotoId) return;
    await updateCall(transaction.database, callId, { snapshotPhotoId });
    await markPhotoAttached(transaction.database, snapshotPhotoId);
  });
}
