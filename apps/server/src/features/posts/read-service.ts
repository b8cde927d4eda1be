import type { Page } from '@homeward/contracts/common';
import type { PhotoSize } from '@homeward/contracts/photos';
import type { postDetailSchema, PostQuery, postSchema } from '@homeward/contracts/posts';
import type { z } from 'zod';
import type { Context } from '../../context';
import { mapPage } from '../../database/pagination';
import { ApiError, requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { readPhoto } from '../photos/service';
import { findPostRow, listPostRows } from './repository';
import { getEvent } from './rules';

export async function listPosts(
  { database, clock }: Context<'database' | 'clock'>,
  actor: Actor,
  query: PostQuery,
): Promise<Page<z.output<typeof postSchema>>> {
  const now = clock.now();
  const page = await listPostRows(database, actor, query);
  return mapPage(page, (post) => ({ ...post, event: getEvent(post, now) }));
}

export async function getPost(
  { database, clock }: Context<'database' | 'clock'>,
  actor: Actor,
  postId: string,
): Promise<z.output<typeof postDetailSchema>> {
  const post = requireFound(await findPostRow(database, actor, postId), { postId });
  return { ...post, event: getEvent(post, clock.now()) };
}

export async function readCoverPhoto(
  context: Context<'database' | 'clock' | 'keyring' | 'fileStorage'>,
  actor: Actor,
  { postId, photoId }: { postId: string; photoId: string },
  size: PhotoSize,
): Promise<Buffer> {
  const { coverPhotoId } = await getPost(context, actor, postId);
  if (coverPhotoId !== photoId)
    throw new ApiError('notFound', `Post ${postId} has no photo with photoId ${photoId}`);
  return readPhoto(context, photoId, size);
}
