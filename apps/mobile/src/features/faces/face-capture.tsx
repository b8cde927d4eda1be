import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FaceCameraHandle } from '../../ports/face-camera';
import { useServices } from '../../services/services';
import { useIsAppActive } from '../../services/use-is-app-active';
import { usePermission } from '../../services/use-permission';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { PermissionGate } from '../../ui/permission-gate';
import { Screen, ScrollContent } from '../../ui/screen';
import { BackHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { FullScreenModal } from '../photos/full-screen-modal';
import { CaptureTips, FaceFrame } from './face-frame';

interface FaceCaptureProps {
  onCapture: (photoUri: string) => void;
  onClose: () => void;
  /** The way to continue without a photo. */
  alternative: ReactNode;
}

/** A full-screen camera. It is a modal, so the form below it keeps its values. */
export function FaceCapture({ onCapture, onClose, alternative }: FaceCaptureProps): ReactElement {
  const { t } = useTranslation();
  const { FaceCamera } = useServices();
  const isAppActive = useIsAppActive();
  const hasPermission = usePermission('camera').status === 'granted';
  const cameraRef = useRef<FaceCameraHandle>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const capture = useMutation({
    async mutationFn() {
      if (cameraRef.current) onCapture(await cameraRef.current.takePhoto());
    },
    onError: () => setHasFailed(true),
  });

  const footer = (
    <>
      {hasFailed && (
        <Banner
          isAlert
          tone="error"
          icon="camera-off-outline"
          message={t('faces.capture.failed')}
        />
      )}
      <Button
        icon="camera"
        label={t('faces.capture.shutter')}
        isLoading={capture.isPending}
        onPress={capture.mutate}
      />
      {hasFailed && alternative}
    </>
  );

  return (
    <FullScreenModal animationType="slide" onClose={onClose}>
      <Screen
        header={<BackHeader title={t('faces.photo')} onBack={onClose} />}
        footer={hasPermission && footer}
      >
        <ScrollContent>
          <PermissionGate
            name="camera"
            reason={t('faces.capture.permissionReason')}
            alternative={alternative}
          >
            <FaceFrame>
              <FaceCamera
                ref={cameraRef}
                isActive={isAppActive}
                onError={() => setHasFailed(true)}
              />
            </FaceFrame>
            <Text variant="title" align="center">
              {t('faces.capture.guidance')}
            </Text>
            <CaptureTips />
          </PermissionGate>
        </ScrollContent>
      </Screen>
    </FullScreenModal>
  );
}
