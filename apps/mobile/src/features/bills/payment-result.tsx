import type { BillDetail } from '@homeward/contracts/bills';
import { formatMoney } from '@homeward/contracts/money';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { DetailRow } from '../../ui/list-row';
import { Screen, ScrollContent } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { StateView } from '../../ui/state-view';
import { useAnnouncement } from '../../ui/use-announcement';
import { getDisplayedAmount } from './bill-rows';
import { PayActions } from './pay-actions';
import { ReceiptCard } from './receipt-card';

const RESULTS = {
  paid: {
    icon: 'check-bold',
    tone: 'primary',
    titleKey: 'bills.checkout.paidTitle',
    messageKey: 'bills.checkout.paidMessage',
  },
  failed: {
    icon: 'close-thick',
    tone: 'error',
    titleKey: 'bills.statuses.failed',
    messageKey: 'bills.failedMessage',
  },
  ended: {
    icon: 'timer-off-outline',
    tone: 'neutral',
    titleKey: 'bills.checkout.endedTitle',
    messageKey: 'bills.checkout.endedMessage',
  },
} as const;

/** What checkout shows once the bill has no processing payment. */
export function PaymentResult({ bill }: { bill: BillDetail }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const result = bill.status === 'paid' || bill.status === 'failed' ? bill.status : 'ended';
  const { titleKey, messageKey, ...appearance } = RESULTS[result];
  const receipt = result === 'paid' ? bill.receipts.at(-1) : undefined;
  useAnnouncement(t(titleKey));
  useEffect(() => {
    if (result !== 'ended') haptics.playFeedback(result === 'paid' ? 'success' : 'error');
  }, [haptics, result]);

  const footer =
    result === 'failed' ? (
      <PayActions billId={bill.id} label={t('bills.payAgain')} />
    ) : (
      <Button label={t('common.done')} onPress={navigateBack} />
    );

  return (
    <Screen title={t('bills.checkout.title')} footer={footer}>
      <ScrollContent>
        <StateView
          {...appearance}
          isCompact={result === 'paid'}
          title={t(titleKey)}
          message={t(messageKey)}
        />
        {receipt ? (
          <ReceiptCard bill={bill} receipt={receipt} />
        ) : (
          <RowGroup>
            <DetailRow label={bill.item} value={formatMoney(getDisplayedAmount(bill))} />
          </RowGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}
