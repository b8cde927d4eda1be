import { facePhotoProblemSchema } from '@homeward/contracts/faces';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorCode } from '../../api/api-error';
import { useServices } from '../../services/services';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ButtonRow, Screen, ScrollContent } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CapturedPhoto, usePhotoCleanup } from '../faces/captured-photo';
import { CaptureTips, FaceFrame } from '../faces/face-frame';
import type { CapturedFace } from '../faces/queries';
import { useSubmitFacePhoto } from './resident-queries';

interface PhotoConfirmationProps {
  bindingId: string;
  face: CapturedFace;
  onRetake: () => void;
}

/** The photo leaves the phone only when the resident confirms it. */
export function PhotoConfirmation({
  bindingId,
  face,
  onRetake,
}: PhotoConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const submission = useSubmitFacePhoto(bindingId);
  const needsRetake = facePhotoProblemSchema.safeParse(getErrorCode(submission.error)).success;
  usePhotoCleanup(face.facePhotoUri);

  function retakePhoto(): void {
    submission.reset();
    onRetake();
  }

  function submitPhoto(): void {
    submission.mutate(face, {
      onSuccess: () => router.dismissTo(`/face-entry/${bindingId}`),
      onSettled: (_data, error) => haptics.playFeedback(error ? 'error' : 'success'),
    });
  }

  const footer = (
    <>
      <ErrorBanner error={submission.error} />
      <ButtonRow>
        <Button
          fill={needsRetake}
          tone={needsRetake ? 'solid' : 'primary'}
          label={t('faces.capture.retake')}
          isDisabled={submission.isPending}
          onPress={retakePhoto}
        />
        {!needsRetake && (
          <Button
            fill
            label={t('faceEnrollments.submit')}
            isLoading={submission.isPending}
            onPress={submitPhoto}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Screen title={t('faces.photo')} footer={footer}>
      <ScrollContent>
        <FaceFrame hasError={needsRetake}>
          <CapturedPhoto uri={face.facePhotoUri} style={styles.photo} />
        </FaceFrame>
        {!needsRetake && (
          <Text variant="title" align="center">
            {t('faceEnrollments.confirmation')}
          </Text>
        )}
        <CaptureTips />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1 } });
