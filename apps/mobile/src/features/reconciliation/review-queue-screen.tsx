import type { Credit } from '@homeward/contracts/reconciliation';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Amount } from '../../ui/amount';
import { Badge, BadgeRow } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { FixedContent, Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { StateView } from '../../ui/state-view';
import { useTabParameter } from '../../ui/use-tab-parameter';
import { useReviewQueue } from './queries';

const FILTERS = ['waiting', 'archived'] as const;

function CreditRow({ credit }: { credit: Credit }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  return (
    <ListRow
      title={credit.payerName || t('reconciliation.unknownPayer')}
      subtitle={credit.memo || undefined}
      trailing={<Amount amountMinor={credit.unappliedMinor} />}
      onPress={() => router.push(`/credits/${credit.id}`)}
    >
      <BadgeRow>
        <Badge tone="warning" label={t(`reconciliation.reasons.${credit.reviewReason}`)} />
        <Badge tone="neutral" label={formatDay(parseISO(credit.receivedDate))} />
      </BadgeRow>
    </ListRow>
  );
}

export function ReviewQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useTabParameter(FILTERS);
  const footer = (
    <Button
      icon="bank-outline"
      label={t('reconciliation.import.title')}
      onPress={() => router.push('/credits/import')}
    />
  );

  return (
    <Screen title={t('reconciliation.title')} footer={footer}>
      <FixedContent>
        <SegmentedControl
          options={FILTERS.map((value) => ({ value, label: t(`reconciliation.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </FixedContent>
      <QueryList
        key={filter}
        query={useReviewQueue(filter)}
        renderItem={(credit) => <CreditRow credit={credit} />}
        emptyState={
          <StateView
            icon="scale-balance"
            title={t(`reconciliation.empty.${filter}.title`)}
            message={t(`reconciliation.empty.${filter}.message`)}
          />
        }
      />
    </Screen>
  );
}
