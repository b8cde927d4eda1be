import type { Vendor } from '@homeward/contracts/shop';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { QueryList } from '../../ui/query-list';
import { FixedContent, Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { SkeletonRows } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { useTabParameter } from '../../ui/use-tab-parameter';
import { ProductRow } from './product-parts';
import { useProducts } from './queries';
import { useVendors } from './staff-queries';

const TABS = ['products', 'vendors'] as const;

function StaffProductList(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryList
      query={useProducts()}
      renderItem={(product) => (
        <ProductRow
          product={product}
          onPress={() => router.push(`/staff-shop/products/${product.id}`)}
        />
      )}
      emptyState={
        <StateView
          icon="shopping-outline"
          title={t('shop.emptyTitle')}
          message={t('shop.vendors.emptyMessage')}
        />
      }
    />
  );
}

function VendorRow({
  vendor: { id, name, phoneNumber, isApproved },
}: {
  vendor: Vendor;
}): ReactElement {
  const { t } = useTranslation();
  const tone = isApproved ? 'primary' : 'warning';
  return (
    <ListRow
      icon="storefront-outline"
      tone={tone}
      title={name}
      subtitle={phoneNumber}
      trailing={
        <Badge
          tone={tone}
          label={t(isApproved ? 'shop.vendors.approved' : 'shop.vendors.notApproved')}
        />
      }
      onPress={() => router.push(`/staff-shop/vendors/${id}`)}
    />
  );
}

function VendorList(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryContent query={useVendors()} skeleton={<SkeletonRows />}>
      {(vendors) =>
        vendors.length > 0 ? (
          <RowGroup>
            {vendors.map((vendor) => (
              <VendorRow key={vendor.id} vendor={vendor} />
            ))}
          </RowGroup>
        ) : (
          <StateView
            icon="storefront-outline"
            title={t('shop.vendors.emptyTitle')}
            message={t('shop.vendors.emptyMessage')}
          />
        )
      }
    </QueryContent>
  );
}

export function StaffShopScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useTabParameter(TABS);
  // A product needs a vendor.
  const addedKind = useVendors().data?.length === 0 ? 'vendors' : tab;
  const footer = (
    <Button
      icon="plus"
      label={t(`shop.${addedKind}.add`)}
      onPress={() => router.push(`/staff-shop/${addedKind}/new`)}
    />
  );

  return (
    <Screen title={t('shop.staff.title')} footer={footer}>
      <FixedContent>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`shop.staff.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </FixedContent>
      {tab === 'products' ? <StaffProductList /> : <VendorList />}
    </Screen>
  );
}
