import { formatPhoneNumber } from '@homeward/contracts/accounts';
import type { Door } from '@homeward/contracts/doors';
import { newStaffMemberSchema, type StaffMember } from '@homeward/contracts/staff';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmedButton } from '../../ui/confirmation';
import { FormScreen } from '../../ui/form/form-screen';
import { PhoneNumberField } from '../../ui/form/phone-number-box';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { PersonCard } from '../../ui/person-card';
import { QueryGate } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { useCompoundDoors } from '../doors/queries';
import { useRemoveStaffMember, useSaveStaffMember, useStaffMember } from './queries';
import { RoleField, StaffDoorField } from './staff-fields';

function RemoveStaffButton({ bindingId }: { bindingId: string }): ReactElement {
  const { t } = useTranslation();
  const removeStaffMember = useRemoveStaffMember(bindingId);
  return (
    <ConfirmedButton
      label={t('staff.remove.action')}
      onConfirm={() => removeStaffMember.mutateAsync().then(navigateBack)}
      successMessage={t('staff.remove.done')}
      confirmation={{
        icon: 'account-remove-outline',
        title: t('staff.remove.title'),
        message: t('staff.remove.message'),
        confirmLabel: t('staff.remove.action'),
      }}
    />
  );
}

function StaffForm({ member, doors }: { member?: StaffMember; doors: Door[] }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const saveStaffMember = useSaveStaffMember(member?.id);
  const form = useForm({
    schema: newStaffMemberSchema,
    initialValues: {
      phoneNumber: member?.phoneNumber ?? '',
      name: member?.name ?? '',
      staffRoles: member?.staffRoles ?? [],
      doorIds: member?.doorIds ?? doors.map((door) => door.id),
    },
    async onSubmit(values) {
      await saveStaffMember.mutateAsync(values);
      showToast({ title: t('common.saved') });
      navigateBack();
    },
  });

  return (
    <FormScreen
      title={member ? t('staff.edit') : t('staff.add')}
      form={form}
      submitLabel={t('common.save')}
      secondaryAction={member && <RemoveStaffButton bindingId={member.id} />}
    >
      {member ? (
        <PersonCard
          name={member.name ?? t('accounts.unnamed')}
          description={formatPhoneNumber(member.phoneNumber)}
          action={null}
        />
      ) : (
        <PhoneNumberField field={form.fields.phoneNumber} hint={t('staff.phoneHint')} />
      )}
      <TextField field={form.fields.name} label={t('staff.name')} autoComplete="off" />
      <RoleField field={form.fields.staffRoles} />
      {doors.length > 0 && <StaffDoorField field={form.fields.doorIds} doors={doors} />}
    </FormScreen>
  );
}

export function StaffFormScreen({ member }: { member?: StaffMember }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryGate title={member ? t('staff.edit') : t('staff.add')} query={useCompoundDoors()}>
      {(doors) => <StaffForm member={member} doors={doors} />}
    </QueryGate>
  );
}

export function StaffEditScreen(): ReactElement {
  const { t } = useTranslation();
  const memberQuery = useStaffMember(useLocalSearchParams<{ bindingId: string }>().bindingId);
  return (
    <QueryGate title={t('staff.edit')} query={memberQuery}>
      {(member) => <StaffFormScreen member={member} />}
    </QueryGate>
  );
}
