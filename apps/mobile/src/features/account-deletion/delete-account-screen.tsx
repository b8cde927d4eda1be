import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card';
import { ConfirmedButton } from '../../ui/confirmation';
import { Intro } from '../../ui/intro';
import { ListRow } from '../../ui/list-row';
import { Screen, ScrollContent } from '../../ui/screen';
import { useDeleteAccount } from './queries';

const CONSEQUENCES = [
  { name: 'deleted', icon: 'delete-outline', tone: 'error' },
  { name: 'household', icon: 'account-group-outline', tone: 'warning' },
  { name: 'anonymized', icon: 'incognito', tone: 'info' },
  { name: 'retained', icon: 'archive-outline', tone: 'neutral' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const deleteButton = (
    <ConfirmedButton
      label={t('accountDeletion.title')}
      onConfirm={useDeleteAccount().mutateAsync}
      successMessage={t('accountDeletion.done')}
      confirmation={{
        icon: 'account-remove-outline',
        title: t('accountDeletion.confirmTitle'),
        message: t('accountDeletion.confirmMessage'),
        confirmLabel: t('accountDeletion.confirm'),
      }}
    />
  );

  return (
    <Screen title={t('accountDeletion.title')} footer={deleteButton}>
      <ScrollContent>
        <Intro
          title={t('accountDeletion.introTitle')}
          message={t('accountDeletion.introMessage')}
        />
        <RowGroup>
          {CONSEQUENCES.map(({ name, ...appearance }) => (
            <ListRow
              key={name}
              {...appearance}
              title={t(`accountDeletion.consequences.${name}.title`)}
              subtitle={t(`accountDeletion.consequences.${name}.body`)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
