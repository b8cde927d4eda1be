import type { BillDetail } from '@homeward/contracts/bills';
import { formatMoney } from '@homeward/contracts/money';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { ConfirmedButton } from '../../ui/confirmation';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { useVisibleData } from '../../ui/query-states';
import { Screen } from '../../ui/screen';
import { useCallProperty } from '../bindings/binding-selection';
import { BillOverview } from './bill-overview';
import { PayActions } from './pay-actions';
import { useBill, useCancelPayment } from './queries';
import { ReceiptCard } from './receipt-card';

function PaymentBanner({ bill }: { bill: BillDetail }): ReactElement | null {
  const { t } = useTranslation();
  if (bill.dueMinor > 0 && !bill.hasBankAccount)
    return (
      <Banner tone="warning" icon="bank-off-outline" message={t('errors.bankAccountMissing')} />
    );
  if (bill.status === 'processing')
    return <Banner tone="info" icon="timer-sand" message={t('bills.processingMessage')} />;
  if (bill.status === 'failed')
    return <Banner tone="error" icon="alert-circle-outline" message={t('bills.failedMessage')} />;
  return null;
}

function BillActions({ bill }: { bill: BillDetail }): ReactElement {
  const { t } = useTranslation();
  const cancelPayment = useCancelPayment(bill.id);
  const isProcessing = bill.status === 'processing';

  return (
    <PayActions
      billId={bill.id}
      label={
        isProcessing
          ? t('bills.continuePayment')
          : t('bills.pay', { amount: formatMoney(bill.dueMinor) })
      }
    >
      {isProcessing && (
        <ConfirmedButton
          tone="neutral"
          label={t('bills.cancellation.action')}
          confirmation={{
            title: t('bills.cancellation.title'),
            message: t('bills.cancellation.message'),
            confirmLabel: t('bills.cancellation.action'),
            cancelLabel: t('bills.cancellation.keep'),
          }}
          onConfirm={cancelPayment.mutateAsync}
        />
      )}
    </PayActions>
  );
}

export function BillDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const billQuery = useBill(useLocalSearchParams<{ billId: string }>().billId);
  const visibleBill = useVisibleData(billQuery);
  const callProperty = useCallProperty();
  const footer = visibleBill?.hasBankAccount && visibleBill.dueMinor > 0 && (
    <BillActions bill={visibleBill} />
  );

  return (
    <Screen title={t('bills.detailTitle')} footer={footer}>
      <QueryContent query={billQuery}>
        {(bill) => (
          <>
            <BillOverview bill={bill}>
              <PaymentBanner bill={bill} />
              {bill.receipts.map((receipt) => (
                <ReceiptCard key={receipt.id} bill={bill} receipt={receipt} />
              ))}
            </BillOverview>
            <RowGroup>
              {bill.orderId !== null && (
                <ListRow
                  icon="shopping-outline"
                  title={t('bills.viewOrder')}
                  onPress={() => router.navigate(`/orders/${bill.orderId}`)}
                />
              )}
              <ListRow
                icon="phone-outline"
                title={t('common.callProperty')}
                onPress={callProperty}
              />
            </RowGroup>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
