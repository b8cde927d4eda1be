import type { Product } from '@homeward/contracts/shop';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../ui/amount';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { DetailSkeleton } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { Touchable } from '../../ui/touchable';
import { SuggestionButton } from '../tickets/suggestion-button';
import { ProductImage, ProductRow, StockBadge } from './product-parts';
import { useProducts } from './queries';

function openProduct({ id }: Product): void {
  router.push(`/products/${id}`);
}

function FeaturedProduct({ product }: { product: Product }): ReactElement {
  return (
    <RowGroup>
      <Touchable onPress={() => openProduct(product)}>
        <ProductImage productId={product.id} photoId={product.photoIds[0]} size="full" />
        <ListRow
          title={product.title}
          subtitle={product.vendor.name}
          trailing={<Amount amountMinor={product.priceMinor} variant="headline" color="primary" />}
        >
          <Row>
            <StockBadge product={product} />
          </Row>
        </ListRow>
      </Touchable>
    </RowGroup>
  );
}

export function OrdersButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      isCompact
      tone="surface"
      icon="shopping-outline"
      label={t('shop.orders.title')}
      onPress={() => router.push('/orders')}
    />
  );
}

export function ProductList(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryList
      query={useProducts()}
      skeleton={<DetailSkeleton />}
      renderFirstItem={(product) => <FeaturedProduct product={product} />}
      renderItem={(product) => (
        <ProductRow product={product} onPress={() => openProduct(product)} />
      )}
      emptyState={
        <StateView
          icon="storefront-outline"
          title={t('shop.emptyTitle')}
          message={t('shop.emptyMessage')}
        >
          <SuggestionButton />
        </StateView>
      }
    />
  );
}
