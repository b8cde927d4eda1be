import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../ui/query-list';
import { StateView } from '../../ui/state-view';
import { StaffNoticeRow } from './notice-rows';
import { useStaffNotices } from './staff-queries';

export function StaffNoticeList(): ReactElement {
  const { t } = useTranslation();

  return (
    <QueryList
      query={useStaffNotices()}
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
