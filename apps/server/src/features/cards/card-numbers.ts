import type { Context } from '../../context';
import { ApiError } from '../../http/api-error';
import { lockCompound } from '../compounds/repository';
import { listCardUses } from './repository';

export function hashCardNumber(
  { keyring }: Context<'keyring'>,
  compoundId: string,
  cardNumber: string,
): Buffer {
  return keyring.hashText(`card:${compoundId}:${cardNumber}`);
}

export function getLastFourCharacters(cardNumber: string): string {
  return cardNumber.slice(-4);
}

/**
 * Throws if the card is blocked or belongs to anyone but `holderId`. The result holds until the
 * transaction ends.
 */
export async function requireAvailableCard(
  { database, clock }: Context<'database' | 'clock'>,
  { compoundId, cardHash }: { compoundId: string; cardHash: Buffer },
  holderId?: string,
): Promise<void> {
  await lockCompound(database, compoundId);
  const uses = await listCardUses(database, cardHash, clock.now());
  if (uses.some((use) => use.usedBy === 'block'))
    throw new ApiError('cardBlocked', 'cardNumber is on the block list');
  if (uses.some((use) => use.id !== holderId)) {
    throw new ApiError(
      'cardAlreadyEnrolled',
      `cardNumber is already enrolled in compound ${compoundId}`,
    );
  }
}
