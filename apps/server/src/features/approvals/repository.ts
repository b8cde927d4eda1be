import { type applicationSchema, MAX_BULK_APPROVAL_COUNT } from '@homeward/contracts/approvals';
import type { Page, PageQuery } from '@homeward/contracts/common';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { ROW_COUNT } from '../../database/expressions';
import { fetchPage } from '../../database/pagination';
import type { DB } from '../../database/schema.generated';
import { BINDING_ADDRESS, BINDING_HAS_FACE_PHOTO } from '../bindings/columns';
import { PENDING_FACE_EMBEDDING } from '../faces/columns';
import { selectIsBindingBlocked } from '../person-lists/columns';
import type { UnmatchedRow } from '../person-lists/face-match-service';

type ApplicationRow = UnmatchedRow<z.output<typeof applicationSchema>>;

const ROSTER_RESIDENCE_ID = sql`(
  select id from residences
  where residences.unit_id = bindings.unit_id and residences.room_number = bindings.room_number
)`;

const IS_PHONE_NUMBER_ON_ROSTER = sql<boolean>`exists (
  select from roster_owners
  where residence_id = ${ROSTER_RESIDENCE_ID} and phone_number = users.phone_number
)`;

const IS_FORMER_MEMBER = sql<boolean>`exists (
  select from bindings as former
  where former.user_id = users.id and former.residence_id = ${ROSTER_RESIDENCE_ID}
)`;

function selectApplications(
  database: Database,
  compoundId: string,
): SelectQueryBuilder<DB, 'bindings' | 'users' | 'compounds', ApplicationRow> {
  return database
    .selectFrom('bindings')
    .innerJoin('users', 'users.id', 'bindings.userId')
    .innerJoin('compounds', 'compounds.id', 'bindings.compoundId')
    .select([
      'bindings.id',
      'bindings.role',
      'bindings.createdAt',
      'users.displayName',
      'users.phoneNumber',
      BINDING_ADDRESS.as('address'),
      BINDING_HAS_FACE_PHOTO.as('hasFacePhoto'),
      PENDING_FACE_EMBEDDING.as('encryptedEmbedding'),
      sql<boolean>`compounds.requires_face and not ${BINDING_HAS_FACE_PHOTO}`.as(
        'needsInPersonVerification',
      ),
      sql<boolean>`${ROSTER_RESIDENCE_ID} is not null`.as('isRoomOnRoster'),
      IS_PHONE_NUMBER_ON_ROSTER.as('isPhoneNumberOnRoster'),
      sql<boolean>`exists (
        select from bindings as owner
        where owner.residence_id = ${ROSTER_RESIDENCE_ID}
          and owner.role = 'owner' and owner.status = 'active'
      )`.as('residenceHasOwner'),
    ])
    .where('bindings.compoundId', '=', compoundId)
    .where('bindings.status', '=', sql.lit('pending'));
}

export function listApplications(
  database: Database,
  compoundId: string,
  pageQuery: PageQuery,
): Promise<Page<ApplicationRow>> {
  return fetchPage(
    selectApplications(database, compoundId),
    'bindings.id',
    pageQuery,
    'oldestFirst',
  );
}

/** Returns the oldest applications of registered owners that need no individual review. */
export function listRosterMatches(
  database: Database,
  compoundId: string,
  now: Date,
): Promise<ApplicationRow[]> {
  return selectApplications(database, compoundId)
    .where('bindings.role', '=', 'owner')
    .where(IS_PHONE_NUMBER_ON_ROSTER)
    .where('compounds.requiresFace', '=', false)
    .where((eb) =>
      eb.not(eb.or([BINDING_HAS_FACE_PHOTO, IS_FORMER_MEMBER, selectIsBindingBlocked(now)])),
    )
    .orderBy('bindings.id')
    .limit(MAX_BULK_APPROVAL_COUNT)
    .execute();
}

export function findApplication(
  database: Database,
  { compoundId, bindingId }: { compoundId: string; bindingId: string },
): Promise<ApplicationRow | undefined> {
  return selectApplications(database, compoundId)
    .where('bindings.id', '=', bindingId)
    .executeTakeFirst();
}

export function countApplications(
  database: Database,
  compoundId: string,
): Promise<{ count: number }> {
  return database
    .selectFrom('bindings')
    .select(ROW_COUNT.as('count'))
    .where('compoundId', '=', compoundId)
    .where('status', '=', sql.lit('pending'))
    .executeTakeFirstOrThrow();
}
