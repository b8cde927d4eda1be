import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { QueryList } from '../../ui/query-list';
import { StateView } from '../../ui/state-view';
import { StaffNoticeRow } from './notice-rows';
import { useStaffNotices } from './staff-queries';

export function StaffNoticeList(): ReactElement {
  const { t } = useTranslation();

  return (
    <QueryList
      query={useStaffNotices()}
      header={
        <Button
          icon="plus"
          label={t('notices.form.create')}
          onPress={() => router.push('/staff-notices/new')}
        />
      }
      renderItem={(notice) => <StaffNoticeRow notice={notice} />}
      emptyState={
        <StateView
          icon="bullhorn-outline"
          title={t('notices.empty.title')}
          message={t('notices.empty.staffMessage')}
        />
      }
    />
  );
}
