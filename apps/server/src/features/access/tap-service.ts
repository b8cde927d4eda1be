import { requireFound } from '../../http/api-error';
import type { CallContext } from '../calls/lifecycle-service';
import { recordDoorOpened, requireLiveCallAtDoor } from '../calls/phone-service';
import { findControlledDoor } from '../doors/controller-repository';
import type { OpenDeadline } from './deadline';
import { findHolderWithDoor } from './holder-repository';
import { type OpenContext, openDoor, type OpenOutcome } from './open-service';

interface Tap {
  userId: string;
  bindingId: string;
  doorId: string;
  requestId: string;
  callId?: string;
  deadline: OpenDeadline;
}

export async function openDoorByTap(
  context: OpenContext & CallContext,
  tap: Tap,
): Promise<OpenOutcome> {
  const { userId, bindingId, doorId, callId, requestId, deadline } = tap;
  if (callId) await requireLiveCallAtDoor(context, { callId, userId }, doorId);
  const match = await findHolderWithDoor(context.database, {
    doorId,
    bindingId,
    now: context.clock.now(),
  });
  // A request with an unknown binding is logged at its door too.
  const door = match?.door ?? (await findControlledDoor(context.database, doorId));

  const outcome = await openDoor(context, {
    door: requireFound(door, { doorId }),
    holder: match?.holder.userId === userId ? match.holder : undefined,
    method: callId ? 'video' : 'tap',
    requesterId: userId,
    requestId,
    deadline,
  });
  if (callId && outcome.result === 'ok') await recordDoorOpened(context, callId);
  return outcome;
}
