import type { Door } from '@homeward/contracts/doors';
import { type HouseholdMemberDetail, newMemberSchema } from '@homeward/contracts/household';
import { calendarDateSchema, reportAs } from '@homeward/contracts/common';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { allowEmpty } from '../../ui/form/optional-field';
import { PhoneNumberField } from '../../ui/form/phone-number-box';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { QueryGate, RefusalScreen } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { useBinding } from '../bindings/binding-selection';
import { MemberCard } from '../bindings/member-card';
import { TermsFields } from '../bindings/terms-fields';
import { DoorChoiceField } from '../doors/door-choice-field';
import { useGrantedDoors } from '../doors/queries';
import { LivesHereField } from './lives-here-field';
import { useAddMember, useMember, useUpdateMember } from './queries';

const memberFormSchema = newMemberSchema
  .extend({ endDate: allowEmpty(calendarDateSchema), ownerLivesInResidence: z.boolean() })
  .refine(({ role, endDate }) => role !== 'tenant' || endDate !== undefined, {
    ...reportAs('dateRequired'),
    path: ['endDate'],
  });

interface MemberFormProps {
  title: string;
  doors: Door[];
  /** The member to edit, or the owner's own record when adding one. */
  subject: HouseholdMemberDetail;
}

function getInitialValues({ doors, subject }: MemberFormProps): z.input<typeof memberFormSchema> {
  const { role, livesInResidence: ownerLivesInResidence } = subject;
  if (role !== 'family' && role !== 'tenant') {
    const emptyFields = { displayName: '', phoneNumber: '', endDate: '' };
    return {
      ...emptyFields,
      role: 'family',
      doorIds: doors.map(({ id }) => id),
      canPay: false,
      canInviteVisitors: true,
      ownerLivesInResidence,
    };
  }
  const doorIds = doors
    .map(({ id }) => id)
    .filter((doorId) => subject.doors.some(({ id }) => id === doorId));
  return {
    ...subject,
    role,
    displayName: subject.displayName ?? '',
    endDate: subject.endDate ?? '',
    doorIds,
    ownerLivesInResidence,
  };
}

function MemberForm(props: MemberFormProps): ReactElement {
  const { title, doors, subject } = props;
  const { t } = useTranslation();
  const showToast = useToast();
  const addMember = useAddMember();
  const updateMember = useUpdateMember(subject.id);
  const isNew = subject.role === 'owner';

  const form = useForm({
    schema: memberFormSchema,
    initialValues: getInitialValues(props),
    async onSubmit(member) {
      await (isNew ? addMember : updateMember).mutateAsync(member);
      showToast({ title: isNew ? t('household.added') : t('common.saved') });
      navigateBack();
    },
  });
  const isTenant = form.values.role === 'tenant';

  return (
    <FormScreen title={title} form={form} submitLabel={isNew ? t('common.add') : t('common.save')}>
      {isNew ? (
        <SingleChoiceField
          field={form.fields.role}
          label={t('household.form.role')}
          options={newMemberSchema.shape.role.options.map((value) => ({
            value,
            label: t(`bindings.roles.${value}`),
          }))}
        />
      ) : (
        <MemberCard member={subject} />
      )}
      <TextField field={form.fields.displayName} label={t('household.form.name')} />
      {isNew && (
        <PhoneNumberField field={form.fields.phoneNumber} hint={t('household.form.phoneHint')} />
      )}
      <TermsFields form={form} editableTerms={{ endDate: isTenant, permissions: true }} />
      <DoorChoiceField field={form.fields.doorIds} doors={doors} />
      {isNew && isTenant && <LivesHereField field={form.fields.ownerLivesInResidence} />}
    </FormScreen>
  );
}

function MemberFormScreen({
  title,
  subjectId,
}: {
  title: string;
  subjectId: string;
}): ReactElement {
  const doorsQuery = useGrantedDoors();
  const subjectQuery = useMember(subjectId);
  if (useBinding().role !== 'owner') return <RefusalScreen code="forbidden" />;

  return (
    <QueryGate title={title} query={subjectQuery}>
      {(subject) => (
        <QueryGate title={title} query={doorsQuery}>
          {(doors) => <MemberForm title={title} subject={subject} doors={doors} />}
        </QueryGate>
      )}
    </QueryGate>
  );
}

export function NewMemberScreen(): ReactElement {
  const { t } = useTranslation();
  return <MemberFormScreen title={t('household.add')} subjectId={useBinding().id} />;
}

export function MemberEditScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <MemberFormScreen
      title={t('household.edit')}
      subjectId={useLocalSearchParams<{ memberId: string }>().memberId}
    />
  );
}
