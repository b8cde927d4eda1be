import { createHmac } from 'node:crypto';
import type { Confirmation } from '@homeward/contracts/reconciliation';
import type { Context } from '../../context';
import { areSignaturesEqual } from '../../crypto/signatures';
import { ApiError } from '../../http/api-error';
import { findTerminalKeyVersion } from './terminal-key-repository';

/** Each compound has its own key, so one compound's terminal cannot confirm another's payments. */
export async function findTerminalKey(
  { database, keyring }: Context<'database' | 'keyring'>,
  compoundId: string,
): Promise<string | undefined> {
  const version = await findTerminalKeyVersion(database, compoundId);
  if (version === undefined) return undefined;
  return keyring.hashText(`terminalKey:${compoundId}:${version}`).toString('hex');
}

export function signConfirmation(confirmation: Confirmation, terminalKey: string): string {
  const { compoundId, paymentRef, transactionId, status, amountMinor } = confirmation;
  const message = [compoundId, paymentRef, transactionId, status, amountMinor].join('|');
  return createHmac('sha256', terminalKey).update(message).digest('hex');
}

export async function requireValidSignature(
  context: Context<'database' | 'keyring'>,
  confirmation: Confirmation,
  signature = '',
): Promise<void> {
  const terminalKey = await findTerminalKey(context, confirmation.compoundId);
  const expectedSignature = terminalKey && signConfirmation(confirmation, terminalKey);
  if (expectedSignature && areSignaturesEqual(signature.toLowerCase(), expectedSignature)) return;
  throw new ApiError('unauthenticated', 'X-Signature is missing or does not match the body');
}
