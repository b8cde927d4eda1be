import type { Language } from '@homeward/contracts/common';
import {
  VERIFICATION_CODE_LENGTH,
  VERIFICATION_CODE_RESEND_DELAY_MS,
} from '@homeward/contracts/verification-codes';
import { addMinutes, hoursToMilliseconds } from 'date-fns';
import type { Context } from '../../context';
import { generateDigits } from '../../crypto/tokens';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import { consumeRateLimit, type RateLimit, refundRateLimit } from '../rate-limits/service';
import { buildCodeEmail, type CodePurpose } from './messages';
import { deleteMatchingCode, recordAttempt, upsertCode } from './repository';

const CODE_LIFETIME_MINUTES = 5;
const MAX_ATTEMPT_COUNT = 5;

const RESEND_LIMIT: RateLimit = {
  name: 'codeResend',
  maxHitCount: 1,
  windowMs: VERIFICATION_CODE_RESEND_DELAY_MS,
  errorCode: 'resendTooSoon',
};
const DAILY_LIMIT: RateLimit = {
  name: 'codesPerDay',
  maxHitCount: 10,
  windowMs: hoursToMilliseconds(24),
  errorCode: 'dailyCodeLimitReached',
};
const SEND_LIMITS = [RESEND_LIMIT, DAILY_LIMIT];

export type SendCodeContext = Context<
  'database' | 'realtimeBus' | 'clock' | 'keyring' | 'emailSender' | 'logger'
>;

export interface CodeSubject {
  purpose: CodePurpose;
  /** The phone number or user ID that has one live code, and that the limits count. */
  requester: string;
  /** The phone number or email address whose ownership the code proves. */
  claim: string;
}

function getSubjectKey({ purpose, requester }: CodeSubject): string {
  return `${purpose}:${requester}`;
}

function hashCode(
  { keyring }: Context<'keyring'>,
  subject: CodeSubject,
  code: string,
): { subjectHash: Buffer; codeHash: Buffer } {
  return {
    subjectHash: keyring.hashText(getSubjectKey(subject)),
    codeHash: keyring.hashText(`${getSubjectKey(subject)}:${subject.claim}:${code}`),
  };
}

/**
 * Reports an SMTP outage, but not an undeliverable address: for a sign-in code, that difference
 * would reveal whether the account has an email address.
 */
export async function sendVerificationCode(
  context: SendCodeContext,
  subject: CodeSubject,
  { address, language }: { address: string | null; language: Language },
): Promise<void> {
  const code = generateDigits(VERIFICATION_CODE_LENGTH);
  await runTransaction(context, async (transaction) => {
    for (const limit of SEND_LIMITS)
      await consumeRateLimit(transaction, limit, getSubjectKey(subject));
    const expiresAt = addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES);
    await upsertCode(transaction.database, hashCode(context, subject, code), expiresAt);
  });

  const email = buildCodeEmail(subject.purpose, code, CODE_LIFETIME_MINUTES)[language];
  try {
    const result = address && (await context.emailSender.sendEmail({ to: address, ...email }));
    if (result !== 'accepted') context.logger.warn(`A ${subject.purpose} code is undeliverable`);
  } catch (error) {
    context.logger.error({ err: error }, `Sending a ${subject.purpose} code failed`);
    // The code is deleted first, or an outage would allow unlimited guesses at fresh codes.
    await deleteMatchingCode(context.database, hashCode(context, subject, code));
    await refundRateLimit(context, RESEND_LIMIT, getSubjectKey(subject));
    throw new ApiError('emailUnavailable', 'The SMTP relay did not accept the email');
  }
}

/** Throws the same error for a wrong, expired, used or exhausted code. */
export async function consumeVerificationCode(
  context: Context<'database' | 'clock' | 'keyring'>,
  subject: CodeSubject,
  code: string,
): Promise<void> {
  const hashedCode = hashCode(context, subject, code);
  const attempt = await recordAttempt(context.database, hashedCode.subjectHash);
  const isAttemptAllowed =
    attempt !== undefined &&
    attempt.attemptCount <= MAX_ATTEMPT_COUNT &&
    attempt.expiresAt > context.clock.now();

  if (!isAttemptAllowed || !(await deleteMatchingCode(context.database, hashedCode))) {
    throw new ApiError('verificationCodeInvalid', 'The code is wrong, expired or already used');
  }
}
