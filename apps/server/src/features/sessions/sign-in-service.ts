import type { signInCodeRequestSchema, signInRequestSchema } from '@homeward/contracts/sessions';
import { hoursToMilliseconds } from 'date-fns';
import type { z } from 'zod';
import type { Context } from '../../context';
import { findAccountByPhoneNumber, upsertUser } from '../accounts/repository';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service';
import {
  type CodeSubject,
  consumeVerificationCode,
  type SendCodeContext,
  sendVerificationCode,
} from '../verification-codes/service';
import { getCarrierAddress } from '../accounts/carrier-address';
import { createSession } from './service';

/** High enough for a sign-up day on which a compound's residents share one Wi-Fi address. */
const IP_ADDRESS_LIMIT: RateLimit = {
  name: 'signInCodesPerIpAddress',
  maxHitCount: 500,
  windowMs: hoursToMilliseconds(1),
  errorCode: 'tooManyRequests',
};

function getSignInSubject(phoneNumber: string): CodeSubject {
  return { purpose: 'signIn', requester: phoneNumber, claim: phoneNumber };
}

export async function sendSignInCode(
  context: SendCodeContext & Context<'config'>,
  { phoneNumber, channel, language }: z.output<typeof signInCodeRequestSchema>,
  ipAddress: string,
): Promise<void> {
  await consumeRateLimit(context, IP_ADDRESS_LIMIT, ipAddress);

  const account = await findAccountByPhoneNumber(context.database, phoneNumber);
  const address =
    channel === 'default' && account?.email
      ? account.email
      : getCarrierAddress(phoneNumber, context.config.smsGatewayDomain);
  await sendVerificationCode(context, getSignInSubject(phoneNumber), { address, language });
}

export async function signInWithCode(
  context: Context<'database' | 'clock' | 'keyring' | 'realtimeBus'>,
  { phoneNumber, signInCode, deviceName, language }: z.output<typeof signInRequestSchema>,
): Promise<{ sessionToken: string }> {
  await consumeVerificationCode(context, getSignInSubject(phoneNumber), signInCode);
  const userId = await upsertUser(context.database, { phoneNumber, language });
  return { sessionToken: await createSession(context, userId, deviceName ?? null) };
}
