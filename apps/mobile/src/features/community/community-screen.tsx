import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FixedContent, Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { useTabParameter } from '../../ui/use-tab-parameter';
import { PostList } from '../posts/post-lists';
import { OrdersButton, ProductList } from '../shop/product-list';

const TABS = ['news', 'service', 'event', 'shop'] as const;

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useTabParameter(TABS);

  return (
    <Screen
      header={
        <LargeHeader
          title={t('navigation.tabs.community')}
          actions={tab === 'shop' && <OrdersButton />}
        />
      }
    >
      <FixedContent>
        <SegmentedControl
          options={TABS.map((value) => ({
            value,
            label: value === 'shop' ? t('shop.tab') : t(`posts.${value}.tab`),
          }))}
          value={tab}
          onChange={setTab}
        />
      </FixedContent>
      {tab === 'shop' ? <ProductList /> : <PostList key={tab} kind={tab} />}
    </Screen>
  );
}
