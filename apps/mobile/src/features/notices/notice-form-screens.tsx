import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryGate } from '../../ui/query-content';
import { useCompoundPath } from '../bindings/binding-selection';
import { useCompound } from '../compounds/queries';
import { NoticeForm } from './notice-form';
import { useEditNotice, usePublishNotice, useStaffNotice } from './staff-queries';

export function NewNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const compoundQuery = useCompound(useCompoundPath().compoundId);
  const publishNotice = usePublishNotice();

  return (
    <QueryGate title={t('notices.form.create')} query={compoundQuery}>
      {({ buildings }) => (
        <NoticeForm buildings={buildings} saveNotice={publishNotice.mutateAsync} />
      )}
    </QueryGate>
  );
}

export function EditNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { noticeId } = useLocalSearchParams<{ noticeId: string }>();
  const compoundQuery = useCompound(useCompoundPath().compoundId);
  const editNotice = useEditNotice(noticeId);
  const title = t('notices.form.edit');

  return (
    <QueryGate title={title} query={useStaffNotice(noticeId)}>
      {(notice) => (
        <QueryGate title={title} query={compoundQuery}>
          {({ buildings }) => (
            <NoticeForm notice={notice} buildings={buildings} saveNotice={editNotice.mutateAsync} />
          )}
        </QueryGate>
      )}
    </QueryGate>
  );
}
