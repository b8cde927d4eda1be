import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureCard } from '../../ui/figure-card';
import { Row } from '../../ui/layout';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { CARD_GAP } from '../../ui/theme';
import { CollectionChart } from './collection-chart';
import { AvailabilityChart, EntryChart } from './door-charts';
import { useOverview } from './queries';
import { AlarmResponseChart, TicketAgeChart } from './response-charts';

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('overview.title')}>
      <QueryContent query={useOverview()}>
        {({ doors, days, outages, alarms, ticketCounts }) => (
          <>
            <FigureCard
              label={t('overview.entriesToday')}
              figure={String(days.at(-1)?.entryCount ?? 0)}
              caption={
                doors.totalCount > 0
                  ? t('overview.doorsOnline', doors)
                  : t('doorSettings.empty.title')
              }
            />
            <Row wrap gap={CARD_GAP} align="stretch">
              <EntryChart days={days} />
              <AvailabilityChart days={days} outages={outages} />
              <AlarmResponseChart alarms={alarms} />
              <TicketAgeChart ticketCounts={ticketCounts} />
              <CollectionChart />
            </Row>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
