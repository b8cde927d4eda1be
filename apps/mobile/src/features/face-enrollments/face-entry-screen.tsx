import type { Binding } from '@homeward/contracts/bindings';
import type { FaceEnrollment } from '@homeward/contracts/face-enrollments';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { QueryContent, RefusalScreen } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { useRouteBinding } from '../bindings/use-route-binding';
import { canUseFaceEntry } from '../faces/face-entry-link';
import { WithdrawalButton } from '../faces/withdrawal-button';
import { EnrollmentStatus, FaceDoorList, findPhoto } from './enrollment-status';
import { useFaceEnrollment } from './resident-queries';

function EnrollmentDetails({
  binding,
  enrollment,
}: {
  binding: Binding;
  enrollment: FaceEnrollment;
}): ReactElement {
  const { t } = useTranslation();
  const photo = findPhoto(enrollment, 'pending') ?? findPhoto(enrollment, 'approved');
  const rejectionReason = findPhoto(enrollment, 'rejected')?.rejectionReason;
  const emptyStage = canUseFaceEntry(binding) ? 'off' : 'unsupported';

  return (
    <>
      {rejectionReason && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title={t('faceEnrollments.rejected')}
          message={t(`faceEnrollments.rejectionReasons.${rejectionReason}`)}
        />
      )}
      {photo ? (
        <EnrollmentStatus bindingId={binding.id} enrollment={enrollment} photo={photo} />
      ) : (
        <StateView
          isCompact={Boolean(rejectionReason)}
          icon="face-recognition"
          title={t(`faceEnrollments.stages.${emptyStage}.title`)}
          message={t(`faceEnrollments.stages.${emptyStage}.message`)}
        />
      )}
      {binding.status === 'active' && enrollment.doors.length > 0 && (
        <FaceDoorList enrollment={enrollment} />
      )}
      {photo && <WithdrawalButton bindingId={binding.id} />}
    </>
  );
}

function BindingFaceEntry({ binding }: { binding: Binding }): ReactElement {
  const { t } = useTranslation();
  const enrollButton = (
    <Button
      icon="camera-outline"
      tone={binding.hasFacePhoto ? 'primary' : 'solid'}
      label={binding.hasFacePhoto ? t('faceEnrollments.replace') : t('faceEnrollments.setUp')}
      onPress={() => router.push(`/face-entry/${binding.id}/enroll`)}
    />
  );

  return (
    <Screen title={t('faceEnrollments.title')} footer={canUseFaceEntry(binding) && enrollButton}>
      <QueryContent query={useFaceEnrollment(binding.id)}>
        {(enrollment) => <EnrollmentDetails binding={binding} enrollment={enrollment} />}
      </QueryContent>
    </Screen>
  );
}

export function FaceEntryScreen(): ReactElement {
  const binding = useRouteBinding();
  return binding ? <BindingFaceEntry binding={binding} /> : <RefusalScreen code="notFound" />;
}
