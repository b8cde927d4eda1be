import type { NoticeDetail } from '@homeward/contracts/notices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { ArticleText } from '../../ui/article-text';
import { Badge } from '../../ui/badge';
import { Card, HeroCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useBinding } from '../bindings/binding-selection';
import { NOTICE_ICONS, useAudienceText } from './notice-rows';

/** A preview has no `publishedAt`. */
type ArticleContent = Omit<NoticeDetail, 'id' | 'isUnread' | 'publishedAt'> & {
  publishedAt?: string;
};

export function NoticeArticle({ notice }: { notice: ArticleContent }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const compoundName = useBinding().compound.name;

  return (
    <>
      <HeroCard>
        <Text role="heading" variant="headline" color="onHero">
          {notice.title}
        </Text>
        <Row wrap gap={8}>
          <Badge
            tone="accent"
            icon={NOTICE_ICONS[notice.category]}
            label={t(`notices.categories.${notice.category}`)}
          />
          {notice.isPinned && <Badge tone="hero" icon="pin" label={t('notices.pinned')} />}
          <Badge
            tone="hero"
            icon="home-city-outline"
            label={useAudienceText(notice.buildingNames)}
          />
        </Row>
      </HeroCard>
      <Card>
        <ArticleText text={notice.body} />
        <Column>
          <Text variant="caption" align="right">
            {t('notices.signature', { compoundName })}
          </Text>
          {notice.publishedAt !== undefined && (
            <Text variant="caption" align="right">
              {formatDateTime(notice.publishedAt)}
            </Text>
          )}
        </Column>
      </Card>
    </>
  );
}
