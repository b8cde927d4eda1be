import type { BillBatchPreview } from '@homeward/contracts/bills';
import type { Building } from '@homeward/contracts/compounds';
import { formatMoney } from '@homeward/contracts/money';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, BadgeRow } from '../../ui/badge';
import { ErrorBanner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { FigureCard } from '../../ui/figure-card';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { ListRow } from '../../ui/list-row';
import { QueryGate } from '../../ui/query-content';
import { useToast } from '../../ui/toast';
import { useCompoundPath } from '../bindings/binding-selection';
import { useCompound } from '../compounds/queries';
import { ChargeFields, PricingFields, TargetFields } from './issue-fields';
import { INITIAL_VALUES, issueFormSchema, type IssueFormValues } from './issue-form-values';
import { useBatchPreview, useIssueBatch } from './queries';

function BatchPreview({ preview }: { preview: BillBatchPreview }): ReactElement {
  const { t } = useTranslation();
  const { totalMinor, billCount, alreadyBilledCount, missingAreaCount } = preview;
  return (
    <FigureCard
      label={t('finance.issue.total')}
      figure={formatMoney(totalMinor)}
      caption={t('bills.billCount', { count: billCount })}
    >
      {alreadyBilledCount + missingAreaCount > 0 && (
        <BadgeRow>
          {alreadyBilledCount > 0 && (
            <Badge
              tone="hero"
              label={t('finance.issue.alreadyBilled', { count: alreadyBilledCount })}
            />
          )}
          {missingAreaCount > 0 && (
            <Badge
              tone="warning"
              label={t('finance.issue.missingArea', { count: missingAreaCount })}
            />
          )}
        </BadgeRow>
      )}
    </FigureCard>
  );
}

function IssueForm({ buildings }: { buildings: Building[] }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const issueBatch = useIssueBatch();
  const {
    buildingId = '',
    unitId = '',
    roomNumber = '',
  } = useLocalSearchParams<
    Partial<Pick<IssueFormValues, 'buildingId' | 'unitId' | 'roomNumber'>>
  >();
  const form = useForm({
    schema: issueFormSchema,
    initialValues: { ...INITIAL_VALUES, buildingId, unitId, roomNumber },
    async onSubmit(batch) {
      await issueBatch.mutateAsync(batch);
      showToast({ title: t('finance.issue.done') });
      router.dismissTo('/staff-bills');
    },
  });
  const { data: preview, error } = useBatchPreview(issueFormSchema.safeParse(form.values).data);

  return (
    <FormScreen
      title={t('finance.issue.title')}
      form={form}
      submitLabel={
        preview
          ? `${t('finance.issue.submit', { count: preview.billCount })} · ${formatMoney(preview.totalMinor)}`
          : t('finance.issue.title')
      }
    >
      <RowGroup>
        <ListRow
          icon="file-table-outline"
          title={t('finance.import.introTitle')}
          onPress={() => router.push('/staff-bills/import')}
        />
      </RowGroup>
      <ChargeFields form={form} />
      <TargetFields form={form} buildings={buildings} />
      <PricingFields form={form} />
      {preview ? <BatchPreview preview={preview} /> : <ErrorBanner error={error} />}
    </FormScreen>
  );
}

export function IssueBillsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryGate title={t('finance.issue.title')} query={useCompound(useCompoundPath().compoundId)}>
      {({ buildings }) => <IssueForm buildings={buildings} />}
    </QueryGate>
  );
}
