import type { CallRecord } from '@homeward/contracts/calls';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatClockTime, joinDetails, useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { StateView } from '../../ui/state-view';
import { ServerPhoto } from '../photos/server-photo';
import { useCallRecords } from './queries';

const OUTCOME_APPEARANCES = {
  opened: { icon: 'door-open', tone: 'primary' },
  answered: { icon: 'phone-in-talk', tone: 'info' },
  answeredElsewhere: { icon: 'phone-in-talk', tone: 'neutral' },
  declined: { icon: 'phone-hangup', tone: 'neutral' },
  missed: { icon: 'phone-missed', tone: 'warning' },
} as const;

function CallCard({ call }: { call: CallRecord }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const appearance = OUTCOME_APPEARANCES[call.outcome];

  return (
    <RowGroup>
      {call.hasSnapshot && (
        <ServerPhoto
          isCached
          path={`/calls/${call.id}/snapshot`}
          label={t('calls.history.snapshot')}
          style={styles.snapshot}
        />
      )}
      <ListRow
        {...appearance}
        title={call.doorName}
        subtitle={joinDetails([
          formatClockTime(call.startedAt),
          call.address && formatAddress(call.address),
        ])}
        trailing={<Badge tone={appearance.tone} label={t(`calls.outcomes.${call.outcome}`)} />}
      />
    </RowGroup>
  );
}

export function CallHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  return (
    <Screen title={t('calls.history.title')}>
      <QueryList
        query={useCallRecords()}
        layout="cards"
        getSectionTitle={(call) => formatDay(call.startedAt)}
        renderItem={(call) => <CallCard call={call} />}
        emptyState={
          <StateView
            icon="doorbell-video"
            title={t('calls.history.emptyTitle')}
            message={t('calls.history.emptyMessage')}
          >
            <Button tone="primary" label={t('common.goBack')} onPress={navigateBack} />
          </StateView>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ snapshot: { aspectRatio: 16 / 10, borderRadius: 0 } });
