import {
  MAX_CARE_NOTE_LENGTH,
  type WelfareCheck,
  welfareCheckClosureSchema,
} from '@homeward/contracts/special-care';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { QueryGate } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { useCloseWelfareCheck, useWelfareCheck } from './staff-queries';
import { WelfareCheckCard } from './welfare-check-card';

function WelfareCheckForm({ check }: { check: WelfareCheck }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const closeCheck = useCloseWelfareCheck(check.id);
  const form = useForm({
    schema: welfareCheckClosureSchema,
    initialValues: { note: '' },
    async onSubmit(closure) {
      await closeCheck.mutateAsync(closure);
      showToast({ title: t('specialCare.checks.closed') });
      navigateBack();
    },
  });

  return (
    <FormScreen
      title={t('specialCare.checks.record')}
      form={form}
      submitLabel={t('specialCare.checks.submit')}
    >
      <WelfareCheckCard check={check} />
      <TextField
        multiline
        field={form.fields.note}
        label={t('specialCare.checks.note')}
        placeholder={t('specialCare.checks.noteExample')}
        maxCodePointCount={MAX_CARE_NOTE_LENGTH}
      />
    </FormScreen>
  );
}

export function WelfareCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const { welfareCheckId } = useLocalSearchParams<{ welfareCheckId: string }>();
  return (
    <QueryGate title={t('specialCare.checks.record')} query={useWelfareCheck(welfareCheckId)}>
      {(check) => <WelfareCheckForm check={check} />}
    </QueryGate>
  );
}
