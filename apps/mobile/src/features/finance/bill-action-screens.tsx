import type { StaffBillDetail } from '@homeward/contracts/bills';
import { reportAs } from '@homeward/contracts/common';
import {
  counterMethodSchema,
  MAX_REASON_LENGTH,
  type Receipt,
  receiptRefundSchema,
  voidRequestSchema,
} from '@homeward/contracts/ledger';
import { amountMinorSchema, formatDecimalAmount, yuanTextSchema } from '@homeward/contracts/money';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { AmountField } from '../../ui/form/amount-field';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { SwitchRow } from '../../ui/form/toggle-fields';
import { useForm } from '../../ui/form/use-form';
import { QueryGate, RefusalScreen } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { BillHero } from '../bills/bill-overview';
import { RefundForm } from '../reconciliation/refund-form';
import { useRecordCounterPayment, useRefundReceipt, useStaffBill, useVoidBill } from './queries';

function BillGate({
  children,
}: {
  children: (bill: StaffBillDetail) => ReactElement;
}): ReactElement {
  const { billId } = useLocalSearchParams<{ billId: string }>();
  return (
    <QueryGate title="" query={useStaffBill(billId)}>
      {children}
    </QueryGate>
  );
}

function CounterPaymentForm({ bill }: { bill: StaffBillDetail }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const recordPayment = useRecordCounterPayment(bill.id);
  const form = useForm({
    schema: z.object({
      method: counterMethodSchema,
      amountMinor: yuanTextSchema.pipe(
        amountMinorSchema.max(bill.dueMinor, reportAs('amountAboveDue')),
      ),
    }),
    initialValues: { method: 'cash', amountMinor: formatDecimalAmount(bill.dueMinor) },
    async onSubmit(payment) {
      await recordPayment.mutateAsync(payment);
      showToast({ title: t('finance.counter.done') });
      navigateBack();
    },
  });

  return (
    <FormScreen
      title={t('finance.counter.action')}
      form={form}
      submitLabel={t('finance.counter.submit')}
    >
      <BillHero bill={bill} />
      {bill.payment && (
        <Banner tone="warning" icon="timer-sand" message={t('finance.counter.processingWarning')} />
      )}
      <AmountField
        field={form.fields.amountMinor}
        label={t('finance.counter.amount')}
        hint={t('finance.counter.hint')}
      />
      <SingleChoiceField
        field={form.fields.method}
        label={t('bills.fields.method')}
        options={counterMethodSchema.options.map((value) => ({
          value,
          label: t(`bills.methods.${value}`),
        }))}
      />
    </FormScreen>
  );
}

function VoidForm({ bill }: { bill: StaffBillDetail }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const voidBill = useVoidBill(bill.id);
  const form = useForm({
    schema: voidRequestSchema.extend({ includesBatch: z.boolean() }),
    initialValues: { reason: '', includesBatch: false },
    async onSubmit(request) {
      await voidBill.mutateAsync(request);
      showToast({ title: t('bills.statuses.void') });
      navigateBack();
    },
  });
  const count = form.values.includesBatch ? bill.voidableSiblingCount + 1 : 1;

  return (
    <FormScreen
      title={t('finance.voiding.title')}
      form={form}
      submitTone="solidError"
      submitLabel={t('finance.voiding.submit', { count })}
    >
      <BillHero bill={bill} />
      <TextField
        field={form.fields.reason}
        label={t('finance.voiding.reason')}
        hint={t('finance.voiding.hint')}
        maxCodePointCount={MAX_REASON_LENGTH}
      />
      {bill.voidableSiblingCount > 0 && (
        <RowGroup>
          <SwitchRow
            field={form.fields.includesBatch}
            title={t('finance.voiding.includesBatch')}
            subtitle={t('finance.voiding.batchHint', { count: bill.voidableSiblingCount })}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}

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

export function CounterPaymentScreen(): ReactElement {
  return <BillGate>{(bill) => <CounterPaymentForm bill={bill} />}</BillGate>;
}

export function VoidBillScreen(): ReactElement {
  return <BillGate>{(bill) => <VoidForm bill={bill} />}</BillGate>;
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
