import type { ErrorCode } from '@homeward/contracts/common';
import { addMilliseconds } from 'date-fns';
import type { Context } from '../../context';
import { ApiError } from '../../http/api-error';
import { decrementHitCount, incrementHitCount } from './repository';

/** A limit that PostgreSQL counts, so that it holds across server instances. */
export interface RateLimit {
  name: string;
  maxHitCount: number;
  windowMs: number;
  errorCode: ErrorCode;
}

type RateLimitContext = Context<'database' | 'clock' | 'keyring'>;

/** The key is hashed, because a subject can be a phone number or an IP address. */
function hashKey({ keyring }: RateLimitContext, limit: RateLimit, subject: string): Buffer {
  return keyring.hashText(`rateLimit:${limit.name}:${subject}`);
}

export async function consumeRateLimit(
  context: RateLimitContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = context.clock.now();
  const hitCount = await incrementHitCount(context.database, {
    keyHash: hashKey(context, limit, subject),
    now,
    windowEndsAt: addMilliseconds(now, limit.windowMs),
  });
  if (hitCount > limit.maxHitCount) {
    throw new ApiError(
      limit.errorCode,
      `Rate limit ${limit.name} allows ${limit.maxHitCount} per ${limit.windowMs} ms`,
    );
  }
}

/** Takes back a hit whose operation failed on the server's side. */
export async function refundRateLimit(
  context: RateLimitContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await decrementHitCount(context.database, hashKey(context, limit, subject));
}
