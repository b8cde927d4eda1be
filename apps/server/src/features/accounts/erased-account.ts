import { type Account, formatPhoneNumber } from '@homeward/contracts/accounts';

/** What each feature receives to erase its part of an account. */
export interface ErasedAccount {
  userId: string;
  /** Includes removed bindings. */
  bindingIds: string[];
  sessionIds: string[];
  /** A regular expression that matches the name, phone number and email address in free text. */
  identityPattern: string;
}

/** The lookarounds keep the name `Li` from matching inside `light`. */
function toWordPattern(text: string): string {
  return `(?<![a-z])${text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}(?![a-z])`;
}

/** The pattern is valid in JavaScript and PostgreSQL. Match it without case sensitivity. */
export function buildIdentityPattern({
  displayName,
  phoneNumber,
  email,
}: Pick<Account, 'displayName' | 'phoneNumber' | 'email'>): string {
  const digits = formatPhoneNumber(phoneNumber).replace(/\D/g, '');
  const words = [email, displayName].filter((text) => text !== null);
  return [...words.map(toWordPattern), Array.from(digits).join('[ -]?')].join('|');
}
