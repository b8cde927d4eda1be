import { type Bill, formatBillTitle } from '@homeward/contracts/bills';
import { formatReceiptNumber, type Receipt } from '@homeward/contracts/ledger';
import { formatMoney } from '@homeward/contracts/money';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useServices } from '../../services/services';
import { Amount } from '../../ui/amount';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card, RowGroup } from '../../ui/card';
import { DetailRow, ListRow } from '../../ui/list-row';
import { ButtonRow } from '../../ui/screen';
import { useErrorToast } from '../../ui/use-error-toast';
import { useBinding } from '../bindings/binding-selection';

interface ReceiptCardProps {
  bill: Bill;
  receipt: Receipt;
  /** Shown beside Share, until the receipt is refunded. */
  action?: ReactNode;
}

export function ReceiptCard({ bill, receipt, action }: ReceiptCardProps): ReactElement {
  const { t } = useTranslation();
  const { language, formatDateTime } = useFormat();
  const { sharing } = useServices();
  const compoundName = useBinding().compound.name;
  const showErrorToast = useErrorToast();
  const { amountMinor, refundReason, url } = receipt;
  const title = formatBillTitle(bill, language);
  const tone = refundReason === null ? 'primary' : 'neutral';

  function shareReceipt(): void {
    const text = t('bills.receipt.shareText', {
      compoundName,
      title,
      amount: formatMoney(amountMinor),
      url,
    });
    sharing.shareText(text).catch(showErrorToast);
  }

  return (
    <RowGroup>
      <ListRow
        title={t('bills.receipt.title')}
        subtitle={title}
        trailing={
          <Badge
            tone={tone}
            label={t(refundReason === null ? 'bills.receipt.received' : 'bills.receipt.refunded')}
          />
        }
      />
      <DetailRow
        label={t(`bills.methods.${receipt.method}`)}
        value={<Amount amountMinor={amountMinor} />}
      />
      <DetailRow
        label={t('bills.fields.receiptNumber')}
        value={formatReceiptNumber(receipt.receiptNumber)}
      />
      <DetailRow label={t('bills.fields.confirmedAt')} value={formatDateTime(receipt.createdAt)} />
      {refundReason === null ? (
        <Card>
          <ButtonRow>
            {action}
            <Button
              fill
              tone="primary"
              icon="share-variant"
              label={t('bills.receipt.share')}
              onPress={shareReceipt}
            />
          </ButtonRow>
        </Card>
      ) : (
        <DetailRow label={t('bills.receipt.refundReason')} value={refundReason} />
      )}
    </RowGroup>
  );
}
