import { moveOutSchema, type ResidenceDetail } from '@homeward/contracts/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { MultipleChoiceField } from '../../ui/form/chip-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { QueryGate } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { useRecordMoveOut, useRouteResidence } from './residence-queries';

function MoveOutForm({
  residence: { id, address, members },
}: {
  residence: ResidenceDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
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
      <Banner
        tone="info"
        icon="home-outline"
        title={formatAddress(address)}
        message={t('roster.moveOut.intro')}
      />
      <MultipleChoiceField
        field={form.fields.bindingIds}
        label={t('roster.moveOut.members')}
        options={members.map((member) => ({
          value: member.id,
          label: `${member.displayName ?? t('accounts.unnamed')} · ${t(`bindings.roles.${member.role}`)}`,
        }))}
      />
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
