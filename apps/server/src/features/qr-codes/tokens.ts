import { getQrWindow, signToken, type TokenSubject } from '@homeward/contracts/qr-codes';
import type { Context } from '../../context';
import { areSignaturesEqual } from '../../crypto/signatures';
import type { QrKeyVersion } from '../bindings/qr-key-repository';

export const PASS_PAGE_PATH = '/pass';

/** Keys are derived from the server's secret, so the database holds none. */
export function deriveQrKey(
  { keyring }: Context<'keyring'>,
  { id, qrKeyVersion }: QrKeyVersion,
): string {
  return keyring.hashText(`qrKey:${id}:${qrKeyVersion}`).toString('hex');
}

/** Accepts the token of the current window and of the previous one. */
export function isRotatingTokenValid(
  context: Context<'keyring' | 'clock'>,
  token: string,
  subject: TokenSubject,
  binding: QrKeyVersion,
): boolean {
  const key = deriveQrKey(context, binding);
  const currentWindow = getQrWindow(context.clock.now().getTime());
  return [currentWindow, currentWindow - 1].some((window) =>
    areSignaturesEqual(token, signToken(subject, key, window)),
  );
}

/** For people who have no app: visitors and people on the allow list. */
export function createStaticToken({ keyring }: Context<'keyring'>, subject: TokenSubject): string {
  return signToken(subject, keyring.hashText('staticToken').toString('hex'));
}

export function isStaticTokenValid(
  context: Context<'keyring'>,
  token: string,
  subject: TokenSubject,
): boolean {
  return areSignaturesEqual(token, createStaticToken(context, subject));
}

export function createPassUrl(
  context: Context<'keyring' | 'config'>,
  subject: TokenSubject,
): string {
  return `${context.config.publicUrl}${PASS_PAGE_PATH}/${createStaticToken(context, subject)}`;
}
