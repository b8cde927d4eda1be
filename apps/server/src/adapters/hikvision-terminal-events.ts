import type { TerminalCredential } from '@homeward/contracts/access';
import { cardNumberSchema } from '@homeward/contracts/cards';
import { parseJson } from '@homeward/contracts/common';
import { z } from 'zod';
import type { TerminalEvent } from '../ports/face-terminal';
import { isapiIntegerSchema } from './isapi-client';

const ACCESS_MAJOR_EVENT_TYPE = 5;
const CARD_ACCEPTED = 1;
const FACE_ACCEPTED = 75;
/** The face was rejected, is not enrolled, or failed the liveness check. */
const FACE_FAILURES = [76, 80, 104];

const deliverySchema = z
  .object({ serialNo: isapiIntegerSchema, currentEvent: z.boolean(), remoteCheck: z.boolean() })
  .partial();

const detailsSchema = deliverySchema.extend({
  majorEventType: isapiIntegerSchema.default(ACCESS_MAJOR_EVENT_TYPE),
  subEventType: isapiIntegerSchema.default(0),
  employeeNoString: z.string().optional(),
  cardNo: z.string().optional(),
  QRCodeInfo: z.string().optional(),
  IDCardInfo: z.object({ IDCardNo: z.string() }).optional(),
});
type EventDetails = z.infer<typeof detailsSchema>;

/** Sources disagree on whether an ID card event has its delivery fields here or in the details. */
const envelopeSchema = deliverySchema.extend({
  dateTime: z.string().pipe(z.coerce.date()),
  AccessControllerEvent: detailsSchema.optional(),
  QRCodeEvent: detailsSchema.optional(),
  IDCardInfoEvent: detailsSchema.optional(),
});

const userNumberSchema = z.string().regex(/^\w{1,32}$/);

function getCredential(details: EventDetails): TerminalCredential | undefined {
  const { majorEventType, subEventType, QRCodeInfo } = details;
  if (majorEventType !== ACCESS_MAJOR_EVENT_TYPE) return undefined;
  if (FACE_FAILURES.includes(subEventType)) return { kind: 'face', userNumber: undefined };
  if (subEventType === FACE_ACCEPTED)
    return { kind: 'face', userNumber: userNumberSchema.safeParse(details.employeeNoString).data };
  if (QRCodeInfo) return { kind: 'qr', token: QRCodeInfo };

  const cardText = details.IDCardInfo?.IDCardNo ?? details.cardNo;
  if (!cardText) return undefined;
  return { kind: 'card', cardNumber: cardNumberSchema.safeParse(cardText).data ?? cardText };
}

export function parseEvent(text: string): TerminalEvent | undefined {
  const envelope = parseJson(envelopeSchema, text);
  if (!envelope) return undefined;
  const details =
    envelope.AccessControllerEvent ?? envelope.QRCodeEvent ?? envelope.IDCardInfoEvent;
  const { serialNo, currentEvent = true, remoteCheck = false } = { ...envelope, ...details };
  if (!details || serialNo === undefined) return undefined;

  return {
    serialNumber: serialNo,
    occurredAt: envelope.dateTime,
    credential: getCredential(details),
    needsDecision: remoteCheck,
    isStored: !currentEvent,
    hasOpened: !remoteCheck && [CARD_ACCEPTED, FACE_ACCEPTED].includes(details.subEventType),
  };
}

/** Gives no reason, because bystanders can read the terminal's screen. */
export function formatDecision(
  { serialNumber }: TerminalEvent,
  { isAllowed }: { isAllowed: boolean },
): object {
  return { RemoteCheck: { serialNo: serialNumber, checkResult: isAllowed ? 'success' : 'failed' } };
}
