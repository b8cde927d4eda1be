import { requireFound } from '../../http/api-error';
import { findControlledDoor } from '../doors/controller-repository';
import type { OpenDeadline } from './deadline';
import { findBindingHolder } from './holder-repository';
import { type OpenContext, openDoor, type OpenOutcome } from './open-service';

interface Tap {
  userId: string;
  bindingId: string;
  doorId: string;
  requestId: string;
  deadline: OpenDeadline;
}

export async function openDoorByTap(context: OpenContext, tap: Tap): Promise<OpenOutcome> {
  const { userId, doorId, requestId, deadline } = tap;
  const [door, binding] = await Promise.all([
    findControlledDoor(context.database, doorId),
    findBindingHolder(context.database, { doorId, now: context.clock.now() }, tap.bindingId),
  ]);

  return openDoor(context, {
    door: requireFound(door, { doorId }),
    holder: binding?.userId === userId ? binding : undefined,
    method: 'tap',
    requesterId: userId,
    requestId,
    deadline,
  });
}
