import { type Credit, creditRefundSchema } from '@homeward/contracts/reconciliation';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../ui/form/use-form';
import { QueryGate } from '../../ui/query-content';
import { useToast } from '../../ui/toast';
import { CreditHero } from './credit-hero';
import { useCredit, useRefundCredit } from './queries';
import { RefundForm } from './refund-form';

function CreditRefundForm({ credit }: { credit: Credit }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const refundCredit = useRefundCredit(credit.id);
  const form = useForm({
    schema: creditRefundSchema,
    initialValues: { reason: '', amountMinor: credit.unappliedMinor },
    async onSubmit(refund) {
      await refundCredit.mutateAsync(refund);
      showToast({ title: t('reconciliation.refund.done') });
      router.dismissTo('/credits');
    },
  });
  return (
    <RefundForm
      form={form}
      amountMinor={form.values.amountMinor}
      subject={<CreditHero credit={credit} />}
    />
  );
}

export function CreditRefundScreen(): ReactElement {
  const { t } = useTranslation();
  const { creditId } = useLocalSearchParams<{ creditId: string }>();
  return (
    <QueryGate title={t('reconciliation.refund.action')} query={useCredit(creditId)}>
      {(credit) => <CreditRefundForm credit={credit} />}
    </QueryGate>
  );
}
