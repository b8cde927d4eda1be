import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { QueryContent } from '../../ui/query-content';
import { useVisibleData } from '../../ui/query-states';
import { Screen } from '../../ui/screen';
import { useDialer } from '../../ui/use-dialer';
import { AttendanceButton } from './attendance';
import { useCoverPhoto } from './post-appearance';
import { PostArticle } from './post-article';
import { usePost } from './queries';

export function PostDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const postQuery = usePost(postId);
  const visiblePost = useVisibleData(postQuery);
  const cover = useCoverPhoto(visiblePost);
  const dialNumber = useDialer();
  const { kind, event, phoneNumber } = visiblePost ?? {};

  function renderFooter(): ReactElement | null {
    if (event) return <AttendanceButton postId={postId} event={event} />;
    if (phoneNumber)
      return (
        <Button icon="phone" label={t('posts.call')} onPress={() => dialNumber(phoneNumber)} />
      );
    return null;
  }

  return (
    <Screen title={kind ? t(`posts.${kind}.title`) : ''} footer={renderFooter()}>
      <QueryContent query={postQuery}>
        {(post) => <PostArticle post={post} cover={cover} />}
      </QueryContent>
    </Screen>
  );
}
