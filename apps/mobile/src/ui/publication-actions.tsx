import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './banner';
import { Button } from './button';
import { ConfirmedButton } from './confirmation';
import { ButtonRow } from './screen';

interface PublicationActionsProps {
  isWithdrawn: boolean;
  editPath: string;
  /** Tells staff what withdrawing does. */
  withdrawalMessage: string;
  onWithdraw: () => Promise<unknown>;
}

/** The footer of a staff screen about something that residents can see. */
export function PublicationActions({
  isWithdrawn,
  editPath,
  withdrawalMessage,
  onWithdraw,
}: PublicationActionsProps): ReactElement {
  const { t } = useTranslation();

  if (isWithdrawn)
    return (
      <Banner
        tone="warning"
        icon="eye-off-outline"
        title={t('publishing.withdrawn')}
        message={t('publishing.withdrawnHint')}
      />
    );
  return (
    <ButtonRow>
      <ConfirmedButton
        label={t('publishing.withdraw')}
        onConfirm={onWithdraw}
        successMessage={t('publishing.withdrawn')}
        confirmation={{
          icon: 'eye-off-outline',
          title: t('publishing.withdrawTitle'),
          message: withdrawalMessage,
          confirmLabel: t('publishing.withdraw'),
        }}
      />
      <Button
        fill
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => router.push(editPath)}
      />
    </ButtonRow>
  );
}
