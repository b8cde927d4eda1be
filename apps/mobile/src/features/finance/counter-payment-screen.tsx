import type { StaffBillDetail } from '@homeward/contracts/bills';
import { reportAs } from '@homeward/contracts/common';
import { counterMethodSchema } from '@homeward/contracts/ledger';
import { amountMinorSchema, formatDecimalAmount, yuanTextSchema } from '@homeward/contracts/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../ui/banner';
import { AmountField } from '../../ui/form/amount-field';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { BillHero } from '../bills/bill-overview';
import { BillGate } from './bill-gate';
import { useRecordCounterPayment } from './queries';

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

export function CounterPaymentScreen(): ReactElement {
  return <BillGate>{(bill) => <CounterPaymentForm bill={bill} />}</BillGate>;
}
