import {
  type Application,
  MAX_REJECTION_REASON_LENGTH,
  rejectionSchema,
} from '@homeward/contracts/approvals';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { Row } from '../../ui/layout';
import { QueryGate } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { MemberCard } from '../bindings/member-card';
import { useApplication, useRejectApplication } from './queries';

const REASON_PRESETS = ['wrongRoom', 'notOwner', 'documents'] as const;

function RejectionForm({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const rejectApplication = useRejectApplication(application.id);
  const presetReasons = REASON_PRESETS.map((preset) => t(`approvals.rejection.presets.${preset}`));

  const form = useForm({
    schema: rejectionSchema,
    initialValues: { reason: '' },
    async onSubmit(rejection) {
      await rejectApplication.mutateAsync(rejection);
      showToast({ title: t('approvals.rejection.done') });
      navigateBack();
    },
  });

  return (
    <FormScreen
      title={t('approvals.rejection.title')}
      form={form}
      submitLabel={t('approvals.rejection.submit')}
      submitTone="solidError"
    >
      <MemberCard member={application} />
      <TextField
        multiline
        field={form.fields.reason}
        label={t('approvals.rejection.reason')}
        placeholder={t('approvals.rejection.placeholder')}
        maxCodePointCount={MAX_REJECTION_REASON_LENGTH}
      />
      <Section title={t('approvals.rejection.presetsTitle')}>
        <Row wrap gap={8}>
          {presetReasons.map((reason) => (
            <Chip key={reason} label={reason} onPress={() => form.setValues({ reason })} />
          ))}
        </Row>
      </Section>
    </FormScreen>
  );
}

export function RejectionScreen(): ReactElement {
  const { t } = useTranslation();
  const { bindingId } = useLocalSearchParams<{ bindingId: string }>();
  return (
    <QueryGate title={t('approvals.rejection.title')} query={useApplication(bindingId)}>
      {(application) => <RejectionForm application={application} />}
    </QueryGate>
  );
}
