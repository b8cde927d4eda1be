import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { ProgressMeter } from '../../ui/progress-meter';
import { PublicationActions } from '../../ui/publication-actions';
import { QueryContent } from '../../ui/query-content';
import { useVisibleData } from '../../ui/query-states';
import { Screen } from '../../ui/screen';
import { NoticeArticle } from './notice-article';
import { useStaffNotice, useWithdrawNotice } from './staff-queries';

export function StaffNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { noticeId } = useLocalSearchParams<{ noticeId: string }>();
  const noticeQuery = useStaffNotice(noticeId);
  const visibleNotice = useVisibleData(noticeQuery);
  const withdrawNotice = useWithdrawNotice(noticeId);
  const footer = visibleNotice && (
    <PublicationActions
      isWithdrawn={visibleNotice.isWithdrawn}
      editPath={`/staff-notices/${noticeId}/edit`}
      withdrawalMessage={t('notices.withdrawalMessage')}
      onWithdraw={withdrawNotice.mutateAsync}
    />
  );

  return (
    <Screen title={t('notices.detailTitle')} footer={footer}>
      <QueryContent query={noticeQuery}>
        {({ readCount, audienceCount, ...notice }) => (
          <>
            <Card>
              <ProgressMeter
                label={t('notices.readProgress', { readCount, audienceCount })}
                value={readCount}
                max={audienceCount}
              />
            </Card>
            <NoticeArticle notice={notice} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
