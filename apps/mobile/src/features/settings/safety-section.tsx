import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { isActiveResident } from '../bindings/binding-rules';
import { useBindings } from '../bindings/queries';

export function SafetySection(): ReactElement | null {
  const { t } = useTranslation();
  const isResident = useBindings().data?.some(isActiveResident);
  if (!isResident) return null;

  return (
    <Section title={t('settings.safetySection')}>
      <RowGroup>
        <ListRow
          icon="account-heart-outline"
          title={t('emergencyContacts.title')}
          onPress={() => router.push('/emergency-contacts')}
        />
        <ListRow
          icon="hand-heart-outline"
          title={t('specialCare.title')}
          onPress={() => router.push('/care')}
        />
      </RowGroup>
    </Section>
  );
}
