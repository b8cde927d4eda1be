import { moveOutSchema, type ResidenceDetail } from '@homeward/contracts/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { FieldFrame } from '../../ui/form/field-frame';
import { FormScreen } from '../../ui/form/form-screen';
import { SwitchRow } from '../../ui/form/toggle-fields';
import { type Field, useForm } from '../../ui/form/use-form';
import { QueryGate } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { ROLE_TONES } from '../bindings/binding-labels';
import { createMembershipField } from '../staff/membership-field';
import { ResidenceHero } from './residence-hero';
import { useRecordMoveOut, useRouteResidence } from './residence-queries';

interface LeavingMembersFieldProps {
  field: Field<string[]>;
  members: ResidenceDetail['members'];
}

function LeavingMembersField({ field, members }: LeavingMembersFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <FieldFrame label={t('roster.moveOut.members')} error={field.error}>
      <RowGroup>
        {members.map(({ id, role, displayName }) => (
          <SwitchRow
            key={id}
            icon="account-outline"
            tone={ROLE_TONES[role]}
            title={displayName ?? t('accounts.unnamed')}
            subtitle={t(`bindings.roles.${role}`)}
            field={createMembershipField(field, id)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}

function MoveOutForm({
  residence: { id, address, members },
}: {
  residence: ResidenceDetail;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const recordMoveOut = useRecordMoveOut(id);
  const form = useForm({
    schema: moveOutSchema,
    initialValues: { bindingIds: [] },
    async onSubmit(moveOut) {
      await recordMoveOut.mutateAsync(moveOut);
      showToast({ title: t('roster.moveOut.done') });
      navigateBack();
    },
  });
  const { bindingIds } = form.values;
  const isOwnerLeaving = members.some(
    (member) => member.role === 'owner' && bindingIds.includes(member.id),
  );
  const isMemberStaying = members.some(
    (member) => member.role !== 'owner' && !bindingIds.includes(member.id),
  );

  return (
    <FormScreen
      title={t('roster.moveOut.title')}
      form={form}
      submitLabel={t('roster.moveOut.submit')}
      submitTone="solidError"
    >
      <ResidenceHero address={address} caption={t('roster.moveOut.intro')} />
      <LeavingMembersField field={form.fields.bindingIds} members={members} />
      {isOwnerLeaving && isMemberStaying && (
        <Banner
          isAlert
          tone="warning"
          icon="account-alert-outline"
          message={t('roster.moveOut.ownerWarning')}
        />
      )}
    </FormScreen>
  );
}

export function MoveOutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryGate title={t('roster.moveOut.title')} query={useRouteResidence()}>
      {(residence) => <MoveOutForm residence={residence} />}
    </QueryGate>
  );
}
