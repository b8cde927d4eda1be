import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { DoorList } from './door-list';

export function StaffDoorsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('access.title')}>
      <DoorList />
    </Screen>
  );
}

export function OpenDoorScreen(): ReactElement {
  const { t } = useTranslation();
  const historyButton = (
    <IconButton
      icon="history"
      label={t('access.history.title')}
      onPress={() => router.push('/open-history')}
    />
  );

  return (
    <Screen header={<LargeHeader title={t('access.title')} actions={historyButton} />}>
      <DoorList />
    </Screen>
  );
}
