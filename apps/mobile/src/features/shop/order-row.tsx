import type { Order, OrderStatus } from '@homeward/contracts/shop';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Amount } from '../../ui/amount';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import type { Tone } from '../../ui/theme';
import { ProductImage } from './product-parts';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  unpaid: 'warning',
  paid: 'info',
  delivered: 'primary',
  cancelled: 'neutral',
};

export function OrderRow({ order, onPress }: { order: Order; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <ListRow
      leading={
        <ProductImage productId={order.productId} photoId={order.photoId} size="thumbnail" />
      }
      title={`${order.title} × ${order.quantity}`}
      subtitle={`${order.vendor.name} · ${formatDateTime(order.createdAt)}`}
      onPress={onPress}
    >
      <Row wrap gap={8}>
        <Amount amountMinor={order.totalMinor} />
        <Badge
          tone={STATUS_TONES[order.status]}
          label={t(`shop.orders.statuses.${order.status}`)}
        />
      </Row>
    </ListRow>
  );
}
