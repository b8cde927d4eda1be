import { createHmac } from 'node:crypto';
import { addMinutes, getUnixTime } from 'date-fns';

/** Longer than any call. */
const LIFETIME_MINUTES = 5;

/** Follows the REST API scheme that coturn's `use-auth-secret` implements. */
export function createTurnCredentials(
  secret: string,
  subject: string,
  issuedAt: Date,
): { username: string; credential: string } {
  const username = `${getUnixTime(addMinutes(issuedAt, LIFETIME_MINUTES))}:${subject}`;
  return { username, credential: createHmac('sha1', secret).update(username).digest('base64') };
}
