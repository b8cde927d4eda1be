import { type AddressedBill, type BillDetail, formatBillTitle } from '@homeward/contracts/bills';
import { formatMoney } from '@homeward/contracts/money';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Badge, BadgeRow } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { FigureCard } from '../../ui/figure-card';
import { DetailRow } from '../../ui/list-row';
import { getDisplayedAmount } from './bill-rows';

export function BillHero({ bill }: { bill: AddressedBill }): ReactElement {
  const { t } = useTranslation();
  const { language, formatAddress } = useFormat();
  const { status, address, overdueDayCount } = bill;

  return (
    <FigureCard
      label={formatBillTitle(bill, language)}
      figure={formatMoney(getDisplayedAmount(bill))}
      caption={address ? formatAddress(address) : undefined}
    >
      <BadgeRow>
        <Badge tone={status === 'paid' ? 'accent' : 'hero'} label={t(`bills.statuses.${status}`)} />
        {overdueDayCount > 0 && (
          <Badge tone="warning" label={t('bills.overdueDays', { count: overdueDayCount })} />
        )}
      </BadgeRow>
    </FigureCard>
  );
}

/** `children` appear between the hero card and the facts. */
export function BillOverview({
  bill,
  children,
}: PropsWithChildren<{ bill: BillDetail }>): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate, formatDateTime } = useFormat();
  const { amountMinor, dueMinor, voidRecord, payment } = bill;

  return (
    <>
      <BillHero bill={bill} />
      {voidRecord && (
        <Banner
          tone="neutral"
          icon="cancel"
          message={t(`bills.voidCauses.${voidRecord.cause}`, { reason: voidRecord.reason })}
        />
      )}
      {children}
      <RowGroup>
        <DetailRow label={t('bills.fields.amount')} value={formatMoney(amountMinor)} />
        {dueMinor > 0 && dueMinor < amountMinor && (
          <DetailRow label={t('bills.paidSoFar')} value={formatMoney(amountMinor - dueMinor)} />
        )}
        <DetailRow label={t('bills.fields.dueDate')} value={formatCalendarDate(bill.dueDate)} />
        <DetailRow label={t('bills.issuedAt')} value={formatDateTime(bill.issuedAt)} />
        {payment && (
          <DetailRow label={t('bills.transferFields.paymentRef')} value={payment.paymentRef} />
        )}
      </RowGroup>
    </>
  );
}
