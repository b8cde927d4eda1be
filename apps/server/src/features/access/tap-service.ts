import { requireFound } from '../../http/api-error';
import { findControlledDoor } from '../doors/controller-repository';
import { findBindingAccess } from './access-repository';
import type { OpenDeadline } from './deadline';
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
    findBindingAccess(context.database, tap),
  ]);

  return openDoor(context, {
    door: requireFound(door, { doorId }),
    binding: binding?.userId === userId ? binding : null,
    method: 'tap',
    requesterId: userId,
    requestId,
    deadline,
  });
}
