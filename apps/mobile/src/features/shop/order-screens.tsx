import { formatMoney } from '@homeward/contracts/money';
import type { Order } from '@homeward/contracts/shop';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { CallButton } from '../../ui/call-button';
import { Card, RowGroup } from '../../ui/card';
import { ConfirmedButton } from '../../ui/confirmation';
import { Hint } from '../../ui/form/field-frame';
import { DetailRow, ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { QueryList } from '../../ui/query-list';
import { useVisibleData } from '../../ui/query-states';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { createTimelineStep, Timeline, type TimelineStep } from '../../ui/timeline';
import { PayActions } from '../bills/pay-actions';
import { useBill } from '../bills/queries';
import { OrderRow } from './order-row';
import { useCancelOrder, useOrder, useOwnOrders } from './queries';

export function OrderListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('shop.orders.title')}>
      <QueryList
        query={useOwnOrders()}
        renderItem={(order) => (
          <OrderRow order={order} onPress={() => router.push(`/orders/${order.id}`)} />
        )}
        emptyState={
          <StateView
            icon="shopping-outline"
            title={t('shop.orders.emptyTitle')}
            message={t('shop.orders.emptyMessage')}
          >
            <Button
              label={t('shop.orders.browse')}
              onPress={() => router.dismissTo('/community?tab=shop')}
            />
          </StateView>
        }
      />
    </Screen>
  );
}

function useOrderSteps({ status, createdAt, billClosedAt, deliveredAt }: Order): TimelineStep[] {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();

  const placement = createTimelineStep(t('shop.orders.placed'), formatDateTime(createdAt));
  if (status === 'cancelled')
    return [
      placement,
      {
        ...createTimelineStep(
          t('shop.orders.statuses.cancelled'),
          billClosedAt && formatDateTime(billClosedAt),
        ),
        state: 'failed',
      },
    ];
  return [
    placement,
    {
      ...createTimelineStep(t('shop.orders.payment'), billClosedAt && formatDateTime(billClosedAt)),
      description: status === 'unpaid' ? t('shop.orders.paymentHint') : undefined,
    },
    createTimelineStep(t('shop.orders.delivery'), deliveredAt && formatDateTime(deliveredAt)),
  ];
}

function OrderDetail({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const { buyer, note, vendor, billId } = order;
  return (
    <>
      <RowGroup>
        <OrderRow order={order} onPress={() => router.push(`/products/${order.productId}`)} />
        {buyer && (
          <DetailRow label={t('shop.orders.address')} value={formatAddress(buyer.address)} />
        )}
        {note !== null && <DetailRow label={t('shop.orders.note')} value={note} />}
      </RowGroup>
      <Card>
        <Timeline steps={useOrderSteps(order)} />
      </Card>
      <RowGroup>
        <ListRow
          icon="receipt-text-outline"
          tone="info"
          title={t('shop.orders.bill')}
          onPress={() => router.navigate(`/bills/${billId}`)}
        />
        <ListRow
          icon="storefront-outline"
          tone="warning"
          title={vendor.name}
          trailing={<CallButton {...vendor} />}
        />
      </RowGroup>
    </>
  );
}

function UnpaidOrderActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const cancelOrder = useCancelOrder(order.id);
  const { payment, dueMinor = order.totalMinor } = useBill(order.billId).data ?? {};
  return (
    <>
      {payment && <Hint text={t('bills.processingMessage')} />}
      <PayActions
        billId={order.billId}
        label={
          payment ? t('bills.continuePayment') : t('bills.pay', { amount: formatMoney(dueMinor) })
        }
      >
        <ConfirmedButton
          tone="neutral"
          label={t('shop.orders.cancel')}
          confirmation={{
            title: t('shop.orders.cancelTitle'),
            message: t('shop.orders.cancelMessage'),
            confirmLabel: t('shop.orders.cancel'),
            cancelLabel: t('shop.orders.keep'),
          }}
          onConfirm={cancelOrder.mutateAsync}
        />
      </PayActions>
    </>
  );
}

export function OrderScreen(): ReactElement {
  const { t } = useTranslation();
  const orderQuery = useOrder(useLocalSearchParams<{ orderId: string }>().orderId);
  const visibleOrder = useVisibleData(orderQuery);
  return (
    <Screen
      title={t('shop.orders.detailTitle')}
      footer={visibleOrder?.status === 'unpaid' && <UnpaidOrderActions order={visibleOrder} />}
    >
      <QueryContent query={orderQuery}>{(order) => <OrderDetail order={order} />}</QueryContent>
    </Screen>
  );
}
