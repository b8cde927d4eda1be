import type { Page } from '@homeward/contracts/common';
import type {
  PersonEntry,
  personEntryDetailSchema,
  personListQuerySchema,
} from '@homeward/contracts/person-lists';
import { TOKEN_KINDS } from '@homeward/contracts/qr-codes';
import type { z } from 'zod';
import type { Context } from '../../context';
import { mapPage } from '../../database/pagination';
import { ApiError, requireFound } from '../../http/api-error';
import { createPassUrl } from '../qr-codes/tokens';
import { findEntryRow, isBindingBlocked, listEntryRows } from './repository';

export function hasExpired({ endsAt }: { endsAt: Date | null }, now: Date): boolean {
  return endsAt !== null && now >= endsAt;
}

export async function listEntries(
  { database, clock }: Context<'database' | 'clock'>,
  compoundId: string,
  query: z.output<typeof personListQuerySchema>,
): Promise<Page<PersonEntry>> {
  const now = clock.now();
  return mapPage(await listEntryRows(database, compoundId, query), (entry) => ({
    ...entry,
    isExpired: hasExpired(entry, now),
  }));
}

export async function getEntry(
  context: Context<'database' | 'clock' | 'keyring' | 'config'>,
  key: { compoundId: string; entryId: string },
): Promise<z.output<typeof personEntryDetailSchema>> {
  const now = context.clock.now();
  const row = await findEntryRow(context.database, key.entryId, now);
  const entry = requireFound(row?.compoundId === key.compoundId ? row : undefined, key);
  const usesQrCode = entry.list === 'allow' && entry.cardLastFourCharacters === null;
  return {
    ...entry,
    isExpired: hasExpired(entry, now),
    passUrl: usesQrCode
      ? createPassUrl(context, { kind: TOKEN_KINDS.allowListLink, id: entry.id })
      : null,
  };
}

export async function requireNotBlocked(
  { database, clock }: Context<'database' | 'clock'>,
  bindingId: string,
): Promise<void> {
  if (await isBindingBlocked(database, bindingId, clock.now())) {
    throw new ApiError('personBlocked', `The user of binding ${bindingId} is blocked`);
  }
}
