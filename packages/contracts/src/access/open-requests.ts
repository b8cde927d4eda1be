import { z } from 'zod';
import { cardNumberSchema } from '../cards';
import { idSchema, requestIdSchema } from '../common';
import { roomNumberSchema } from '../compounds';
import { doorPasswordSchema } from '../passwords';
import { denialReasonSchema, openResultSchema } from './open-events';

/** The app shows a result within this time after a tap. */
export const DOOR_OPEN_TIMEOUT_MS = 5_000;
export const MAX_QR_TEXT_LENGTH = 200;

export const openRequestSchema = z.object({
  bindingId: idSchema,
  requestId: requestIdSchema,
  /** A live call at this door, which makes the method `video`. */
  callId: idSchema.optional(),
});

export const openResponseSchema = z.object({
  result: openResultSchema.extract(['ok', 'failed', 'timeout']),
});

const qrCredentialSchema = z.object({
  kind: z.literal('qr'),
  token: z.string().min(1).max(MAX_QR_TEXT_LENGTH),
});

const passwordCredentialSchema = z.object({
  kind: z.literal('password'),
  unitId: idSchema,
  roomNumber: roomNumberSchema,
  password: doorPasswordSchema,
});
export type PasswordCredential = z.infer<typeof passwordCredentialSchema>;

const cardCredentialSchema = z.object({ kind: z.literal('card'), cardNumber: cardNumberSchema });

export const gateScanSchema = z.object({
  requestId: requestIdSchema,
  credential: z.discriminatedUnion('kind', [
    qrCredentialSchema,
    passwordCredentialSchema,
    cardCredentialSchema,
  ]),
});
export type Credential = z.infer<typeof gateScanSchema>['credential'];

/** Only a face terminal can claim a face. Without `userNumber`, it did not recognize the person. */
export interface FaceCredential {
  kind: 'face';
  userNumber: string | undefined;
}

export type TerminalCredential = Exclude<Credential, PasswordCredential> | FaceCredential;

/** A guard's phone is not a card reader. */
export const guardScanSchema = z.object({
  requestId: requestIdSchema,
  doorId: idSchema,
  credential: z.discriminatedUnion('kind', [qrCredentialSchema, passwordCredentialSchema]),
});
export type GuardScan = z.infer<typeof guardScanSchema>;

/** Bystanders can read a gate unit, so it never learns a reason that concerns a person. */
export const publicDenialReasonSchema = denialReasonSchema.exclude([
  'personBlocked',
  'bindingNotApproved',
  'bindingSuspended',
  'bindingExpired',
]);

export const gateVerdictSchema = z.union([
  openResponseSchema,
  z.object({ result: z.literal('denied'), denialReason: publicDenialReasonSchema }),
]);
export type GateVerdict = z.infer<typeof gateVerdictSchema>;
