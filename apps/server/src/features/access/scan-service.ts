import {
  type Credential,
  type GateVerdict,
  publicDenialReasonSchema,
} from '@homeward/contracts/access';
import type { Context } from '../../context';
import { requireFound } from '../../http/api-error';
import { findControlledDoor } from '../doors/controller-repository';
import type { OpenDeadline } from './deadline';
import { identifyCredential } from './identification';
import type { RequestKey } from './open-event-repository';
import { type OpenContext, openDoor, type OpenOutcome } from './open-service';

interface Scan extends RequestKey {
  /** The compound of the gate unit or guard. */
  compoundId: string;
  doorId: string;
  credential: Credential;
  deadline: OpenDeadline;
}

export async function openDoorByScan(
  context: OpenContext & Context<'realtimeBus'>,
  scan: Scan,
): Promise<OpenOutcome> {
  const { compoundId, doorId, credential, ...request } = scan;
  const foundDoor = await findControlledDoor(context.database, doorId);
  const door = requireFound(foundDoor?.compoundId === compoundId ? foundDoor : undefined, {
    doorId,
  });

  const identification = await identifyCredential(context, { ...request, door }, credential);
  return openDoor(context, { ...request, ...identification, door });
}

export function toGateVerdict(outcome: OpenOutcome): GateVerdict {
  if (outcome.result !== 'denied') return outcome;
  return {
    result: 'denied',
    denialReason: publicDenialReasonSchema.safeParse(outcome.denialReason).data ?? 'doorNotGranted',
  };
}
