import type { AddressedBill } from '@homeward/contracts/bills';
import type { CreditDetail } from '@homeward/contracts/reconciliation';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, BadgeRow } from '../../ui/badge';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowGroup, Section } from '../../ui/card';
import { DetailRow, ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { useVisibleData } from '../../ui/query-states';
import { ButtonRow, Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { AddressedBillRow } from '../bills/bill-rows';
import { ApplicationSheet } from './application-sheet';
import { CreditHero } from './credit-hero';
import { useArchiveCredit, useCredit } from './queries';

function CreditActions({ credit: { id, isArchived } }: { credit: CreditDetail }): ReactElement {
  const { t } = useTranslation();
  const archiveCredit = useArchiveCredit(id);
  return (
    <>
      <ErrorBanner error={archiveCredit.error} />
      <ButtonRow>
        <Button
          fill
          tone="error"
          label={t('reconciliation.refund.action')}
          onPress={() => router.push(`/credits/${id}/refund`)}
        />
        <Button
          fill
          tone="neutral"
          label={t(isArchived ? 'reconciliation.restore' : 'reconciliation.archive')}
          isLoading={archiveCredit.isPending}
          onPress={() =>
            archiveCredit.mutate({ isArchived: !isArchived }, { onSuccess: navigateBack })
          }
        />
      </ButtonRow>
    </>
  );
}

function Suggestions({
  credit,
  onSelect,
}: {
  credit: CreditDetail;
  onSelect: (bill: AddressedBill) => void;
}): ReactElement {
  const { t } = useTranslation();
  if (credit.unappliedMinor === 0)
    return (
      <Banner tone="primary" icon="check-circle-outline" message={t('reconciliation.resolved')} />
    );

  return (
    <Section title={t('reconciliation.suggestions')}>
      <RowGroup>
        {credit.suggestions.map((bill) => (
          <AddressedBillRow key={bill.id} bill={bill} onPress={() => onSelect(bill)}>
            <BadgeRow>
              <Badge
                tone={bill.matchKind === 'amount' ? 'neutral' : 'primary'}
                label={t(`reconciliation.matchKinds.${bill.matchKind}`)}
              />
            </BadgeRow>
          </AddressedBillRow>
        ))}
        <ListRow
          icon="magnify"
          tone="neutral"
          title={t('reconciliation.chooseBill')}
          onPress={() => router.push(`/credits/${credit.id}/choose-bill`)}
        />
      </RowGroup>
    </Section>
  );
}

export function CreditScreen(): ReactElement {
  const { t } = useTranslation();
  const creditQuery = useCredit(useLocalSearchParams<{ creditId: string }>().creditId);
  const visibleCredit = useVisibleData(creditQuery);
  const [selectedBill, setSelectedBill] = useState<AddressedBill | null>(null);
  const footer = visibleCredit && visibleCredit.unappliedMinor > 0 && (
    <CreditActions credit={visibleCredit} />
  );

  return (
    <Screen title={t('reconciliation.detailTitle')} footer={footer}>
      <QueryContent query={creditQuery}>
        {(credit) => (
          <>
            <CreditHero credit={credit} />
            {credit.memo !== '' && (
              <RowGroup>
                <DetailRow label={t('reconciliation.memo')} value={credit.memo} />
              </RowGroup>
            )}
            <Suggestions credit={credit} onSelect={setSelectedBill} />
            {selectedBill && (
              <ApplicationSheet
                credit={credit}
                bill={selectedBill}
                onClose={() => setSelectedBill(null)}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
