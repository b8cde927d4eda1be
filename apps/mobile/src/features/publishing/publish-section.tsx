import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FixedContent } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { useTabParameter } from '../../ui/use-tab-parameter';
import { StaffNoticeList } from '../notices/staff-notice-list';
import { StaffPostList } from '../posts/post-lists';

const TABS = ['notice', 'news', 'service', 'event'] as const;

export function PublishSection(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useTabParameter(TABS);
  const options = TABS.map((value) => ({
    value,
    label: value === 'notice' ? t('notices.title') : t(`posts.${value}.tab`),
  }));

  return (
    <>
      <FixedContent>
        <SegmentedControl options={options} value={tab} onChange={setTab} />
      </FixedContent>
      {tab === 'notice' ? <StaffNoticeList /> : <StaffPostList key={tab} kind={tab} />}
    </>
  );
}
