import {
  type FaceDecision,
  faceRejectionReasonSchema,
  type FaceReview,
} from '@homeward/contracts/face-enrollments';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useFormat } from '../../i18n/use-format';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { RadioRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { useVisibleData } from '../../ui/query-states';
import { ButtonRow, Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useCompoundPath } from '../bindings/binding-selection';
import { MemberCard } from '../bindings/member-card';
import { FaceGallery } from '../faces/face-gallery';
import { BlockListWarning } from '../person-lists/block-list-warning';
import { useEntryPhotos } from '../person-lists/use-entry-photos';
import { useDecideFaceReview, useFaceReview } from './staff-queries';

function ReviewDetails({ review }: { review: FaceReview }): ReactElement {
  const { t } = useTranslation();
  const { formatShortTime } = useFormat();
  const { id, currentFacePhotoId, blockListMatch } = review;
  const photosPath = `/compounds/${useCompoundPath().compoundId}/face-photos`;
  const currentPhotos = currentFacePhotoId
    ? [
        {
          path: `${photosPath}/${currentFacePhotoId}`,
          label: t('faceEnrollments.review.currentPhoto'),
        },
      ]
    : [];
  const photos = [
    { path: `${photosPath}/${id}`, label: t('faces.submittedPhoto') },
    ...useEntryPhotos(blockListMatch),
    ...currentPhotos,
  ];

  return (
    <>
      <MemberCard member={review} />
      {blockListMatch && <BlockListWarning match={blockListMatch} />}
      {review.hasGuardianConsent && (
        <Banner
          tone="info"
          icon="account-child-outline"
          message={t('faceEnrollments.review.guardianConsent')}
        />
      )}
      <FaceGallery photos={photos} />
      <Text variant="caption" align="center">
        {t('approvals.submittedAt', { time: formatShortTime(review.createdAt) })}
      </Text>
    </>
  );
}

function ReviewActions({ facePhotoId }: { facePhotoId: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mutate, error, isPending } = useDecideFaceReview(facePhotoId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [reason, setReason] = useState<z.infer<typeof faceRejectionReasonSchema>>('unclear');

  function submitDecision(decision: FaceDecision, successMessage: string): void {
    mutate(decision, {
      onSuccess() {
        showToast({ title: successMessage });
        navigateBack();
      },
    });
  }

  return (
    <>
      {!isSheetVisible && <ErrorBanner error={error} />}
      <ButtonRow>
        <Button
          tone="error"
          label={t('approvals.reject')}
          onPress={() => setIsSheetVisible(true)}
        />
        <Button
          fill
          label={t('approvals.approve')}
          isLoading={isPending && !isSheetVisible}
          onPress={() => submitDecision({ decision: 'approve' }, t('approvals.approved'))}
        />
      </ButtonRow>
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('faceEnrollments.review.rejectionTitle')}
        message={t('faceEnrollments.review.rejectionMessage')}
      >
        <RowGroup>
          {faceRejectionReasonSchema.options.map((option) => (
            <RadioRow
              key={option}
              title={t(`faceEnrollments.rejectionReasons.${option}`)}
              isSelected={option === reason}
              onPress={() => setReason(option)}
            />
          ))}
        </RowGroup>
        <ErrorBanner error={error} />
        <Button
          tone="solidError"
          label={t('faceEnrollments.review.confirmRejection')}
          isLoading={isPending}
          onPress={() =>
            submitDecision({ decision: 'reject', reason }, t('faceEnrollments.review.rejected'))
          }
        />
      </Sheet>
    </>
  );
}

export function FaceReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { facePhotoId } = useLocalSearchParams<{ facePhotoId: string }>();
  const reviewQuery = useFaceReview(facePhotoId);
  return (
    <Screen
      title={t('faceEnrollments.review.title')}
      footer={useVisibleData(reviewQuery) && <ReviewActions facePhotoId={facePhotoId} />}
    >
      <QueryContent query={reviewQuery}>
        {(review) => <ReviewDetails review={review} />}
      </QueryContent>
    </Screen>
  );
}
