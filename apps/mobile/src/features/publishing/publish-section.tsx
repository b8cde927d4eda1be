import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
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
  const { list, createLabel, createPath } =
    tab === 'notice'
      ? {
          list: <StaffNoticeList />,
          createLabel: t('notices.form.create'),
          createPath: '/staff-notices/new',
        }
      : {
          list: <StaffPostList key={tab} kind={tab} />,
          createLabel: t(`posts.${tab}.create`),
          createPath: `/staff-posts/new?kind=${tab}`,
        };

  return (
    <>
      <FixedContent>
        <SegmentedControl options={options} value={tab} onChange={setTab} />
      </FixedContent>
      {list}
      <FixedContent>
        <Button icon="plus" label={createLabel} onPress={() => router.push(createPath)} />
      </FixedContent>
    </>
  );
}
