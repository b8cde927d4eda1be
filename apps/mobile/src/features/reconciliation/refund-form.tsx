import { MAX_REASON_LENGTH } from '@homeward/contracts/ledger';
import { formatMoney } from '@homeward/contracts/money';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import type { FormFields, FormStatus } from '../../ui/form/use-form';

interface RefundFormProps {
  form: FormStatus & FormFields<{ reason: string }>;
  amountMinor: number;
  /** Shows what is refunded. */
  subject: ReactNode;
}

/** For a receipt and for money in the review queue alike. */
export function RefundForm({
  form,
  amountMinor,
  subject,
  children,
}: PropsWithChildren<RefundFormProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormScreen
      title={t('reconciliation.refund.action')}
      form={form}
      submitTone="solidError"
      submitLabel={t('reconciliation.refund.submit', { amount: formatMoney(amountMinor) })}
    >
      {subject}
      <TextField
        field={form.fields.reason}
        label={t('reconciliation.refund.reason')}
        maxCodePointCount={MAX_REASON_LENGTH}
      />
      {children}
      <Banner tone="warning" icon="information-outline" message={t('reconciliation.refund.hint')} />
    </FormScreen>
  );
}
