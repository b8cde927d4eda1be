import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClockTime, useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { OpenEventRow } from './open-event-row';
import { useOpenEvents } from './queries';

export function OpenHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();

  return (
    <Screen title={t('access.history.title')}>
      <QueryList
        query={useOpenEvents()}
        getSectionTitle={(event) => formatDay(event.occurredAt)}
        renderItem={(event) => (
          <OpenEventRow event={event} time={formatClockTime(event.occurredAt)} />
        )}
        emptyState={
          <StateView
            icon="history"
            title={t('access.history.emptyTitle')}
            message={t('access.history.emptyMessage')}
          >
            <Button
              icon="key-variant"
              label={t('access.title')}
              onPress={() => router.dismissTo('/doors')}
            />
          </StateView>
        }
      />
    </Screen>
  );
}
