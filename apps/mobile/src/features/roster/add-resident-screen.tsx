import { calendarDateSchema, reportAs } from '@homeward/contracts/common';
import { newResidentSchema, type Residence } from '@homeward/contracts/roster';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { allowEmpty } from '../../ui/form/optional-field';
import { PhoneNumberField } from '../../ui/form/phone-number-box';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { QueryGate } from '../../ui/query-content';
import { useToast } from '../../ui/toast';
import { EndDateField } from '../bindings/terms-fields';
import { ResidenceHero } from './residence-hero';
import { useAddResident, useRouteResidence } from './residence-queries';

const residentFormSchema = newResidentSchema
  .extend({ endDate: allowEmpty(calendarDateSchema) })
  .refine(({ role, endDate }) => role !== 'tenant' || endDate !== undefined, {
    path: ['endDate'],
    ...reportAs('dateRequired'),
  });

function ResidentForm({ residence }: { residence: Residence }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const addResident = useAddResident(residence.id);
  const form = useForm({
    schema: residentFormSchema,
    initialValues: {
      displayName: '',
      phoneNumber: '',
      role: residence.memberCount > 0 ? 'family' : 'owner',
      endDate: '',
    },
    async onSubmit(resident) {
      const { id } = await addResident.mutateAsync(resident);
      showToast({ title: t('roster.addResident.done') });
      router.replace(`/residents/${id}/fob`);
    },
  });

  return (
    <FormScreen
      title={t('roster.addResident.title')}
      form={form}
      submitLabel={t('roster.addResident.submit')}
    >
      <ResidenceHero address={residence.address} caption={t('roster.addResident.intro')} />
      <TextField field={form.fields.displayName} label={t('roster.owners.name')} />
      <PhoneNumberField field={form.fields.phoneNumber} hint={t('roster.addResident.phoneHint')} />
      <SingleChoiceField
        field={form.fields.role}
        label={t('roster.addResident.role')}
        options={newResidentSchema.shape.role.options.map((value) => ({
          value,
          label: t(`bindings.roles.${value}`),
        }))}
      />
      {form.values.role === 'tenant' && <EndDateField field={form.fields.endDate} />}
    </FormScreen>
  );
}

export function AddResidentScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryGate title={t('roster.addResident.title')} query={useRouteResidence()}>
      {(residence) => <ResidentForm residence={residence} />}
    </QueryGate>
  );
}
