import type { TicketGroup, TicketQueueQuery } from '@homeward/contracts/tickets';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../ui/button';
import { SectionTitle } from '../../ui/card';
import type { Field } from '../../ui/form/use-form';
import { Column, Row } from '../../ui/layout';
import { OptionSheet } from '../../ui/option-sheet';
import { QueryList } from '../../ui/query-list';
import { FixedContent } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { StateView } from '../../ui/state-view';
import { QueueRow } from './queue-row';
import { useTicketQueue } from './staff-queries';

const FILTERS = ['unfinished', 'unassigned', 'assignedToMe', 'finished'] as const;
const GROUPS = [undefined, 'repairs', 'complaints'] as const;

function GroupFilter({ value, onChange }: Field<TicketGroup | undefined>): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconButton
        icon="filter-variant"
        color={value ? 'onPrimary' : 'onSurface'}
        background={value ? 'primary' : 'surface'}
        label={t('tickets.staff.groupFilter')}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('tickets.staff.groupFilter')}
        options={GROUPS.map((group) => ({
          value: group,
          label: group ? t(`tickets.${group}.title`) : t('common.all'),
        }))}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function TicketQueue(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<TicketQueueQuery['filter']>('unfinished');
  const [group, setGroup] = useState<TicketGroup>();

  function clearFilters(): void {
    setFilter('unfinished');
    setGroup(undefined);
  }

  const emptyState = (
    <StateView
      icon="clipboard-check-outline"
      title={t('tickets.staff.emptyTitle')}
      message={t('tickets.staff.emptyMessage')}
    >
      {filter === 'unfinished' && !group ? (
        <Button
          tone="primary"
          label={t('tickets.staff.showFinished')}
          onPress={() => setFilter('finished')}
        />
      ) : (
        <Button tone="primary" label={t('tickets.staff.showAll')} onPress={clearFilters} />
      )}
    </StateView>
  );

  return (
    <>
      <FixedContent>
        <Row gap={8}>
          <Column fill>
            <SegmentedControl
              options={FILTERS.map((value) => ({
                value,
                label: t(`tickets.staff.filters.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
          </Column>
          <GroupFilter value={group} onChange={setGroup} />
        </Row>
      </FixedContent>
      <QueryList
        key={filter}
        query={useTicketQueue({ filter, group })}
        header={group && <SectionTitle title={t(`tickets.${group}.title`)} />}
        renderItem={(ticket) => <QueueRow ticket={ticket} />}
        emptyState={emptyState}
      />
    </>
  );
}
