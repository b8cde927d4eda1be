import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { CallPropertyButton } from '../bindings/call-property-button';
import { NoticeRow } from './notice-rows';
import { useNotices } from './queries';

export function NoticeListScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('notices.title')}>
      <QueryList
        query={useNotices()}
        getSectionTitle={(notice) => t(notice.isPinned ? 'notices.pinned' : 'notices.latest')}
        renderItem={(notice) => <NoticeRow notice={notice} />}
        emptyState={
          <StateView
            icon="bullhorn-outline"
            title={t('notices.empty.title')}
            message={t('notices.empty.message')}
          >
            <CallPropertyButton tone="primary" />
          </StateView>
        }
      />
    </Screen>
  );
}
