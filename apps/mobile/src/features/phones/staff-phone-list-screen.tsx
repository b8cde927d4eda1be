import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { getRowContent, PhoneEntryList } from './phone-entry-list';

export function StaffPhoneListScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen
      title={t('phones.title')}
      footer={
        <Button
          icon="plus"
          label={t('phones.form.create')}
          onPress={() => router.push('/staff-phones/new')}
        />
      }
    >
      <PhoneEntryList
        header={<Banner tone="info" icon="information-outline" message={t('phones.staffHint')} />}
        renderItem={(entry) => (
          <ListRow
            {...getRowContent(entry)}
            onPress={() => router.push(`/staff-phones/${entry.id}`)}
          />
        )}
      />
    </Screen>
  );
}
