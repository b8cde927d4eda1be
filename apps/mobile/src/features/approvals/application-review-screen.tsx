import type { Application } from '@homeward/contracts/approvals';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { QueryGate } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useCompoundPath } from '../bindings/binding-selection';
import { MemberCard } from '../bindings/member-card';
import {
  createTermsSchema,
  getEditableTerms,
  TermsFields,
  toRequestedTerms,
} from '../bindings/terms-fields';
import { FaceGallery } from '../faces/face-gallery';
import { BlockListWarning } from '../person-lists/block-list-warning';
import { useEntryPhotos } from '../person-lists/use-entry-photos';
import { ApplicationChecks } from './application-checks';
import { useApplication, useApproveApplication } from './queries';

function ApplicantPhoto({
  application: { id, blockListMatch },
}: {
  application: Application;
}): ReactElement {
  const { t } = useTranslation();
  const { compoundId } = useCompoundPath();
  const photos = [
    {
      path: `/compounds/${compoundId}/applications/${id}/face-photo`,
      label: t('faces.submittedPhoto'),
    },
    ...useEntryPhotos(blockListMatch),
  ];
  return (
    <>
      {blockListMatch && <BlockListWarning match={blockListMatch} />}
      <FaceGallery photos={photos} />
    </>
  );
}

function ApprovalForm({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const { formatShortTime } = useFormat();
  const showToast = useToast();
  const approveApplication = useApproveApplication(application.id);
  const editableTerms = getEditableTerms(application.role, {
    hasOwner: application.residenceHasOwner,
  });

  const form = useForm({
    schema: createTermsSchema(editableTerms),
    initialValues: { endDate: '', canPay: false, canInviteVisitors: true },
    async onSubmit(values) {
      await approveApplication.mutateAsync(toRequestedTerms(editableTerms, values));
      showToast({ title: t('approvals.approved') });
      navigateBack();
    },
  });

  const rejectButton = (
    <Button
      tone="error"
      label={t('approvals.reject')}
      onPress={() => router.replace(`/applications/${application.id}/reject`)}
    />
  );

  return (
    <FormScreen
      title={t('approvals.title')}
      form={form}
      submitLabel={t('approvals.approve')}
      secondaryAction={rejectButton}
    >
      <MemberCard member={application} />
      {application.hasFacePhoto && <ApplicantPhoto application={application} />}
      <ApplicationChecks application={application} />
      <TermsFields form={form} editableTerms={editableTerms} />
      <Text variant="caption" align="center">
        {t('approvals.submittedAt', { time: formatShortTime(application.createdAt) })}
      </Text>
    </FormScreen>
  );
}

export function ApplicationReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { bindingId } = useLocalSearchParams<{ bindingId: string }>();
  return (
    <QueryGate title={t('approvals.title')} query={useApplication(bindingId)}>
      {(application) => <ApprovalForm application={application} />}
    </QueryGate>
  );
}
