import { z } from 'zod';
import {
  createParagraphSchema,
  idSchema,
  type Localized,
  reportAs,
  requestIdSchema,
  timestampSchema,
} from '../common';
import { addressSchema } from '../compounds';
import { coordinatesSchema, positionSchema } from '../maps';

export const ALARM_ESCALATION_DELAY_MS = 60_000;
export const MAX_ALARM_NOTE_LENGTH = 200;

export const alarmTypeSchema = z.enum(['medical', 'fire', 'intrusion', 'other']);
export type AlarmType = z.infer<typeof alarmTypeSchema>;

/** Notifications and screens use the same titles. */
export const ALARM_TITLES: Record<AlarmType, Localized> = {
  medical: { zh: '医疗求助', en: 'Medical alarm' },
  fire: { zh: '火情报警', en: 'Fire alarm' },
  intrusion: { zh: '入侵报警', en: 'Intrusion alarm' },
  other: { zh: '紧急求助', en: 'Help requested' },
};

const alarmStatusSchema = z.enum(['raised', 'accepted', 'closed']);
export type AlarmStatus = z.infer<typeof alarmStatusSchema>;

export const alarmOutcomeSchema = z.enum(
  ['resolved', 'handedOver', 'falseAlarm', 'notFound'],
  reportAs('selectionRequired'),
);

export const alarmParamsSchema = z.object({ alarmId: idSchema });
export const compoundAlarmParamsSchema = alarmParamsSchema.extend({ compoundId: idSchema });

export const alarmRequestSchema = z.object({
  requestId: requestIdSchema,
  type: alarmTypeSchema,
  position: positionSchema.optional(),
});
export type AlarmRequest = z.infer<typeof alarmRequestSchema>;

export const alarmUpdateSchema = alarmRequestSchema.omit({ requestId: true }).partial();
export type AlarmUpdate = z.infer<typeof alarmUpdateSchema>;

export const alarmClosureSchema = z.object({
  outcome: alarmOutcomeSchema,
  note: createParagraphSchema(MAX_ALARM_NOTE_LENGTH).optional(),
});
export type AlarmClosure = z.infer<typeof alarmClosureSchema>;

/** An alarm as its sender, their emergency contacts and the responsible staff see it. */
export const alarmSchema = z.object({
  id: idSchema,
  compoundId: idSchema,
  type: alarmTypeSchema,
  status: alarmStatusSchema,
  senderName: z.string().nullable(),
  senderPhoneNumber: z.string().nullable(),
  /** Null when the sender is staff, or has deleted their account. */
  address: addressSchema.nullable(),
  careNote: z.string().nullable(),
  position: positionSchema.nullable(),
  /** Null without a position or without a fence. */
  insideFence: z.boolean().nullable(),
  /** The building nearest to a position inside the fence, and otherwise the sender's own. */
  buildingName: z.string().nullable(),
  buildingCoordinates: coordinatesSchema.nullable(),
  notifiedStaffCount: z.int(),
  notifiedContactCount: z.int(),
  createdAt: timestampSchema,
  escalatedAt: timestampSchema.nullable(),
  mistakeReportedAt: timestampSchema.nullable(),
  acceptedAt: timestampSchema.nullable(),
  acceptedByName: z.string().nullable(),
  closedAt: timestampSchema.nullable(),
  outcome: alarmOutcomeSchema.nullable(),
  closingNote: z.string().nullable(),
  /** The caller sent it. */
  isOwn: z.boolean(),
  /** The caller can accept and close it. */
  canHandle: z.boolean(),
});
export type Alarm = z.input<typeof alarmSchema>;

export const alarmSummarySchema = alarmSchema.pick({
  id: true,
  type: true,
  status: true,
  address: true,
  outcome: true,
  createdAt: true,
});
export type AlarmSummary = z.input<typeof alarmSummarySchema>;

/** An open alarm on the map. Without `hasDetails`, it is precise only to a building. */
export const alarmMarkerSchema = alarmSchema
  .pick({ id: true, type: true, status: true, address: true, buildingName: true, createdAt: true })
  .extend({ coordinates: coordinatesSchema.nullable(), hasDetails: z.boolean() });
export type AlarmMarker = z.input<typeof alarmMarkerSchema>;
