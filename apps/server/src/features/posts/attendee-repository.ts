import type { Page, PageQuery } from '@homeward/contracts/common';
import type { Attendee } from '@homeward/contracts/posts';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { fetchPage } from '../../database/pagination';
import { isBindingActive } from '../bindings/active-condition';
import { BINDING_ADDRESS } from '../bindings/columns';

interface AttendeeKey {
  postId: string;
  userId: string;
}

export async function insertAttendee(
  database: Database,
  attendee: AttendeeKey & { bindingId: string },
): Promise<void> {
  await database.insertInto('eventAttendees').values(attendee).execute();
}

export function findAttendee(
  database: Database,
  key: AttendeeKey,
): Promise<{ id: string } | undefined> {
  return database
    .selectFrom('eventAttendees')
    .select('id')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

export async function deleteAttendee(database: Database, key: AttendeeKey): Promise<void> {
  await database
    .deleteFrom('eventAttendees')
    .where((eb) => eb.and(key))
    .execute();
}

/** Keeps the attendees of events that have started. */
export async function deleteExpiredAttendees(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom('eventAttendees')
    .using(['posts', 'bindings'])
    .whereRef('posts.id', '=', 'postId')
    .whereRef('bindings.id', '=', 'bindingId')
    .where('posts.startsAt', '>', now)
    .where('bindings.endsAt', '<=', now)
    .where(
      sql<boolean>`not exists (
        select from bindings as other
        where other.user_id = bindings.user_id and other.compound_id = bindings.compound_id
          and other.role <> 'staff' and ${isBindingActive('other', now)}
      )`,
    )
    .execute();
}

export async function listAttendeeUserIds(database: Database, postId: string): Promise<string[]> {
  const attendees = await database
    .selectFrom('eventAttendees')
    .select('userId')
    .where('postId', '=', postId)
    .execute();
  return attendees.map((attendee) => attendee.userId);
}

export function listAttendees(
  database: Database,
  { compoundId, postId }: { compoundId: string; postId: string },
  pageQuery: PageQuery,
): Promise<Page<Attendee>> {
  const person = database
    .selectFrom('bindings')
    .innerJoin('users', 'users.id', 'bindings.userId')
    .select(['displayName', 'phoneNumber', BINDING_ADDRESS.as('address')])
    .where('bindings.id', '=', sql.ref<string>('eventAttendees.bindingId'))
    .where('compoundId', '=', compoundId)
    // It forces one index lookup per attendee, where a merge join would read every binding.
    .limit(sql.lit(1));
  const query = database
    .selectFrom('eventAttendees')
    .crossJoinLateral(person.as('person'))
    .select(['eventAttendees.id', 'displayName', 'phoneNumber', 'address'])
    .where('postId', '=', postId);
  return fetchPage(query, 'eventAttendees.id', pageQuery, 'oldestFirst');
}
