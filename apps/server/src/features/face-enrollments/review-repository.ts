import type { Page, PageQuery } from '@homeward/contracts/common';
import type { faceReviewSchema } from '@homeward/contracts/face-enrollments';
import { type NotNull, type SelectQueryBuilder, sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { ROW_COUNT } from '../../database/expressions';
import { fetchPage } from '../../database/pagination';
import type { DB } from '../../database/schema.generated';
import { BINDING_ADDRESS, BINDING_STAFF_NAME } from '../bindings/columns';
import { PENDING_FACE_EMBEDDING } from '../faces/columns';
import type { UnmatchedRow } from '../person-lists/face-match-service';

type ReviewRow = UnmatchedRow<z.output<typeof faceReviewSchema>>;
type FacePhotoQuery = SelectQueryBuilder<DB, 'facePhotos' | 'bindings', object>;

export interface FacePhotoKey {
  compoundId: string;
  facePhotoId: string;
}

/** An applicant's photo is reviewed with the application instead. */
const IS_AWAITING_REVIEW = sql<boolean>`face_photos.status = 'pending' and bindings.status = 'active'`;

function selectFacePhotos(database: Database, compoundId: string): FacePhotoQuery {
  return database
    .selectFrom('facePhotos')
    .innerJoin('bindings', 'bindings.id', 'facePhotos.bindingId')
    .where('bindings.compoundId', '=', compoundId);
}

function selectReviews(
  database: Database,
  compoundId: string,
): SelectQueryBuilder<DB, 'facePhotos' | 'bindings' | 'users', ReviewRow> {
  return selectFacePhotos(database, compoundId)
    .innerJoin('users', 'users.id', 'bindings.userId')
    .select([
      'facePhotos.id',
      'facePhotos.consentedAt as createdAt',
      'bindings.role',
      'users.phoneNumber',
      BINDING_STAFF_NAME.as('displayName'),
      BINDING_ADDRESS.as('address'),
      PENDING_FACE_EMBEDDING.as('encryptedEmbedding'),
      sql<boolean>`face_photos.consenter = 'guardian'`.as('hasGuardianConsent'),
      sql<string | null>`(
        select id from face_photos as approved
        where approved.binding_id = bindings.id and approved.status = 'approved'
      )`.as('currentFacePhotoId'),
    ])
    .where(IS_AWAITING_REVIEW);
}

export function listReviewRows(
  database: Database,
  compoundId: string,
  pageQuery: PageQuery,
): Promise<Page<ReviewRow>> {
  return fetchPage(selectReviews(database, compoundId), 'facePhotos.id', pageQuery, 'oldestFirst');
}

export function findReviewRow(
  database: Database,
  { compoundId, facePhotoId }: FacePhotoKey,
): Promise<ReviewRow | undefined> {
  return selectReviews(database, compoundId)
    .where('facePhotos.id', '=', facePhotoId)
    .executeTakeFirst();
}

export function countReviews(database: Database, compoundId: string): Promise<{ count: number }> {
  return selectFacePhotos(database, compoundId)
    .select(ROW_COUNT.as('count'))
    .where(IS_AWAITING_REVIEW)
    .executeTakeFirstOrThrow();
}

export function findStoredFacePhoto(
  database: Database,
  { compoundId, facePhotoId }: FacePhotoKey,
): Promise<{ bindingId: string; photoId: string } | undefined> {
  return selectFacePhotos(database, compoundId)
    .select(['bindingId', 'photoId'])
    .where('facePhotos.id', '=', facePhotoId)
    .where('photoId', 'is not', null)
    .$narrowType<{ photoId: NotNull }>()
    .executeTakeFirst();
}
