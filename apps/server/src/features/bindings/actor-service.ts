import type { Context } from '../../context';
import type { Actor } from '../../http/authorization';
import { findOwnBindingRow } from './actor-repository';
import { resolveBindingStatus } from './rules';

export async function findActorByBinding(
  { database, clock }: Context<'database' | 'clock'>,
  userId: string,
  bindingId: string,
): Promise<Actor | undefined> {
  const binding = await findOwnBindingRow(database, userId, bindingId);
  return binding && resolveBindingStatus(binding, clock.now());
}
