import type { Resident } from '@homeward/contracts/residents';
import {
  type CareFlag,
  careFlagRequestSchema,
  DEFAULT_CHECK_PERIOD_HOURS,
  MAX_CARE_NOTE_LENGTH,
} from '@homeward/contracts/special-care';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ConfirmedButton } from '../../ui/confirmation';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { QueryGate } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { MemberCard } from '../bindings/member-card';
import { useResident } from '../residents/queries';
import { useRemoveCareFlag, useResidentCare, useSaveCareFlag } from './staff-queries';

const PERIOD_OPTIONS_HOURS = ['12', '24', '48', '72'];

const formSchema = careFlagRequestSchema.extend({ checkPeriodHours: z.string().transform(Number) });

function RemoveFlagButton({ bindingId }: { bindingId: string }): ReactElement {
  const { t } = useTranslation();
  const removeFlag = useRemoveCareFlag(bindingId);
  return (
    <ConfirmedButton
      label={t('specialCare.removal.action')}
      confirmation={{
        title: t('specialCare.removal.title'),
        message: t('specialCare.removal.message'),
        confirmLabel: t('specialCare.removal.action'),
      }}
      successMessage={t('specialCare.removal.success')}
      onConfirm={() => removeFlag.mutateAsync().then(navigateBack)}
    />
  );
}

function CareFlagForm({
  resident,
  careFlag,
}: {
  resident: Resident;
  careFlag: CareFlag | null;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const saveFlag = useSaveCareFlag(resident.id);
  const asksForConsent = !careFlag || careFlag.status === 'declined';
  const form = useForm({
    schema: formSchema,
    initialValues: {
      note: careFlag?.note ?? '',
      checkPeriodHours: String(careFlag?.checkPeriodHours ?? DEFAULT_CHECK_PERIOD_HOURS),
    },
    async onSubmit(request) {
      await saveFlag.mutateAsync(request);
      showToast({ title: asksForConsent ? t('specialCare.flags.requested') : t('common.saved') });
      navigateBack();
    },
  });

  return (
    <FormScreen
      title={t('specialCare.title')}
      form={form}
      submitLabel={asksForConsent ? t('specialCare.flags.request') : t('common.save')}
    >
      <MemberCard member={resident} />
      <TextField
        multiline
        field={form.fields.note}
        label={t('specialCare.note')}
        placeholder={t('specialCare.flags.noteExample')}
        hint={t('specialCare.flags.noteHint')}
        maxCodePointCount={MAX_CARE_NOTE_LENGTH}
      />
      <SingleChoiceField
        field={form.fields.checkPeriodHours}
        label={t('specialCare.flags.period')}
        options={PERIOD_OPTIONS_HOURS.map((hours) => ({
          value: hours,
          label: t('specialCare.flags.hours', { hours }),
        }))}
      />
      {careFlag && <RemoveFlagButton bindingId={resident.id} />}
    </FormScreen>
  );
}

export function CareFlagScreen(): ReactElement {
  const { t } = useTranslation();
  const { bindingId } = useLocalSearchParams<{ bindingId: string }>();
  const careQuery = useResidentCare(bindingId);
  const title = t('specialCare.title');

  return (
    <QueryGate title={title} query={useResident(bindingId)}>
      {(resident) => (
        <QueryGate title={title} query={careQuery}>
          {({ careFlag }) => <CareFlagForm resident={resident} careFlag={careFlag} />}
        </QueryGate>
      )}
    </QueryGate>
  );
}
