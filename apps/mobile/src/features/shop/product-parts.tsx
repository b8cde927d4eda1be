import { isOnSale, type Product } from '@homeward/contracts/shop';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../ui/amount';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useBinding } from '../bindings/binding-selection';
import { CoverImage } from '../photos/cover-image';

const LOW_STOCK_COUNT = 5;

/** The product's route below /api/v1, which also serves its photos. */
export function useProductPath(productId: string): string {
  return `/bindings/${useBinding().id}/products/${productId}`;
}

interface ProductImageProps {
  productId: string;
  photoId: string | null | undefined;
  size: 'full' | 'thumbnail';
}

export function ProductImage({ productId, photoId, size }: ProductImageProps): ReactElement {
  const productPath = useProductPath(productId);
  const photo = photoId ? { id: photoId, path: `${productPath}/photos/${photoId}` } : undefined;
  return <CoverImage icon="shopping-outline" tone="warning" photo={photo} size={size} />;
}

/** Residents see a number only when little is left. */
export function StockBadge({ product }: { product: Product }): ReactElement | null {
  const { t } = useTranslation();
  const isStaff = useBinding().role === 'staff';
  const count = product.stock;
  if (!isOnSale(product)) return <Badge tone="neutral" label={t('shop.unlisted')} />;
  if (count === 0) return <Badge tone="neutral" label={t('shop.soldOut')} />;
  if (count <= LOW_STOCK_COUNT)
    return <Badge tone="warning" label={t('shop.lowStock', { count })} />;
  return isStaff ? <Badge tone="primary" label={t('shop.stock', { count })} /> : null;
}

export function ProductRow({
  product,
  onPress,
}: {
  product: Product;
  onPress?: () => void;
}): ReactElement {
  return (
    <ListRow
      leading={
        <ProductImage productId={product.id} photoId={product.photoIds[0]} size="thumbnail" />
      }
      title={product.title}
      subtitle={product.vendor.name}
      onPress={onPress}
    >
      <Row wrap gap={8}>
        <Amount amountMinor={product.priceMinor} variant="title" color="primary" />
        <StockBadge product={product} />
      </Row>
    </ListRow>
  );
}
