import { timingSafeEqual } from 'node:crypto';
import { hashToken } from './tokens';

/** Compares in constant time. Hashing gives both sides the same length. */
export function areSignaturesEqual(first: string, second: string): boolean {
  return timingSafeEqual(hashToken(first), hashToken(second));
}
