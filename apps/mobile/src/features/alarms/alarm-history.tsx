import type { AlarmSummary } from '@homeward/contracts/alarms';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../api/query-types';
import { formatClockTime, joinDetails, useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { ALARM_ICONS, AlarmStatusBadge } from './alarm-labels';
import { useOwnAlarms } from './queries';

function AlarmSummaryRow({ alarm }: { alarm: AlarmSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const { id, type, status, address, outcome, createdAt } = alarm;

  return (
    <ListRow
      icon={ALARM_ICONS[type]}
      tone={status === 'closed' ? 'neutral' : 'error'}
      title={t(`alarms.typeTitles.${type}`)}
      subtitle={joinDetails([formatClockTime(createdAt), address && formatAddress(address)])}
      trailing={status !== 'closed' && <AlarmStatusBadge status={status} />}
      onPress={() => router.push(`/alarms/${id}`)}
    >
      {outcome && (
        <Text variant="caption" color="onSurface">
          {t(`alarms.outcomes.${outcome}`)}
        </Text>
      )}
    </ListRow>
  );
}

interface AlarmHistoryListProps {
  query: PagedQuery<AlarmSummary>;
  header?: ReactNode;
  emptyState: ReactElement | null;
}

export function AlarmHistoryList(listProps: AlarmHistoryListProps): ReactElement {
  const { formatDay } = useFormat();
  return (
    <QueryList
      {...listProps}
      getSectionTitle={(alarm) => formatDay(alarm.createdAt)}
      renderItem={(alarm) => <AlarmSummaryRow alarm={alarm} />}
    />
  );
}

export function AlarmHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const emptyState = (
    <StateView
      icon="shield-check-outline"
      title={t('alarms.history.emptyTitle')}
      message={t('alarms.history.emptyMessage')}
    >
      <Button tone="primary" label={t('common.goBack')} onPress={navigateBack} />
    </StateView>
  );
  return (
    <Screen title={t('alarms.history.title')}>
      <AlarmHistoryList query={useOwnAlarms()} emptyState={emptyState} />
    </Screen>
  );
}
