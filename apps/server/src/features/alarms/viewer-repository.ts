import { getSufficientRoles } from '@homeward/contracts/bindings';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import { isBindingActive } from '../bindings/active-condition';
import { selectContactUserIds } from '../emergency-contacts/repository';
import { BINDING_CARE_NOTE } from '../special-care/columns';
import { type AlarmQuery, type AlarmRow, selectAlarms } from './repository';

const IS_OPEN = sql<boolean>`alarms.status <> 'closed'`;

export interface Viewer {
  userId: string;
  now: Date;
}

type Permission = 'isOwn' | 'canHandle' | 'hasDetails';
export type ViewedAlarm = AlarmRow & Record<Permission, boolean>;

/** Guards handle every alarm of their compound, and other staff the escalated ones. */
function buildPermissions({ userId, now }: Viewer): Record<Permission, RawBuilder<boolean>> {
  const isOwn = sql<boolean>`bindings.user_id is not distinct from ${userId}`;
  const isContact = sql`${userId} in (${selectContactUserIds(sql.ref('alarms.bindingId'), now)})`;
  const canHandle = sql<boolean>`exists (
    select from bindings as staff
    where staff.user_id = ${userId} and staff.compound_id = alarms.compound_id
      and staff.role = 'staff' and ${isBindingActive('staff', now)}
      and (staff.staff_roles && ${getSufficientRoles('guard')} or alarms.escalated_at is not null)
  )`;
  return { isOwn, canHandle, hasDetails: sql`(${isOwn} or ${canHandle} or ${isContact})` };
}

function selectViewedAlarms(database: Database, viewer: Viewer): AlarmQuery<ViewedAlarm> {
  const { isOwn, canHandle, hasDetails } = buildPermissions(viewer);
  return selectAlarms(database).select([
    isOwn.as('isOwn'),
    canHandle.as('canHandle'),
    hasDetails.as('hasDetails'),
  ]);
}

export function findVisibleAlarm(
  database: Database,
  viewer: Viewer,
  alarmId: string,
): Promise<ViewedAlarm | undefined> {
  return selectViewedAlarms(database, viewer)
    .where('alarms.id', '=', alarmId)
    .where(buildPermissions(viewer).hasDetails)
    .executeTakeFirst();
}

/** Covers all of the viewer's compounds. Orders by status, then special care, then age. */
export function listVisibleOpenAlarms(database: Database, viewer: Viewer): Promise<ViewedAlarm[]> {
  return selectViewedAlarms(database, viewer)
    .where(IS_OPEN)
    .where(buildPermissions(viewer).hasDetails)
    .orderBy('alarms.status')
    .orderBy(sql`${BINDING_CARE_NOTE} is null`)
    .orderBy('alarms.id')
    .execute();
}

/** Includes alarms without `hasDetails`, so the order must not reveal special care. */
export function listCompoundOpenAlarms(
  database: Database,
  viewer: Viewer,
  compoundId: string,
): Promise<ViewedAlarm[]> {
  return selectViewedAlarms(database, viewer)
    .where(IS_OPEN)
    .where('alarms.compoundId', '=', compoundId)
    .orderBy('alarms.status')
    .orderBy('alarms.id')
    .execute();
}
