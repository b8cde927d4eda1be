import { formatMoney } from '@homeward/contracts/money';
import type { Credit } from '@homeward/contracts/reconciliation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Badge, BadgeRow } from '../../ui/badge';
import { FigureCard } from '../../ui/figure-card';

export function CreditHero({ credit }: { credit: Credit }): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();
  return (
    <FigureCard
      label={credit.payerName || t('reconciliation.unknownPayer')}
      figure={formatMoney(credit.unappliedMinor)}
      caption={t('reconciliation.receivedOn', {
        amount: formatMoney(credit.amountMinor),
        date: formatCalendarDate(credit.receivedDate),
      })}
    >
      <BadgeRow>
        <Badge tone="hero" label={t(`bills.methods.${credit.method}`)} />
        {credit.unappliedMinor > 0 && (
          <Badge tone="warning" label={t(`reconciliation.reasons.${credit.reviewReason}`)} />
        )}
      </BadgeRow>
    </FigureCard>
  );
}
