import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Mutation } from '../../api/query-types';
import { ConfirmedButton } from '../../ui/confirmation';

interface DeleteButtonProps {
  /** Names the kind of record for screen readers. */
  label: string;
  /** The name of the building, unit or residence. */
  name: string;
  message: string;
  deletion: Mutation;
  returnPath: string;
}

export function DeleteButton({
  label,
  name,
  message,
  deletion,
  returnPath,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();

  async function deleteRecord(): Promise<void> {
    await deletion.mutateAsync();
    router.dismissTo(returnPath);
  }

  return (
    <ConfirmedButton
      label={t('common.delete')}
      accessibilityLabel={label}
      confirmation={{
        title: t('roster.deleteTitle', { name }),
        message,
        confirmLabel: t('common.delete'),
      }}
      successMessage={t('common.deleted')}
      onConfirm={deleteRecord}
    />
  );
}
