import type { StaffBillDetail } from '@homeward/contracts/bills';
import { type Receipt, receiptRefundSchema } from '@homeward/contracts/ledger';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card';
import { SwitchRow } from '../../ui/form/toggle-fields';
import { useForm } from '../../ui/form/use-form';
import { RefusalScreen } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { BillHero } from '../bills/bill-overview';
import { RefundForm } from '../reconciliation/refund-form';
import { BillGate } from './bill-gate';
import { useRefundReceipt } from './queries';

function ReceiptRefundForm({
  bill,
  receipt,
}: {
  bill: StaffBillDetail;
  receipt: Receipt;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const refundReceipt = useRefundReceipt(receipt.id);
  const isOnlyPayment = receipt.amountMinor === bill.amountMinor - bill.dueMinor;
  const form = useForm({
    schema: receiptRefundSchema,
    initialValues: { reason: '', shouldVoidBill: isOnlyPayment && bill.orderId !== null },
    async onSubmit(refund) {
      await refundReceipt.mutateAsync(refund);
      showToast({ title: t('reconciliation.refund.done') });
      navigateBack();
    },
  });

  return (
    <RefundForm form={form} amountMinor={receipt.amountMinor} subject={<BillHero bill={bill} />}>
      {isOnlyPayment && (
        <RowGroup>
          <SwitchRow
            field={form.fields.shouldVoidBill}
            title={t('finance.refund.shouldVoidBill')}
            subtitle={t('finance.refund.voidHint')}
          />
        </RowGroup>
      )}
    </RefundForm>
  );
}

export function ReceiptRefundScreen(): ReactElement {
  const { receiptId } = useLocalSearchParams();
  return (
    <BillGate>
      {(bill) => {
        const receipt = bill.receipts.find(({ id }) => id === receiptId);
        return receipt ? (
          <ReceiptRefundForm bill={bill} receipt={receipt} />
        ) : (
          <RefusalScreen code="notFound" />
        );
      }}
    </BillGate>
  );
}
