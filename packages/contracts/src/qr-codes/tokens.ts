import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { timestampSchema } from '../common';

export const QR_WINDOW_MS = 60_000;

const SIGNATURE_BYTES = 16;
const TOKEN_PATTERN = /^HW-([A-Z])-([0-9A-F]{32})-[0-9A-F]{32}$/;

/** The letter that names a token's kind. */
export const TOKEN_KINDS = {
  resident: 'R',
  healthCode: 'H',
  visitorPass: 'V',
  visitorPassLink: 'P',
  allowListEntry: 'A',
  allowListLink: 'L',
} as const;
const tokenKindSchema = z.enum(TOKEN_KINDS);

export interface TokenSubject {
  kind: z.infer<typeof tokenKindSchema>;
  /** A UUID, with or without hyphens. */
  id: string;
}

export function getQrWindow(epochMs: number): number {
  return Math.floor(epochMs / QR_WINDOW_MS);
}

/**
 * Returns the subject with its HMAC under the hexadecimal `key`. Upper case gives the smallest QR
 * code. A token that does not rotate has no `window`.
 */
export function signToken({ kind, id }: TokenSubject, key: string, window = 0): string {
  const prefix = `HW-${kind}-${id.replaceAll('-', '')}`.toUpperCase();
  const signature = hmac(sha256, hexToBytes(key), utf8ToBytes(`${prefix}:${window}`));
  return `${prefix}-${bytesToHex(signature.subarray(0, SIGNATURE_BYTES)).toUpperCase()}`;
}

/** Reads the subject without verifying the signature. */
export function parseToken(token: string): TokenSubject | null {
  const [, letter, id] = TOKEN_PATTERN.exec(token) ?? [];
  const kind = tokenKindSchema.safeParse(letter).data;
  return kind && id ? { kind, id } : null;
}

export const qrKeySchema = z.object({ key: z.string(), serverTime: timestampSchema });
