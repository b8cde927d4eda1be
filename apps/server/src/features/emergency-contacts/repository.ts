import type { ContactCandidate } from '@homeward/contracts/emergency-contacts';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import type { EmergencyContacts } from '../../database/schema.generated';
import type { Actor } from '../../http/authorization';
import { isBindingActive } from '../bindings/active-condition';
import { BINDING_HOUSEHOLD_NAME } from '../bindings/columns';

export function listContactCandidates(
  database: Database,
  { bindingId, residenceId }: Actor,
  now: Date,
): Promise<ContactCandidate[]> {
  const isSelected = sql<boolean>`exists (
    select from emergency_contacts
    where binding_id = ${bindingId} and contact_binding_id = bindings.id
  )`;
  return database
    .selectFrom('bindings')
    .innerJoin('users', 'users.id', 'bindings.userId')
    .select([
      'bindings.id',
      'bindings.role',
      'users.phoneNumber',
      BINDING_HOUSEHOLD_NAME.as('name'),
      isSelected.as('isSelected'),
    ])
    .where('bindings.residenceId', '=', residenceId)
    .where('bindings.id', '<>', bindingId)
    .where(isBindingActive('bindings', now))
    .orderBy('bindings.id')
    .execute();
}

/** A query for the user IDs of the binding's contacts whose own binding is active at `now`. */
export function selectContactUserIds(
  bindingId: string | Expression<string>,
  now: Date,
): RawBuilder<{ userId: string }> {
  return sql`
    select contact.user_id from emergency_contacts
    join bindings as contact on contact.id = emergency_contacts.contact_binding_id
    where emergency_contacts.binding_id = ${bindingId} and ${isBindingActive('contact', now)}
  `;
}

export async function listContactUserIds(
  database: Database,
  bindingId: string,
  now: Date,
): Promise<string[]> {
  const { rows } = await selectContactUserIds(bindingId, now).execute(database);
  return rows.map((contact) => contact.userId);
}

export async function insertContact(database: Database, contact: EmergencyContacts): Promise<void> {
  await database
    .insertInto('emergencyContacts')
    .values(contact)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteContact(database: Database, contact: EmergencyContacts): Promise<void> {
  await database
    .deleteFrom('emergencyContacts')
    .where((eb) => eb.and(contact))
    .execute();
}
