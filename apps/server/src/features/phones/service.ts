import type { newPhoneEntrySchema, PhoneEntryContent } from '@homeward/contracts/phones';
import type { z } from 'zod';
import type { Context } from '../../context';
import { requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { publishToCompound } from '../../realtime/realtime-bus';
import { createOnce } from '../submissions/service';
import {
  deletePhoneEntry,
  insertPhoneEntry,
  type PhoneEntryKey,
  updatePhoneEntry,
} from './repository';

type PhoneContext = Context<'database' | 'clock' | 'realtimeBus'>;

export function addPhoneEntry(
  context: PhoneContext,
  staff: Actor,
  newEntry: z.output<typeof newPhoneEntrySchema>,
): Promise<{ id: string }> {
  const { requestId, ...content } = newEntry;
  return createOnce(context, staff, newEntry, async (transaction, id) => {
    await insertPhoneEntry(transaction.database, { ...content, id, compoundId: staff.compoundId });
    publishToCompound(transaction, staff.compoundId, 'phones');
  });
}

export async function editPhoneEntry(
  context: PhoneContext,
  key: PhoneEntryKey,
  content: PhoneEntryContent,
): Promise<void> {
  requireFound(await updatePhoneEntry(context.database, key, content), key);
  publishToCompound(context, key.compoundId, 'phones');
}

export async function removePhoneEntry(context: PhoneContext, key: PhoneEntryKey): Promise<void> {
  requireFound(await deletePhoneEntry(context.database, key), key);
  publishToCompound(context, key.compoundId, 'phones');
}
