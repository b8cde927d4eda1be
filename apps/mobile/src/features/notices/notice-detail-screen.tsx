import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { NoticeArticle } from './notice-article';
import { useMarkNoticeRead, useNotice } from './queries';

export function NoticeDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { noticeId } = useLocalSearchParams<{ noticeId: string }>();
  const noticeQuery = useNotice(noticeId);
  const markRead = useMarkNoticeRead().mutate;
  const isUnread = noticeQuery.isSuccess && noticeQuery.data.isUnread;

  useEffect(() => {
    if (isUnread) markRead(noticeId);
  }, [isUnread, markRead, noticeId]);

  return (
    <Screen title={t('notices.detailTitle')}>
      <QueryContent query={noticeQuery}>
        {(notice) => <NoticeArticle notice={notice} />}
      </QueryContent>
    </Screen>
  );
}
