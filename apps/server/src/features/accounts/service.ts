import type { Account } from '@homeward/contracts/accounts';
import type { Context } from '../../context';
import { publishDataChanged } from '../../realtime/realtime-bus';
import {
  type CodeSubject,
  consumeVerificationCode,
  type SendCodeContext,
  sendVerificationCode,
} from '../verification-codes/service';
import { getAccount, updateUser } from './repository';

function getEmailCodeSubject(userId: string, email: string): CodeSubject {
  return { purpose: 'emailVerification', requester: userId, claim: email };
}

export async function updateAccount(
  context: Context<'database' | 'realtimeBus'>,
  userId: string,
  changes: Partial<Pick<Account, 'displayName' | 'language' | 'email'>>,
): Promise<Account> {
  const account = await updateUser(context.database, userId, changes);
  publishDataChanged(context, [userId], ['account']);
  return account;
}

export async function sendEmailCode(
  context: SendCodeContext,
  userId: string,
  email: string,
): Promise<void> {
  const { language } = await getAccount(context.database, userId);
  await sendVerificationCode(context, getEmailCodeSubject(userId, email), {
    address: email,
    language,
  });
}

export async function confirmEmail(
  context: Context<'database' | 'realtimeBus' | 'clock' | 'keyring'>,
  userId: string,
  { email, verificationCode }: { email: string; verificationCode: string },
): Promise<Account> {
  await consumeVerificationCode(context, getEmailCodeSubject(userId, email), verificationCode);
  return updateAccount(context, userId, { email });
}
