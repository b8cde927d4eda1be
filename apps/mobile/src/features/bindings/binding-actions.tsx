import type { Binding } from '@homeward/contracts/bindings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { ConfirmedButton } from '../../ui/confirmation';
import { ButtonRow } from '../../ui/screen';
import { useDialer } from '../../ui/use-dialer';
import { isApplication } from './binding-rules';
import { useLeaveBinding } from './queries';

interface BindingActionsProps {
  binding: Binding;
  onLeave?: () => void;
}

function LeaveButton({ binding, onLeave }: BindingActionsProps): ReactElement {
  const { t } = useTranslation();
  const leaveBinding = useLeaveBinding(binding.id);
  const action = isApplication(binding) ? 'withdraw' : 'leave';
  const suspendsMembers = action === 'leave' && binding.role === 'owner';

  return (
    <ConfirmedButton
      tone={action === 'withdraw' ? 'primary' : 'error'}
      label={t(`bindings.${action}.action`)}
      onConfirm={() => leaveBinding.mutateAsync().then(onLeave)}
      confirmation={{
        icon: 'home-remove-outline',
        title: t(`bindings.${action}.title`),
        message: suspendsMembers
          ? t('bindings.leave.ownerMessage')
          : t(`bindings.${action}.message`),
        confirmLabel: t(`bindings.${action}.action`),
      }}
    />
  );
}

export function BindingActions({ binding, onLeave }: BindingActionsProps): ReactElement {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  const { compound } = binding;
  const isRejected = binding.status === 'rejected';

  return (
    <>
      <ButtonRow>
        {binding.role !== 'staff' && <LeaveButton binding={binding} onLeave={onLeave} />}
        <Button
          fill
          tone={isRejected ? 'primary' : 'solid'}
          icon="phone"
          label={t('common.callProperty')}
          onPress={() => dialNumber(compound.propertyPhoneNumber)}
        />
      </ButtonRow>
      {isRejected && (
        <Button
          label={t('bindings.applyAgain')}
          onPress={() => router.push(`/compounds/${compound.id}/apply`)}
        />
      )}
    </>
  );
}
