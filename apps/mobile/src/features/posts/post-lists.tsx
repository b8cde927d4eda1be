import type { Post, PostKind } from '@homeward/contracts/posts';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { QueryList } from '../../ui/query-list';
import { DetailSkeleton } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { CoverImage } from '../photos/cover-image';
import { SuggestionButton } from '../tickets/suggestion-button';
import { AttendanceButton, AttendanceMeter } from './attendance';
import { KIND_APPEARANCES, useCoverPhoto } from './post-appearance';
import { PostRow, PostSummary } from './post-row';
import { usePosts } from './queries';

function FeaturedPost({ post }: { post: Post }): ReactElement {
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => router.push(`/posts/${post.id}`)}>
        <CoverImage {...KIND_APPEARANCES[post.kind]} photo={useCoverPhoto(post)} size="full" />
        <Column gap={4} style={styles.texts}>
          <Text variant="title">{post.title}</Text>
          <PostSummary post={post} />
        </Column>
      </Touchable>
      {post.event && (
        <Row gap={12} style={styles.attendance}>
          <Column fill>
            <AttendanceMeter event={post.event} />
          </Column>
          <AttendanceButton isCompact postId={post.id} event={post.event} />
        </Row>
      )}
    </Card>
  );
}

function NoPostsState({ kind, children }: PropsWithChildren<{ kind: PostKind }>): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      icon={KIND_APPEARANCES[kind].icon}
      title={t(`posts.${kind}.emptyTitle`)}
      message={t(`posts.${kind}.emptyMessage`)}
    >
      {children}
    </StateView>
  );
}

export function PostList({ kind }: { kind: PostKind }): ReactElement {
  const hasFeaturedPost = kind !== 'service';

  return (
    <QueryList
      query={usePosts(kind)}
      skeleton={hasFeaturedPost ? <DetailSkeleton /> : undefined}
      renderFirstItem={
        hasFeaturedPost ? (post) => <FeaturedPost key={post.id} post={post} /> : undefined
      }
      renderItem={(post) => <PostRow post={post} path={`/posts/${post.id}`} />}
      emptyState={
        <NoPostsState kind={kind}>
          <SuggestionButton />
        </NoPostsState>
      }
    />
  );
}

export function StaffPostList({ kind }: { kind: PostKind }): ReactElement {
  const { t } = useTranslation();

  return (
    <QueryList
      query={usePosts(kind)}
      header={
        <Button
          icon="plus"
          label={t(`posts.${kind}.create`)}
          onPress={() => router.push(`/staff-posts/new?kind=${kind}`)}
        />
      }
      renderItem={(post) => <PostRow post={post} path={`/staff-posts/${post.id}`} />}
      emptyState={<NoPostsState kind={kind} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  texts: { paddingHorizontal: 16, paddingVertical: 14 },
  attendance: { paddingHorizontal: 16, paddingBottom: 16 },
});
