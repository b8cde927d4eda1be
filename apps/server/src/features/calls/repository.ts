import type { Page, PageQuery } from '@homeward/contracts/common';
import type { Address } from '@homeward/contracts/compounds';
import {
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  sql,
  type Updateable,
} from 'kysely';
import type { Database } from '../../database/database';
import { fetchPage } from '../../database/pagination';
import type { Calls, DB } from '../../database/schema.generated';
import { selectResidenceAddress } from '../compounds/columns';
import type { CallResult, Participant } from './rules';

export interface Call extends Selectable<Calls> {
  doorName: string;
  address: Address | null;
  participants: Participant[];
}

type PastCall = CallResult &
  Pick<Call, 'id' | 'doorName' | 'address' | 'snapshotPhotoId' | 'startedAt'>;

const IS_LIVE = sql<boolean>`calls.status <> 'ended'`;

const CALL_ADDRESS = selectResidenceAddress(sql.ref('calls.residenceId'));

/** A binding that is suspended or removed during a call leaves it at once. */
const CALL_PARTICIPANTS = sql<Participant[]>`array(
  select json_build_object(
    'userId', bindings.user_id, 'bindingId', binding_id, 'isStaff', role = 'staff', 'hasDeclined', has_declined
  )
  from call_participants join bindings on bindings.id = binding_id
  where call_id = calls.id and bindings.status = 'active'
)`;

const SUMMARY_COLUMNS = [
  'calls.id',
  'doors.name as doorName',
  'isDoorOpened',
  'answeredByBindingId',
  'snapshotPhotoId',
  'startedAt',
  CALL_ADDRESS.as('address'),
] as const;

function selectCalls(database: Database): SelectQueryBuilder<DB, 'calls' | 'doors', Call> {
  return database
    .selectFrom('calls')
    .innerJoin('doors', 'doors.id', 'calls.doorId')
    .select(SUMMARY_COLUMNS)
    .select([
      'calls.compoundId',
      'doorId',
      'gateUnitId',
      'residenceId',
      'status',
      'isEscalated',
      'answeredByPeerId',
      'expiresAt',
    ])
    .select(CALL_PARTICIPANTS.as('participants'));
}

export function findCall(database: Database, callId: string): Promise<Call | undefined> {
  return selectCalls(database).where('calls.id', '=', callId).executeTakeFirst();
}

/** Reads after it has the lock, so that the participants are current too. */
export async function lockCall(database: Database, callId: string): Promise<Call | undefined> {
  await database
    .selectFrom('calls')
    .select('id')
    .where('id', '=', callId)
    .forNoKeyUpdate()
    .execute();
  return findCall(database, callId);
}

export function listLiveCallsOfUser(database: Database, userId: string): Promise<Call[]> {
  return selectCalls(database)
    .where(IS_LIVE)
    .where(
      sql<boolean>`exists (select from call_participants where call_id = calls.id and user_id = ${userId})`,
    )
    .orderBy('calls.id')
    .execute();
}

export function findLiveCallOfGateUnit(
  database: Database,
  gateUnitId: string,
): Promise<{ id: string } | undefined> {
  return database
    .selectFrom('calls')
    .select('id')
    .where('gateUnitId', '=', gateUnitId)
    .where(IS_LIVE)
    .executeTakeFirst();
}

/** Returns the live calls that have expired, or that have rung since `escalationCutoff`. */
export function listOverdueCalls(
  database: Database,
  now: Date,
  escalationCutoff: Date,
): Promise<{ id: string }[]> {
  return database
    .selectFrom('calls')
    .select('id')
    .where(IS_LIVE)
    .where(
      sql<boolean>`(expires_at <= ${now} or (status = 'ringing' and not is_escalated and started_at <= ${escalationCutoff}))`,
    )
    .execute();
}

/** Returns undefined when the gate unit already has a live call. */
export function insertCall(
  database: Database,
  call: Insertable<Calls>,
): Promise<{ id: string } | undefined> {
  return database
    .insertInto('calls')
    .values(call)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
}

export async function updateCall(
  database: Database,
  callId: string,
  changes: Updateable<Calls>,
): Promise<void> {
  await database.updateTable('calls').set(changes).where('id', '=', callId).execute();
}

export function listPastCalls(
  database: Database,
  bindingId: string,
  pageQuery: PageQuery,
): Promise<Page<PastCall>> {
  const query = database
    .selectFrom('callParticipants')
    .innerJoin('calls', 'calls.id', 'callId')
    .innerJoin('doors', 'doors.id', 'calls.doorId')
    .select([...SUMMARY_COLUMNS, 'hasDeclined'])
    .where('bindingId', '=', bindingId)
    .where('status', '=', sql.lit('ended'));
  return fetchPage(query, 'callId', pageQuery);
}
