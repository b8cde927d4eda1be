import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { hashForResidence } from './repository';
import type { FailureHistory } from './rules';

interface Attempt {
  compoundId: string;
  unitId: string;
  roomNumber: string;
  requesterId: string;
  keyedHash: Buffer;
  now: Date;
}

/** The history excludes this attempt. */
interface AttemptResult extends FailureHistory {
  bindingId: string | null;
  passId: string | null;
  failureId: string | null;
}

/**
 * Looks the password up and records a failure in one statement. With two, a burst of guesses would
 * all be looked up before the first failure counted.
 */
export async function recordAttempt(database: Database, attempt: Attempt): Promise<AttemptResult> {
  const { compoundId, unitId, roomNumber, requesterId, keyedHash, now } = attempt;
  const { rows } = await sql<AttemptResult>`
    with residence as (
      select id from residences
      where compound_id = ${compoundId} and unit_id = ${unitId} and room_number = ${roomNumber}
    ), holder as (
      select binding_id, pass_id from door_passwords join residence on residence.id = residence_id
      where password_hash = ${hashForResidence(sql.ref('residence.id'), keyedHash)}
    ), failure as (
      insert into password_failures (residence_id, requester_id, occurred_at)
      select (select id from residence), ${requesterId}, ${now} where not exists (select from holder)
      returning id
    )
    select
      (select binding_id from holder),
      (select pass_id from holder),
      (select id from failure) as failure_id,
      array(
        select occurred_at from password_failures
        where residence_id = (select id from residence) order by occurred_at desc
      ) as residence_failure_times,
      array(
        select occurred_at from password_failures
        where requester_id = ${requesterId} order by occurred_at desc
      ) as requester_failure_times
  `.execute(database);

  const [result] = rows;
  if (!result) throw new Error('The password attempt query returned no row');
  return result;
}

export async function deleteFailure(database: Database, failureId: string): Promise<void> {
  await database.deleteFrom('passwordFailures').where('id', '=', failureId).execute();
}

export async function deleteFailuresBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('passwordFailures').where('occurredAt', '<', cutoff).execute();
}
