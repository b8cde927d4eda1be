import { z } from 'zod';
import { callSignalSchema, gateCallSchema, incomingCallSchema } from '../calls';
import { idSchema } from '../common';
import { notificationSchema } from '../notifications';

export const REALTIME_PATH = '/api/v1/realtime';

/** The server closes the WebSocket with this code when the session is invalid or revoked. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** A group of queries that a `dataChanged` event makes the app refetch. */
export type Topic =
  | 'account'
  | 'sessions'
  | 'bindings'
  | 'household'
  | 'applications'
  | 'residents'
  | 'doors'
  | 'openEvents'
  | 'credentials'
  | 'visitorPasses'
  | 'personLists'
  | 'gateUnits'
  | 'callHistory'
  | 'cameras'
  | 'alarms'
  | 'emergencyContacts'
  | 'specialCare'
  | 'tickets'
  | 'notices'
  | 'phones'
  | 'posts'
  | 'notifications'
  | 'notificationPreferences'
  | 'faceEnrollments'
  | 'faceTerminals'
  | 'faceAlerts'
  | 'bills'
  | 'shop'
  | 'roster'
  | 'compoundSettings'
  | 'staff'
  | 'map';

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), sessionToken: z.string() }),
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('acknowledge'), notificationId: idSchema }),
  callSignalSchema,
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const serverEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('dataChanged'), topics: z.array(z.string()) }),
  z.object({ type: z.literal('notification'), notification: notificationSchema }),
  z.object({ type: z.literal('incomingCallChanged'), call: incomingCallSchema }),
  z.object({ type: z.literal('gateCallChanged'), call: gateCallSchema }),
  callSignalSchema,
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;
