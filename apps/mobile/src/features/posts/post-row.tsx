import type { Post } from '@homeward/contracts/posts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Badge, BadgeRow } from '../../ui/badge';
import { CallButton } from '../../ui/call-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { CoverImage } from '../photos/cover-image';
import { AttendanceBadge } from './attendance';
import { KIND_APPEARANCES, useCoverPhoto } from './post-appearance';

/** An event's time and venue, or the start of any other post. */
export function PostSummary({ post }: { post: Post }): ReactElement {
  const { formatDay, formatWeekdayTime } = useFormat();
  const { event } = post;

  if (event)
    return <Text variant="caption">{`${formatWeekdayTime(event.startsAt)} · ${event.venue}`}</Text>;
  return (
    <>
      <Text variant="caption" numberOfLines={post.kind === 'news' ? 1 : 2}>
        {post.excerpt.replace(/\s+/g, ' ')}
      </Text>
      {post.kind === 'news' && <Text variant="caption">{formatDay(post.publishedAt)}</Text>}
    </>
  );
}

export function PostRow({ post, path }: { post: Post; path: string }): ReactElement {
  const { t } = useTranslation();
  const badge = post.isWithdrawn ? (
    <Badge tone="warning" label={t('publishing.withdrawn')} />
  ) : (
    post.event && <AttendanceBadge event={post.event} />
  );

  return (
    <Row>
      <Touchable onPress={() => router.push(path)} style={styles.content}>
        <CoverImage {...KIND_APPEARANCES[post.kind]} photo={useCoverPhoto(post)} size="thumbnail" />
        <Column fill gap={2}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {post.title}
          </Text>
          <PostSummary post={post} />
          {badge && <BadgeRow>{badge}</BadgeRow>}
        </Column>
      </Touchable>
      {post.phoneNumber !== null && (
        <View style={styles.action}>
          <CallButton name={post.title} phoneNumber={post.phoneNumber} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    paddingHorizontal: 16,
    paddingVertical: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  action: { paddingRight: 16 },
});
