import {
  type OpenEventFilter,
  openMethodSchema,
  openResultSchema,
  type StaffOpenEvent,
} from '@homeward/contracts/access';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClockTime, joinDetails, toCalendarDate, useFormat } from '../../i18n/use-format';
import { Button, IconButton } from '../../ui/button';
import { DayPicker } from '../../ui/form/day-picker';
import { Row } from '../../ui/layout';
import { OptionPicker } from '../../ui/option-picker';
import { QueryList } from '../../ui/query-list';
import { FixedContent, Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { StateView } from '../../ui/state-view';
import { toDoorOptions } from '../doors/door-labels';
import { useCompoundDoors } from '../doors/queries';
import { OpenEventRow } from './open-event-row';
import { useCompoundOpenEvents } from './queries';

const FINAL_RESULTS = openResultSchema.exclude(['pending']).options;

function StaffEventRow({ event }: { event: StaffOpenEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const details = [
    event.personName,
    event.isAllowListed && t('personLists.lists.allow'),
    event.address && formatAddress(event.address),
  ];
  return (
    <OpenEventRow
      event={event}
      time={formatClockTime(event.occurredAt)}
      holder={joinDetails(details)}
    />
  );
}

function Filters({
  filter,
  onChange,
}: {
  filter: OpenEventFilter;
  onChange: (changes: OpenEventFilter) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();
  const allOption = { value: undefined, label: t('common.all') };

  return (
    <Row wrap gap={8}>
      <OptionPicker
        title={t('access.log.door')}
        options={[allOption, ...toDoorOptions(useCompoundDoors().data ?? [])]}
        value={filter.doorId}
        onChange={(doorId) => onChange({ doorId })}
      />
      <OptionPicker
        title={t('access.log.method')}
        options={[
          allOption,
          ...openMethodSchema.options.map((value) => ({
            value,
            label: t(`access.methods.${value}`),
          })),
        ]}
        value={filter.method}
        onChange={(method) => onChange({ method })}
      />
      <OptionPicker
        title={t('access.log.result')}
        options={[
          allOption,
          ...FINAL_RESULTS.map((value) => ({ value, label: t(`access.results.${value}`) })),
        ]}
        value={filter.result}
        onChange={(result) => onChange({ result })}
      />
      {filter.untilDate !== undefined && (
        <Button
          isCompact
          tone="primary"
          icon="close"
          label={t('access.log.until', { date: formatCalendarDate(filter.untilDate) })}
          onPress={() => onChange({ untilDate: undefined })}
        />
      )}
    </Row>
  );
}

export function CompoundEventsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const [filter, setFilter] = useState<OpenEventFilter>({});
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const dateButton = (
    <IconButton
      icon="calendar-search"
      label={t('access.log.date')}
      onPress={() => setIsPickerVisible(true)}
    />
  );

  function updateFilter(changes: OpenEventFilter): void {
    setFilter({ ...filter, ...changes });
  }

  return (
    <Screen title={t('access.log.title')} actions={dateButton}>
      <FixedContent>
        <Filters filter={filter} onChange={updateFilter} />
      </FixedContent>
      <QueryList
        query={useCompoundOpenEvents(filter)}
        getSectionTitle={(event) => formatDay(event.occurredAt)}
        renderItem={(event) => <StaffEventRow event={event} />}
        emptyState={
          <StateView
            icon="history"
            title={t('access.log.emptyTitle')}
            message={t('access.log.emptyMessage')}
          >
            {Object.values(filter).some(Boolean) ? (
              <Button
                tone="primary"
                label={t('access.log.clearFilters')}
                onPress={() => setFilter({})}
              />
            ) : (
              <Button tone="primary" label={t('common.goBack')} onPress={navigateBack} />
            )}
          </StateView>
        }
      />
      <DayPicker
        isVisible={isPickerVisible}
        title={t('access.log.date')}
        day={filter.untilDate ? parseISO(filter.untilDate) : undefined}
        onSelect={(day) => updateFilter({ untilDate: toCalendarDate(day) })}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}
