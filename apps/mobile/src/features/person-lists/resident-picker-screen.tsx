import { formatPhoneNumber } from '@homeward/contracts/accounts';
import type { Resident } from '@homeward/contracts/residents';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ResidentSearch } from '../residents/resident-list';

function openBlockForm({ displayName, phoneNumber }: Resident): void {
  router.replace({
    pathname: '/people/block',
    params: { name: displayName ?? '', phoneNumber: formatPhoneNumber(phoneNumber) },
  });
}

export function BlockedResidentPickerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('personLists.pickResident')}
      footer={
        <Button
          tone="primary"
          label={t('personLists.notResident')}
          onPress={() => router.replace('/people/block')}
        />
      }
    >
      <ResidentSearch onSelect={openBlockForm} />
    </Screen>
  );
}
