import { requireFound } from '../../http/api-error';
import type { CallContext } from '../calls/lifecycle-service';
import { recordDoorOpened, requireLiveCallAtDoor } from '../calls/phone-service';
import { findControlledDoor } from '../doors/controller-repository';
import type { OpenDeadline } from './deadline';
import { findBindingHolder } from './holder-repository';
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
  const { userId, doorId, callId, requestId, deadline } = tap;
  if (callId) await requireLiveCallAtDoor(context, { callId, userId }, doorId);
  const [door, binding] = await Promise.all([
    findControlledDoor(context.database, doorId),
    findBindingHolder(context.database, { doorId, now: context.clock.now() }, tap.bindingId),
  ]);

  const outcome = await openDoor(context, {
    door: requireFound(door, { doorId }),
    holder: binding?.userId === userId ? binding : undefined,
    method: callId ? 'video' : 'tap',
    requesterId: userId,
    requestId,
    deadline,
  });
  if (callId && outcome.result === 'ok') await recordDoorOpened(context, callId);
  return outcome;
}
