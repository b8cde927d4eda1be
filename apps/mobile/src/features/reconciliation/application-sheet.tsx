import { type AddressedBill, formatBillTitle } from '@homeward/contracts/bills';
import { formatMoney } from '@homeward/contracts/money';
import type { Credit } from '@homeward/contracts/reconciliation';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Amount } from '../../ui/amount';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useToast } from '../../ui/toast';
import { useApplyCredit } from './queries';

interface ApplicationSheetProps {
  credit: Credit;
  bill: AddressedBill;
  onClose: () => void;
}

function classifySurplus(surplusMinor: number): 'exact' | 'partial' | 'excess' {
  if (surplusMinor === 0) return 'exact';
  return surplusMinor > 0 ? 'excess' : 'partial';
}

/** Says what applying the credit to the bill would leave, and applies it. */
export function ApplicationSheet({ credit, bill, onClose }: ApplicationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { language, formatAddress } = useFormat();
  const showToast = useToast();
  const applyCredit = useApplyCredit(credit.id);
  // The credit is refetched before the sheet closes, and the question must not change meanwhile.
  const [unappliedMinor] = useState(credit.unappliedMinor);
  const surplusMinor = unappliedMinor - bill.dueMinor;

  function handleSuccess(): void {
    onClose();
    showToast({ title: t('reconciliation.application.done') });
    router.dismissTo(surplusMinor > 0 ? `/credits/${credit.id}` : '/credits');
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('reconciliation.application.title', {
        amount: formatMoney(Math.min(unappliedMinor, bill.dueMinor)),
      })}
      message={t(`reconciliation.application.${classifySurplus(surplusMinor)}`, {
        amount: formatMoney(Math.abs(surplusMinor)),
      })}
    >
      <RowGroup>
        <ListRow
          title={bill.address ? formatAddress(bill.address) : t('bills.order')}
          subtitle={formatBillTitle(bill, language)}
          trailing={<Amount amountMinor={bill.dueMinor} />}
        />
      </RowGroup>
      <ErrorBanner error={applyCredit.error} />
      <Button
        label={t('reconciliation.application.confirm')}
        isLoading={applyCredit.isPending}
        onPress={() => applyCredit.mutate({ billId: bill.id }, { onSuccess: handleSuccess })}
      />
      <Button tone="neutral" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
