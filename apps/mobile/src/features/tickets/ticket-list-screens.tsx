import type { TicketGroup } from '@homeward/contracts/tickets';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import type { IconName } from '../../ui/icon';
import { QueryList } from '../../ui/query-list';
import { FixedContent, Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { StateView } from '../../ui/state-view';
import { useTabParameter } from '../../ui/use-tab-parameter';
import { useOwnTickets } from './queries';
import { OwnTicketRow } from './ticket-row';

const FILTERS = ['unfinished', 'finished'] as const;

function TicketListScreen({ group, icon }: { group: TicketGroup; icon: IconName }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useTabParameter(FILTERS);
  const emptyTexts = {
    unfinished: {
      title: t(`tickets.${group}.emptyTitle`),
      message: t(`tickets.${group}.emptyMessage`),
    },
    finished: { title: t('tickets.noFinished.title'), message: t('tickets.noFinished.message') },
  };

  return (
    <Screen
      title={t(`tickets.${group}.title`)}
      footer={
        <Button
          icon="plus"
          label={t(`tickets.${group}.create`)}
          onPress={() => router.push(`/${group}/new`)}
        />
      }
    >
      <FixedContent>
        <SegmentedControl
          options={FILTERS.map((value) => ({ value, label: t(`tickets.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </FixedContent>
      <QueryList
        key={filter}
        query={useOwnTickets({ group, filter })}
        renderItem={(ticket) => <OwnTicketRow ticket={ticket} />}
        emptyState={<StateView icon={icon} {...emptyTexts[filter]} />}
      />
    </Screen>
  );
}

export function RepairListScreen(): ReactElement {
  return <TicketListScreen group="repairs" icon="wrench-outline" />;
}

export function ComplaintListScreen(): ReactElement {
  return <TicketListScreen group="complaints" icon="message-text-outline" />;
}
