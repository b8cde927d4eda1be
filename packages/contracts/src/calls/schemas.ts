import { z } from 'zod';
import { idSchema, requestIdSchema, timestampSchema } from '../common';
import { addressSchema, roomNumberSchema } from '../compounds';

export const callParamsSchema = z.object({ callId: idSchema });

const callStatusSchema = z.enum(['ringing', 'connected', 'ended']);
export type CallStatus = z.infer<typeof callStatusSchema>;

/** The argument of the RTCPeerConnection constructor. */
const peerConfigurationSchema = z.object({
  iceServers: z.array(
    z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() }),
  ),
  iceTransportPolicy: z.enum(['all', 'relay']),
});
export type PeerConfiguration = z.infer<typeof peerConfigurationSchema>;

const sessionDescriptionSchema = z.object({ type: z.enum(['offer', 'answer']), sdp: z.string() });
export type SessionDescription = z.infer<typeof sessionDescriptionSchema>;

const iceCandidateSchema = z.object({
  candidate: z.string(),
  sdpMid: z.string().nullish(),
  sdpMLineIndex: z.int().nullish(),
});
export type IceCandidate = z.infer<typeof iceCandidateSchema>;

export const signalSchema = z.union([sessionDescriptionSchema, iceCandidateSchema]);
export type Signal = z.infer<typeof signalSchema>;

/** Passes between the gate unit and one phone. `bindingId` and `peerId` name the phone's end. */
export const callSignalSchema = z.object({
  type: z.literal('callSignal'),
  callId: idSchema,
  bindingId: idSchema,
  peerId: requestIdSchema,
  signal: signalSchema,
});
export type CallSignal = z.infer<typeof callSignalSchema>;

export const callAnswerSchema = callSignalSchema.pick({ peerId: true });

/** Without a residence, the call goes to the guards. */
export const callRequestSchema = z.object({
  residence: z.object({ unitId: idSchema, roomNumber: roomNumberSchema }).optional(),
});
export type CallRequest = z.output<typeof callRequestSchema>;

export const gateCallSchema = z.object({
  id: idSchema,
  status: callStatusSchema,
  /** The time until the server ends the call. */
  remainingMs: z.int(),
  answeredByBindingId: idSchema.nullable(),
  answeredByPeerId: z.string().nullable(),
  isDoorOpened: z.boolean(),
  peerConfiguration: peerConfigurationSchema,
});
export type GateCall = z.infer<typeof gateCallSchema>;

export const incomingCallSchema = gateCallSchema.extend({
  /** The binding through which the user was called. */
  bindingId: idSchema,
  hasDeclined: z.boolean(),
  doorId: idSchema,
  doorName: z.string(),
  /** Null for a call to the guards. */
  address: addressSchema.nullable(),
});
export type IncomingCall = z.infer<typeof incomingCallSchema>;

export const callRecordSchema = incomingCallSchema
  .pick({ id: true, doorName: true, address: true })
  .extend({
    outcome: z.enum(['opened', 'answered', 'answeredElsewhere', 'declined', 'missed']),
    hasSnapshot: z.boolean(),
    startedAt: timestampSchema,
  });
export type CallRecord = z.input<typeof callRecordSchema>;

function getProgress({ status, isDoorOpened }: GateCall): number {
  return callStatusSchema.options.indexOf(status) + Number(isDoorOpened);
}

/** A response and an event can arrive in either order. A call only moves forward. */
export function selectLaterState<State extends GateCall>(
  current: State | undefined,
  received: State,
): State {
  return current && getProgress(current) > getProgress(received) ? current : received;
}
