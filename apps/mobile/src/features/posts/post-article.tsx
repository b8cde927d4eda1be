import type { PostDetail } from '@homeward/contracts/posts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { ArticleText } from '../../ui/article-text';
import { Card } from '../../ui/card';
import { Icon, type IconName } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CoverImage } from '../photos/cover-image';
import type { PhotoSource } from '../photos/photo-source';
import { AttendanceBadge, AttendanceMeter } from './attendance';
import { KIND_APPEARANCES } from './post-appearance';

/** A preview has no `publishedAt`. */
export type ArticleContent = Pick<
  PostDetail,
  'kind' | 'title' | 'body' | 'phoneNumber' | 'event'
> & { publishedAt?: string };

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap={10}>
      <Icon name={icon} color="primary" />
      <Text selectable>{text}</Text>
    </Row>
  );
}

export function PostArticle({
  post,
  cover,
}: {
  post: ArticleContent;
  cover: PhotoSource | undefined;
}): ReactElement {
  const { formatDateTime, formatTimeRange } = useFormat();
  const { kind, event, phoneNumber, publishedAt } = post;

  return (
    <>
      <Card style={styles.heading}>
        {cover && <CoverImage {...KIND_APPEARANCES[kind]} photo={cover} size="full" />}
        <Column gap={10} style={styles.facts}>
          {event && (
            <Row>
              <AttendanceBadge event={event} />
            </Row>
          )}
          <Text role="heading" variant="headline">
            {post.title}
          </Text>
          {kind === 'news' && publishedAt !== undefined && (
            <Text variant="caption">{formatDateTime(publishedAt)}</Text>
          )}
          {phoneNumber !== null && <Fact icon="phone-outline" text={phoneNumber} />}
          {event && (
            <>
              <Fact icon="clock-outline" text={formatTimeRange(event.startsAt, event.endsAt)} />
              <Fact icon="map-marker-outline" text={event.venue} />
              <AttendanceMeter event={event} />
            </>
          )}
        </Column>
      </Card>
      <Card>
        <ArticleText text={post.body} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ heading: { padding: 0, gap: 0 }, facts: { padding: 16 } });
