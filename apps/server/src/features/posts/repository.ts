import { hasStaffRole } from '@homeward/contracts/bindings';
import type { Page } from '@homeward/contracts/common';
import type { PostQuery } from '@homeward/contracts/posts';
import {
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  sql,
  type Updateable,
} from 'kysely';
import type { Database } from '../../database/database';
import { fetchRankedPage } from '../../database/ranked-pagination';
import type { DB, Posts } from '../../database/schema.generated';
import type { Actor } from '../../http/authorization';

const EXCERPT_LENGTH = 80;

const POST_ORDER = { rank: sql.ref<number>('rank'), idColumn: 'id', direction: 'desc' } as const;

export type PostRow = Omit<Selectable<Posts>, 'body' | 'compoundId'> & {
  excerpt: string;
  hasJoined: boolean;
};

/** Only the staff who publish see withdrawn posts. */
function selectVisiblePosts(
  database: Database,
  { compoundId, userId, staffRoles }: Actor,
): SelectQueryBuilder<DB, 'posts', PostRow> {
  const query = database
    .selectFrom('posts')
    .select([
      'id',
      'rank',
      'kind',
      'title',
      'coverPhotoId',
      'phoneNumber',
      'startsAt',
      'endsAt',
      'venue',
      'capacity',
      'attendeeCount',
      'isWithdrawn',
      'publishedAt',
      sql<string>`left(body, ${sql.lit(EXCERPT_LENGTH)})`.as('excerpt'),
      sql<boolean>`(kind = 'event' and exists (
        select from event_attendees where user_id = ${userId} and post_id = posts.id
      ))`.as('hasJoined'),
    ])
    .where('compoundId', '=', compoundId);
  return hasStaffRole(staffRoles, 'customerService')
    ? query
    : query.where('isWithdrawn', 'is', false);
}

export function listPostRows(
  database: Database,
  actor: Actor,
  { kind, ...pageQuery }: PostQuery,
): Promise<Page<PostRow>> {
  const query = selectVisiblePosts(database, actor).where('kind', '=', kind);
  return fetchRankedPage(query, POST_ORDER, pageQuery);
}

export function findPostRow(
  database: Database,
  actor: Actor,
  postId: string,
): Promise<(PostRow & { body: string }) | undefined> {
  return selectVisiblePosts(database, actor)
    .select('body')
    .where('id', '=', postId)
    .executeTakeFirst();
}

/** Locks the post until the transaction ends, so that joins and edits run one at a time. */
export function lockPublishedPost(
  database: Database,
  actor: Actor,
  postId: string,
): Promise<PostRow | undefined> {
  return selectVisiblePosts(database, actor)
    .where('id', '=', postId)
    .where('isWithdrawn', 'is', false)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function insertPost(database: Database, post: Insertable<Posts>): Promise<void> {
  await database.insertInto('posts').values(post).execute();
}

export async function updatePost(
  database: Database,
  postId: string,
  changes: Updateable<Posts>,
): Promise<void> {
  await database.updateTable('posts').set(changes).where('id', '=', postId).execute();
}
