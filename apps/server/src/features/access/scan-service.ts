import {
  type Credential,
  type GateVerdict,
  publicDenialReasonSchema,
} from '@homeward/contracts/access';
import type { Context } from '../../context';
import { requireFound } from '../../http/api-error';
import type { ControlledDoor } from '../../ports/door-controller';
import { findControlledDoor } from '../doors/controller-repository';
import type { OpenDeadline } from './deadline';
import { identifyCredential } from './identification';
import type { RequestKey } from './open-event-repository';
import { type OpenContext, openDoor, type OpenOutcome } from './open-service';

interface Scan extends RequestKey {
  door: ControlledDoor;
  credential: Credential;
  deadline: OpenDeadline;
}

export async function requireCompoundDoor(
  { database }: Context<'database'>,
  { compoundId, doorId }: { compoundId: string; doorId: string },
): Promise<ControlledDoor> {
  const door = await findControlledDoor(database, doorId);
  return requireFound(door?.compoundId === compoundId ? door : undefined, { doorId });
}

export async function openDoorByScan(
  context: OpenContext & Context<'realtimeBus'>,
  { credential, ...request }: Scan,
): Promise<OpenOutcome> {
  const identification = await identifyCredential(context, request, credential);
  return openDoor(context, { ...request, ...identification });
}

export function toGateVerdict(outcome: OpenOutcome): GateVerdict {
  if (outcome.result !== 'denied') return outcome;
  return {
    result: 'denied',
    denialReason: publicDenialReasonSchema.safeParse(outcome.denialReason).data ?? 'doorNotGranted',
  };
}
