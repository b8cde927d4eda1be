import type { CallRequest } from '@homeward/contracts/calls';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { BindingLifetime } from '../bindings/rules';

export interface Recipient {
  bindingId: string;
  userId: string;
}

export function findResidence(
  database: Database,
  room: NonNullable<CallRequest['residence']> & { compoundId: string },
): Promise<{ id: string } | undefined> {
  return database
    .selectFrom('residences')
    .select('id')
    .where((eb) => eb.and(room))
    .executeTakeFirst();
}

export function listOccupants(
  database: Database,
  residenceId: string,
): Promise<(Recipient & BindingLifetime)[]> {
  return database
    .selectFrom('bindings')
    .select(['id as bindingId', 'userId', 'status', 'endsAt'])
    .where('residenceId', '=', residenceId)
    .where(sql.ref<boolean>('livesInResidence'))
    .execute();
}

/** Returns the users who were not participants yet. */
export async function insertParticipants(
  database: Database,
  callId: string,
  recipients: Recipient[],
): Promise<string[]> {
  if (recipients.length === 0) return [];
  const participants = await database
    .insertInto('callParticipants')
    .values(recipients.map(({ bindingId, userId }) => ({ callId, bindingId, userId })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .execute();
  return participants.map((participant) => participant.userId);
}

export async function markDeclined(
  database: Database,
  participant: { callId: string; userId: string },
): Promise<void> {
  await database
    .updateTable('callParticipants')
    .set({ hasDeclined: true })
    .where((eb) => eb.and(participant))
    .execute();
}
