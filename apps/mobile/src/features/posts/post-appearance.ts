import type { Post, PostKind } from '@homeward/contracts/posts';
import type { IconName } from '../../ui/icon';
import type { Tone } from '../../ui/theme';
import { useBindingPath } from '../bindings/binding-selection';
import type { PhotoSource } from '../photos/photo-source';

export const KIND_APPEARANCES: Record<PostKind, { icon: IconName; tone: Tone }> = {
  news: { icon: 'newspaper-variant-outline', tone: 'info' },
  service: { icon: 'hand-heart-outline', tone: 'primary' },
  event: { icon: 'calendar-star', tone: 'warning' },
};

export function useCoverPhoto(post: Post | undefined): PhotoSource | undefined {
  const { bindingId } = useBindingPath();
  if (!post?.coverPhotoId) return undefined;
  return {
    id: post.coverPhotoId,
    path: `/bindings/${bindingId}/posts/${post.id}/photos/${post.coverPhotoId}`,
  };
}
