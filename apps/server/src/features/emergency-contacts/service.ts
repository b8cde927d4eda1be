import type { Context } from '../../context';
import { requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { deleteContact, insertContact, listContactCandidates } from './repository';

export async function setContactSelection(
  { database, clock }: Context<'database' | 'clock'>,
  resident: Actor,
  contactBindingId: string,
  { isSelected }: { isSelected: boolean },
): Promise<void> {
  const contact = { bindingId: resident.bindingId, contactBindingId };

  const candidates = await listContactCandidates(database, resident, clock.now());
  requireFound(
    candidates.find(({ id }) => id === contactBindingId),
    contact,
  );
  await (isSelected ? insertContact : deleteContact)(database, contact);
}
