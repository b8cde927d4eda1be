import type { Order } from '@homeward/contracts/shop';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { CallButton } from '../../ui/call-button';
import { Card, RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { FixedContent, Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { StateView } from '../../ui/state-view';
import { TimelineNote } from '../../ui/timeline';
import { useTabParameter } from '../../ui/use-tab-parameter';
import { OrderRow } from './order-row';
import { useCompoundOrders, useDeliverOrder } from './staff-queries';

const STATUSES = ['paid', 'unpaid', 'delivered', 'cancelled'] as const;

/** On success the order leaves the list, which closes the sheet. */
function DeliverButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const deliverOrder = useDeliverOrder(order.id);
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Card>
      <Button
        tone="primary"
        icon="check"
        label={t('shop.staff.deliver')}
        onPress={() => setIsVisible(true)}
      />
      <Sheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={t('shop.staff.deliverTitle')}
      >
        <RowGroup>
          <OrderRow order={order} />
        </RowGroup>
        <ErrorBanner error={deliverOrder.error} />
        <Button
          label={t('shop.staff.deliver')}
          isLoading={deliverOrder.isPending}
          onPress={deliverOrder.mutate}
        />
        <Button tone="neutral" label={t('common.cancel')} onPress={() => setIsVisible(false)} />
      </Sheet>
    </Card>
  );
}

function OrderCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const { buyer, note } = order;
  return (
    <RowGroup>
      <OrderRow order={order} />
      {buyer ? (
        <ListRow
          title={formatAddress(buyer.address)}
          subtitle={buyer.name ?? undefined}
          trailing={
            <CallButton name={buyer.name ?? buyer.phoneNumber} phoneNumber={buyer.phoneNumber} />
          }
        >
          {note !== null && <TimelineNote text={note} />}
        </ListRow>
      ) : (
        <ListRow title={t('shop.staff.deletedBuyer')} />
      )}
      {order.status === 'paid' && <DeliverButton order={order} />}
    </RowGroup>
  );
}

export function StaffOrderListScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useTabParameter(STATUSES);
  return (
    <Screen title={t('shop.staff.orders')}>
      <FixedContent>
        <SegmentedControl
          options={STATUSES.map((value) => ({ value, label: t(`shop.orders.statuses.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      </FixedContent>
      <QueryList
        key={status}
        layout="cards"
        query={useCompoundOrders(status)}
        renderItem={(order) => <OrderCard key={order.id} order={order} />}
        emptyState={
          <StateView
            icon="truck-delivery-outline"
            title={t('shop.staff.noOrders')}
            message={t('shop.staff.noOrdersMessage')}
          >
            <Button
              tone="primary"
              label={t('shop.staff.title')}
              onPress={() => router.push('/staff-shop')}
            />
          </StateView>
        }
      />
    </Screen>
  );
}
