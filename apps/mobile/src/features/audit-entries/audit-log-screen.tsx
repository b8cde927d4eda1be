import type { AuditFilter } from '@homeward/contracts/audit-entries';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { QueryList } from '../../ui/query-list';
import { FixedContent, Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { AuditEntryRow } from './audit-entry-row';
import { AuditFilters } from './audit-filters';
import { useAuditEntries } from './queries';

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const [filter, setFilter] = useState<AuditFilter>({});
  const isFiltered = Object.values(filter).some(Boolean);
  const emptyStateKey = isFiltered ? 'noMatch' : 'empty';
  const clearButton = (
    <Button
      isCompact
      tone="plain"
      label={t('auditLog.clearFilters')}
      onPress={() => setFilter({})}
    />
  );

  return (
    <Screen title={t('auditLog.title')} actions={isFiltered && clearButton}>
      <FixedContent>
        <AuditFilters filter={filter} onChange={setFilter} />
      </FixedContent>
      <QueryList
        query={useAuditEntries(filter)}
        getSectionTitle={(entry) => formatDay(entry.occurredAt)}
        renderItem={(entry) => <AuditEntryRow entry={entry} />}
        emptyState={
          <StateView
            icon="clipboard-text-clock-outline"
            title={t(`auditLog.${emptyStateKey}.title`)}
            message={t(`auditLog.${emptyStateKey}.message`)}
          />
        }
      />
    </Screen>
  );
}
