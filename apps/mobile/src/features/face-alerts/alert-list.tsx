import { FACE_ALERT_RETENTION_DAYS, type FaceAlert } from '@homeward/contracts/face-alerts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClockTime, useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { SwitchRow } from '../../ui/form/toggle-fields';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { useErrorToast } from '../../ui/use-error-toast';
import { useHasStaffRole } from '../bindings/binding-selection';
import { useFaceAlerts, useSetSnapshotMatching, useSnapshotMatching } from './queries';

const STATUS_TONES = { unreviewed: 'warning', confirmed: 'error', dismissed: 'neutral' } as const;

export function AlertStatusBadge({ alert }: { alert: FaceAlert }): ReactElement {
  const { t } = useTranslation();
  const status = alert.verdict ?? 'unreviewed';
  return <Badge tone={STATUS_TONES[status]} label={t(`faceAlerts.statuses.${status}`)} />;
}

function AlertRow({ alert }: { alert: FaceAlert }): ReactElement {
  return (
    <ListRow
      icon="account-alert-outline"
      tone={STATUS_TONES[alert.verdict ?? 'unreviewed']}
      title={alert.match.name}
      subtitle={`${formatClockTime(alert.createdAt)} · ${alert.doorName}`}
      trailing={<AlertStatusBadge alert={alert} />}
      onPress={() => router.push(`/face-alerts/${alert.id}`)}
    />
  );
}

function MatchingSwitch(): ReactElement | null {
  const { t } = useTranslation();
  const isAdmin = useHasStaffRole('admin');
  const setting = useSnapshotMatching().data;
  const update = useSetSnapshotMatching();
  const onError = useErrorToast();
  if (!setting) return null;

  return (
    <RowGroup>
      <SwitchRow
        title={t('faceAlerts.setting.title')}
        subtitle={isAdmin ? t('faceAlerts.setting.hint') : t('faceAlerts.setting.adminOnly')}
        isDisabled={!isAdmin || update.isPending}
        field={{
          value: update.isPending ? update.variables : setting.matchesSnapshots,
          onChange: (matchesSnapshots) => update.mutate(matchesSnapshots, { onError }),
        }}
      />
    </RowGroup>
  );
}

export function FaceAlertListScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  return (
    <Screen title={t('faceAlerts.title')}>
      <QueryList
        query={useFaceAlerts()}
        header={<MatchingSwitch />}
        getSectionTitle={(alert) => formatDay(alert.createdAt)}
        renderItem={(alert) => <AlertRow alert={alert} />}
        emptyState={
          <StateView
            icon="shield-check-outline"
            title={t('faceAlerts.empty.title')}
            message={t('faceAlerts.empty.message', { dayCount: FACE_ALERT_RETENTION_DAYS })}
          >
            <Button
              tone="primary"
              label={t('faceAlerts.empty.action')}
              onPress={() => router.dismissTo('/console?section=people')}
            />
          </StateView>
        }
      />
    </Screen>
  );
}
