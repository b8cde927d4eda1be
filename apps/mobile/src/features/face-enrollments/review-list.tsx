import type { FaceReview } from '@homeward/contracts/face-enrollments';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Avatar } from '../../ui/avatar';
import { Badge, BadgeRow } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { StateView } from '../../ui/state-view';
import { ROLE_TONES, useDescribeBinding } from '../bindings/binding-labels';
import { BlockListBadge } from '../person-lists/block-list-warning';
import { useFaceReviews } from './staff-queries';

function ReviewRow({ review }: { review: FaceReview }): ReactElement {
  const { t } = useTranslation();
  const describeBinding = useDescribeBinding();
  const name = review.displayName ?? t('accounts.unnamed');
  const kind = review.currentFacePhotoId ? 'replacement' : 'firstPhoto';

  return (
    <ListRow
      leading={<Avatar name={name} tone={ROLE_TONES[review.role]} />}
      title={name}
      subtitle={describeBinding(review)}
      onPress={() => router.push(`/face-reviews/${review.id}`)}
    >
      <BadgeRow>
        {review.blockListMatch && <BlockListBadge />}
        <Badge tone="neutral" label={t(`faceEnrollments.review.${kind}`)} />
      </BadgeRow>
    </ListRow>
  );
}

export function FaceReviewListScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  return (
    <Screen title={t('faceEnrollments.review.title')}>
      <QueryList
        query={useFaceReviews()}
        getSectionTitle={(review) => formatDay(review.createdAt)}
        renderItem={(review) => <ReviewRow review={review} />}
        emptyState={
          <StateView
            icon="face-recognition"
            title={t('faceEnrollments.review.emptyTitle')}
            message={t('faceEnrollments.review.emptyMessage')}
          >
            <Button tone="primary" label={t('common.goBack')} onPress={navigateBack} />
          </StateView>
        }
      />
    </Screen>
  );
}
