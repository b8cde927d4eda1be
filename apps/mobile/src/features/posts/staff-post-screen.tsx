import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { PublicationActions } from '../../ui/publication-actions';
import { QueryContent } from '../../ui/query-content';
import { useVisibleData } from '../../ui/query-states';
import { Screen } from '../../ui/screen';
import { useCoverPhoto } from './post-appearance';
import { PostArticle } from './post-article';
import { usePost } from './queries';
import { useWithdrawPost } from './staff-queries';

export function StaffPostScreen(): ReactElement {
  const { t } = useTranslation();
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const postQuery = usePost(postId);
  const visiblePost = useVisibleData(postQuery);
  const withdrawPost = useWithdrawPost(postId);
  const cover = useCoverPhoto(visiblePost);
  const { kind, event } = visiblePost ?? {};
  const footer = visiblePost && (
    <PublicationActions
      isWithdrawn={visiblePost.isWithdrawn}
      editPath={`/staff-posts/${postId}/edit`}
      withdrawalMessage={t(
        event && !event.hasEnded ? 'posts.cancellationMessage' : 'posts.withdrawalMessage',
      )}
      onWithdraw={withdrawPost.mutateAsync}
    />
  );

  return (
    <Screen title={kind ? t(`posts.${kind}.title`) : ''} footer={footer}>
      <QueryContent query={postQuery}>
        {(post) => (
          <>
            {event && (
              <RowGroup>
                <ListRow
                  icon="account-group-outline"
                  title={t('posts.attendees.title')}
                  value={String(event.attendeeCount)}
                  onPress={() => router.push(`/staff-posts/${postId}/attendees`)}
                />
              </RowGroup>
            )}
            <PostArticle post={post} cover={cover} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
