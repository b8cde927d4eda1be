import { isOnSale, type ProductDetail } from '@homeward/contracts/shop';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '../../ui/amount';
import { ArticleText } from '../../ui/article-text';
import { Button } from '../../ui/button';
import { CallButton } from '../../ui/call-button';
import { Card, RowGroup } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { useVisibleData } from '../../ui/query-states';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { PhotoGrid } from '../photos/photo-grid';
import { ProductImage, StockBadge, useProductPath } from './product-parts';
import { useProduct } from './queries';

function ProductArticle({ product }: { product: ProductDetail }): ReactElement {
  const { t } = useTranslation();
  const { id, photoIds, vendor } = product;
  return (
    <>
      <Card style={styles.heading}>
        <ProductImage productId={id} photoId={photoIds[0]} size="full" />
        <Column gap={2} style={styles.texts}>
          <Row wrap gap={8} justify="space-between">
            <Amount
              amountMinor={product.priceMinor}
              variant="display"
              color="primary"
              maxFontSizeMultiplier={1.2}
            />
            <StockBadge product={product} />
          </Row>
          <Text role="heading" variant="title">
            {product.title}
          </Text>
        </Column>
      </Card>
      <RowGroup>
        <ListRow
          icon="store-check-outline"
          title={vendor.name}
          subtitle={vendor.isApproved ? t('shop.approvedVendor') : undefined}
          trailing={<CallButton name={vendor.name} phoneNumber={vendor.phoneNumber} />}
        />
      </RowGroup>
      <Card>
        <ArticleText text={product.description} />
        <PhotoGrid recordPath={useProductPath(id)} photoIds={photoIds} />
      </Card>
    </>
  );
}

function BuyButton({ product }: { product: ProductDetail }): ReactElement {
  const { t } = useTranslation();
  const isAvailable = isOnSale(product) && product.stock > 0;
  const unavailableLabel = t(isOnSale(product) ? 'shop.soldOut' : 'shop.unlisted');
  return (
    <Button
      label={isAvailable ? t('shop.buy') : unavailableLabel}
      isDisabled={!isAvailable}
      onPress={() => router.push(`/products/${product.id}/order`)}
    />
  );
}

export function ProductScreen(): ReactElement {
  const { t } = useTranslation();
  const productQuery = useProduct(useLocalSearchParams<{ productId: string }>().productId);
  const visibleProduct = useVisibleData(productQuery);
  return (
    <Screen
      title={t('shop.productTitle')}
      footer={visibleProduct && <BuyButton product={visibleProduct} />}
    >
      <QueryContent query={productQuery}>
        {(product) => <ProductArticle product={product} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { padding: 0, gap: 0 }, texts: { padding: 16 } });
