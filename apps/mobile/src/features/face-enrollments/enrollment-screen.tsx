import type { Binding } from '@homeward/contracts/bindings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { RefusalScreen } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useRouteBinding } from '../bindings/use-route-binding';
import { FaceCapture } from '../faces/face-capture';
import { canUseFaceEntry } from '../faces/face-entry-link';
import { ConsentForm } from './consent-form';
import { PhotoConfirmation } from './photo-confirmation';

/** Asks for consent, then opens the camera, then shows the photo for confirmation. */
function EnrollmentSteps({ binding }: { binding: Binding }): ReactElement {
  const { t } = useTranslation();
  const [face, setFace] = useState({ facePhotoUri: '', isGuardian: false });
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function handleConsent({ isGuardian }: { isGuardian: boolean }): void {
    setFace({ ...face, isGuardian });
    setIsCameraOpen(true);
  }

  function handleCapture(facePhotoUri: string): void {
    setFace({ ...face, facePhotoUri });
    setIsCameraOpen(false);
  }

  function cancelEnrollment(): void {
    setIsCameraOpen(false);
    navigateBack();
  }

  return (
    <>
      {face.facePhotoUri ? (
        <PhotoConfirmation
          bindingId={binding.id}
          face={face}
          onRetake={() => setIsCameraOpen(true)}
        />
      ) : (
        <ConsentForm compoundName={binding.compound.name} onConsent={handleConsent} />
      )}
      {isCameraOpen && (
        <FaceCapture
          onCapture={handleCapture}
          onClose={() => setIsCameraOpen(false)}
          alternative={
            <Button
              tone="plain"
              label={t('faceEnrollments.consent.decline')}
              onPress={cancelEnrollment}
            />
          }
        />
      )}
    </>
  );
}

export function EnrollmentScreen(): ReactElement {
  const binding = useRouteBinding();
  if (!binding || !canUseFaceEntry(binding)) return <RefusalScreen code="forbidden" />;
  return <EnrollmentSteps binding={binding} />;
}
