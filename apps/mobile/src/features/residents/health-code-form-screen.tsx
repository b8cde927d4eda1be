import { healthCodeUpdateSchema } from '@homeward/contracts/health-codes';
import { addDays } from 'date-fns/addDays';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../i18n/use-format';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { DateField } from '../../ui/form/date-field';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { useSetHealthCode } from '../health-codes/queries';
import { ResidentCard } from './resident-card';

const DEFAULT_VALIDITY_DAYS = 14;

export function HealthCodeFormScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { bindingId } = useLocalSearchParams<{ bindingId: string }>();
  const setHealthCode = useSetHealthCode(bindingId);
  const [endDate] = useState(() => toCalendarDate(addDays(Date.now(), DEFAULT_VALIDITY_DAYS)));

  const form = useForm({
    schema: healthCodeUpdateSchema,
    initialValues: { status: 'green', endDate },
    async onSubmit(update) {
      await setHealthCode.mutateAsync(update);
      showToast({ title: t('common.saved') });
      navigateBack();
    },
  });

  return (
    <FormScreen title={t('healthCodes.title')} form={form} submitLabel={t('common.save')}>
      <ResidentCard bindingId={bindingId} />
      <SingleChoiceField
        field={form.fields.status}
        label={t('healthCodes.status')}
        options={healthCodeUpdateSchema.shape.status.options.map((value) => ({
          value,
          label: t(`healthCodes.statuses.${value}`),
        }))}
      />
      <DateField
        field={form.fields.endDate}
        label={t('healthCodes.endDate')}
        hint={t('healthCodes.endDateHint')}
      />
    </FormScreen>
  );
}
