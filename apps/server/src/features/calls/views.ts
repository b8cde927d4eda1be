import { createHmac } from 'node:crypto';
import type { GateCall, IncomingCall, PeerConfiguration } from '@homeward/contracts/calls';
import { addMinutes, getUnixTime } from 'date-fns';
import type { Context } from '../../context';
import type { Call } from './repository';
import { getCallStatus, type Participant } from './rules';

/** Longer than any call. */
const TURN_CREDENTIAL_LIFETIME_MINUTES = 5;

type ViewContext = Context<'config' | 'clock'>;

/** Follows the REST API scheme that coturn's `use-auth-secret` implements. */
function getPeerConfiguration({ config: { turn } }: ViewContext, call: Call): PeerConfiguration {
  if (!turn) return { iceServers: [], iceTransportPolicy: 'all' };
  const username = `${getUnixTime(addMinutes(call.startedAt, TURN_CREDENTIAL_LIFETIME_MINUTES))}:${call.id}`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
  return {
    iceServers: [{ urls: turn.urls, username, credential }],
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
