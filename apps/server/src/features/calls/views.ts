import type { GateCall, IncomingCall, PeerConfiguration } from '@homeward/contracts/calls';
import type { Context } from '../../context';
import { createTurnCredentials } from '../../crypto/turn-credentials';
import type { Call } from './repository';
import { getCallStatus, type Participant } from './rules';

type ViewContext = Context<'config' | 'clock'>;

function getPeerConfiguration({ config: { turn } }: ViewContext, call: Call): PeerConfiguration {
  if (!turn) return { iceServers: [], iceTransportPolicy: 'all' };
  const credentials = createTurnCredentials(turn.secret, call.id, call.startedAt);
  return {
    iceServers: [{ urls: turn.urls, ...credentials }],
    iceTransportPolicy: turn.isRelayOnly ? 'relay' : 'all',
  };
}

export function toGateCall(context: ViewContext, call: Call): GateCall {
  const { id, answeredByBindingId, answeredByPeerId, isDoorOpened } = call;
  const now = context.clock.now();
  return {
    id,
    status: getCallStatus(call, now),
    remainingMs: Math.max(0, call.expiresAt.getTime() - now.getTime()),
    answeredByBindingId,
    answeredByPeerId,
    isDoorOpened,
    peerConfiguration: getPeerConfiguration(context, call),
  };
}

export function toIncomingCall(
  context: ViewContext,
  call: Call,
  { bindingId, hasDeclined }: Participant,
): IncomingCall {
  const { doorId, doorName, address } = call;
  return { ...toGateCall(context, call), bindingId, hasDeclined, doorId, doorName, address };
}
