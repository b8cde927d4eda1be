import type { TerminalSummary } from '@homeward/contracts/face-terminals';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, RowGroup } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { SkeletonRows } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { useHasStaffRole } from '../bindings/binding-selection';
import { isFailure, useFaceTerminals } from './queries';

type DisplayStatus = TerminalSummary['status'] | 'syncing';

const COUNT_NAMES = [
  'enrolledCount',
  'pendingAdditionCount',
  'pendingRemovalCount',
  'refusedCount',
] as const;

const STATUS_TONES: Record<DisplayStatus, Tone> = {
  ready: 'primary',
  syncing: 'info',
  connecting: 'info',
  unreachable: 'warning',
  syncFailed: 'warning',
  receiverInUse: 'warning',
  authenticationFailed: 'error',
  remoteCheckIgnored: 'error',
};

function getDisplayStatus(terminal: TerminalSummary): DisplayStatus {
  const hasBacklog = terminal.pendingAdditionCount + terminal.pendingRemovalCount > 0;
  return terminal.status === 'ready' && hasBacklog ? 'syncing' : terminal.status;
}

function TerminalCard({ terminal }: { terminal: TerminalSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatShortTime } = useFormat();
  const isAdmin = useHasStaffRole('admin');
  const { status, syncedAt } = terminal;
  const displayStatus = getDisplayStatus(terminal);
  const tone = STATUS_TONES[displayStatus];

  return (
    <RowGroup>
      <ListRow
        icon="face-recognition"
        tone={tone}
        title={terminal.doorName}
        subtitle={
          syncedAt
            ? t('faceTerminals.syncedAt', { time: formatShortTime(syncedAt) })
            : t('faceTerminals.neverSynced')
        }
        trailing={<Badge tone={tone} label={t(`faceTerminals.statuses.${displayStatus}`)} />}
        onPress={isAdmin ? () => router.push(`/door-settings/${terminal.id}`) : undefined}
      />
      <Card>
        <Row wrap gap={12} justify="space-around">
          {COUNT_NAMES.map((countName) => (
            <Column key={countName} accessible align="center">
              <Text
                variant="headline"
                color={terminal[countName] > 0 ? 'onSurface' : 'onSurfaceVariant'}
                isTabular
              >
                {terminal[countName]}
              </Text>
              <Text variant="caption">{t(`faceTerminals.counts.${countName}`)}</Text>
            </Column>
          ))}
        </Row>
        {isFailure(status) && (
          <Banner
            tone={tone}
            icon="alert-circle-outline"
            message={t(`faceTerminals.advice.${status}`)}
          />
        )}
      </Card>
    </RowGroup>
  );
}

export function TerminalListScreen(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasStaffRole('admin');
  const emptyState = (
    <StateView
      icon="face-recognition"
      title={t('faceTerminals.empty.title')}
      message={t('faceTerminals.empty.message')}
    >
      {isAdmin ? (
        <Button
          icon="cog-outline"
          label={t('doorSettings.title')}
          onPress={() => router.push('/door-settings')}
        />
      ) : (
        <Button tone="primary" label={t('common.goBack')} onPress={navigateBack} />
      )}
    </StateView>
  );

  return (
    <Screen title={t('faceTerminals.title')}>
      <QueryContent query={useFaceTerminals()} skeleton={<SkeletonRows />}>
        {(terminals) =>
          terminals.length === 0
            ? emptyState
            : terminals.map((terminal) => <TerminalCard key={terminal.id} terminal={terminal} />)
        }
      </QueryContent>
    </Screen>
  );
}
