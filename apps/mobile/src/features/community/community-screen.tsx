import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FixedContent, Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { useTabParameter } from '../../ui/use-tab-parameter';
import { PostList } from '../posts/post-lists';

const TABS = ['news', 'service', 'event'] as const;

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useTabParameter(TABS);

  return (
    <Screen header={<LargeHeader title={t('navigation.tabs.community')} />}>
      <FixedContent>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`posts.${value}.tab`) }))}
          value={tab}
          onChange={setTab}
        />
      </FixedContent>
      <PostList key={tab} kind={tab} />
    </Screen>
  );
}
