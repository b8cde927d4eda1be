import type { CallSignal } from '@homeward/contracts/calls';
import type { Context } from '../../context';
import { findCall } from './repository';
import { isInCall } from './rules';

/** Relays between a call's gate unit and one participant. Any other signal is dropped. */
export async function relaySignal(
  { database, clock, realtimeBus }: Context<'database' | 'clock' | 'realtimeBus'>,
  senderId: string,
  message: CallSignal,
): Promise<void> {
  const call = await findCall(database, message.callId);
  const participant = call?.participants.find(({ bindingId }) => bindingId === message.bindingId);
  if (!call || !participant || !isInCall(call, participant, clock.now())) return;

  const endpointIds = [call.gateUnitId, participant.userId];
  if (!endpointIds.includes(senderId)) return;
  realtimeBus.publishMessage({
    kind: 'event',
    userIds: endpointIds.filter((id) => id !== senderId),
    event: message,
  });
}
