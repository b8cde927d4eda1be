import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { useContactCandidates } from './queries';

export function EmergencyContactsRow(): ReactElement {
  const { t } = useTranslation();
  const contactCount = useContactCandidates().data?.filter(({ isSelected }) => isSelected).length;

  return (
    <ListRow
      icon="account-heart-outline"
      tone="info"
      title={t('emergencyContacts.title')}
      subtitle={
        contactCount
          ? t('emergencyContacts.selected', { contactCount })
          : t('emergencyContacts.prompt')
      }
      onPress={() => router.push('/emergency-contacts')}
    />
  );
}
