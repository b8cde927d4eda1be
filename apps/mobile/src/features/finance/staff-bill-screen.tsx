import type { StaffBillDetail } from '@homeward/contracts/bills';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { CallButton } from '../../ui/call-button';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { useVisibleData } from '../../ui/query-states';
import { ButtonRow, Screen } from '../../ui/screen';
import { BillOverview } from '../bills/bill-overview';
import { ReceiptCard } from '../bills/receipt-card';
import { useStaffBill } from './queries';
import { ReminderButton } from './reminder-button';

function StaffBill({ bill }: { bill: StaffBillDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <BillOverview bill={bill}>
        {bill.receipts.map((receipt) => (
          <ReceiptCard
            key={receipt.id}
            bill={bill}
            receipt={receipt}
            action={
              <Button
                tone="error"
                label={t('finance.refund.action')}
                onPress={() =>
                  router.push(`/staff-bills/${bill.id}/refund?receiptId=${receipt.id}`)
                }
              />
            }
          />
        ))}
      </BillOverview>
      <RowGroup>
        {bill.owners.map(({ name, phoneNumber }, index) => (
          <ListRow
            key={index}
            leading={<Avatar name={name} tone="neutral" />}
            title={name}
            subtitle={t('finance.owner')}
            trailing={phoneNumber !== null && <CallButton name={name} phoneNumber={phoneNumber} />}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function StaffBillScreen(): ReactElement {
  const { t } = useTranslation();
  const { billId } = useLocalSearchParams<{ billId: string }>();
  const billQuery = useStaffBill(billId);
  const { dueMinor = 0, amountMinor, orderId } = useVisibleData(billQuery) ?? {};
  const footer = dueMinor > 0 && (
    <ButtonRow>
      {dueMinor === amountMinor && (
        <Button
          tone="error"
          label={t('finance.voiding.action')}
          onPress={() => router.push(`/staff-bills/${billId}/void`)}
        />
      )}
      <Button
        fill
        label={t('finance.counter.action')}
        onPress={() => router.push(`/staff-bills/${billId}/collect`)}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={t('bills.detailTitle')}
      actions={dueMinor > 0 && !orderId && <ReminderButton scope={{ billId }} />}
      footer={footer}
    >
      <QueryContent query={billQuery}>{(bill) => <StaffBill bill={bill} />}</QueryContent>
    </Screen>
  );
}
