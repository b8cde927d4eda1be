import { type Door, doorIdsSchema } from '@homeward/contracts/doors';
import type { ResidentDetail } from '@homeward/contracts/residents';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { QueryGate } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { MemberCard } from '../bindings/member-card';
import {
  createTermsSchema,
  getEditableTerms,
  TermsFields,
  toRequestedTerms,
} from '../bindings/terms-fields';
import { DoorChoiceField } from '../doors/door-choice-field';
import { useCompoundDoors } from '../doors/queries';
import { useResident, useUpdateResident } from './queries';

function ResidentForm({
  resident,
  doors,
}: {
  resident: ResidentDetail;
  doors: Door[];
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const updateResident = useUpdateResident(resident.id);
  const { role, doorIds, ownerDoorIds, endDate, canPay, canInviteVisitors } = resident;
  const editableTerms = getEditableTerms(role, { hasOwner: ownerDoorIds !== null });
  const grantableDoors = ownerDoorIds ? doors.filter(({ id }) => ownerDoorIds.includes(id)) : doors;
  const ownerHint = role === 'owner' ? t('residents.memberDoorsHint') : undefined;

  const form = useForm({
    schema: createTermsSchema(editableTerms).extend({ doorIds: doorIdsSchema }),
    initialValues: { doorIds, endDate: endDate ?? '', canPay, canInviteVisitors },
    async onSubmit(values) {
      await updateResident.mutateAsync({
        ...toRequestedTerms(editableTerms, values),
        doorIds: values.doorIds,
      });
      showToast({ title: t('common.saved') });
      navigateBack();
    },
  });

  return (
    <FormScreen title={t('residents.editTitle')} form={form} submitLabel={t('common.save')}>
      <MemberCard member={resident} />
      <TermsFields form={form} editableTerms={editableTerms} />
      <DoorChoiceField
        field={form.fields.doorIds}
        hint={ownerDoorIds ? t('residents.ownerDoorsHint') : ownerHint}
        doors={grantableDoors}
      />
    </FormScreen>
  );
}

export function ResidentEditScreen(): ReactElement {
  const { t } = useTranslation();
  const { bindingId } = useLocalSearchParams<{ bindingId: string }>();
  const doorsQuery = useCompoundDoors();
  const title = t('residents.editTitle');

  return (
    <QueryGate title={title} query={useResident(bindingId)}>
      {(resident) => (
        <QueryGate title={title} query={doorsQuery}>
          {(doors) => <ResidentForm resident={resident} doors={doors} />}
        </QueryGate>
      )}
    </QueryGate>
  );
}
