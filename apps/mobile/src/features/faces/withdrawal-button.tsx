import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmedButton } from '../../ui/confirmation';
import { useDeleteFacePhoto } from './queries';

export function WithdrawalButton({
  bindingId,
  isCompact,
}: {
  bindingId: string;
  isCompact?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmedButton
      isCompact={isCompact}
      label={t('faces.withdrawal.action')}
      onConfirm={useDeleteFacePhoto(bindingId).mutateAsync}
      successMessage={t('faces.withdrawal.done')}
      confirmation={{
        icon: 'face-recognition',
        title: t('faces.withdrawal.title'),
        message: t('faces.withdrawal.message'),
        confirmLabel: t('faces.withdrawal.action'),
      }}
    />
  );
}
