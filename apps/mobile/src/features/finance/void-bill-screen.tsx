import type { StaffBillDetail } from '@homeward/contracts/bills';
import { MAX_REASON_LENGTH, voidRequestSchema } from '@homeward/contracts/ledger';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { RowGroup } from '../../ui/card';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { SwitchRow } from '../../ui/form/toggle-fields';
import { useForm } from '../../ui/form/use-form';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { BillHero } from '../bills/bill-overview';
import { BillGate } from './bill-gate';
import { useVoidBill } from './queries';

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

export function VoidBillScreen(): ReactElement {
  return <BillGate>{(bill) => <VoidForm bill={bill} />}</BillGate>;
}
