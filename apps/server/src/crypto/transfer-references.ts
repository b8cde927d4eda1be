import { generateDigits } from './tokens';

const PREFIX = 'HW';
const DIGIT_COUNT = 10;
const REFERENCE_PATTERN = new RegExp(`${PREFIX}(?:[ -]*\\d){${DIGIT_COUNT}}`, 'gi');

/** Random, so that a mistyped reference is very unlikely to be another payment's. */
export function generateTransferReference(): string {
  return PREFIX + generateDigits(DIGIT_COUNT);
}

/** Accepts lower case, full-width characters, spaces and hyphens. */
export function findTransferReferences(text: string): string[] {
  const matches = text.normalize('NFKC').match(REFERENCE_PATTERN) ?? [];
  return matches.map((match) => PREFIX + match.replace(/\D/g, ''));
}
