import type { OpenEvent, OpenResult } from '@homeward/contracts/access';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { DOOR_ICONS } from '../doors/door-labels';

const RESULT_TONES: Record<OpenResult, Tone> = {
  pending: 'info',
  ok: 'primary',
  denied: 'error',
  failed: 'error',
  timeout: 'warning',
};

interface OpenEventRowProps {
  event: OpenEvent;
  time: string;
  /** Whose credential it was, for staff. */
  holder?: string;
}

export function OpenEventRow({ event, time, holder }: OpenEventRowProps): ReactElement {
  const { t } = useTranslation();
  const { result, denialReason } = event;
  const details = [
    time,
    t(`access.methods.${event.method}`),
    denialReason && t(`access.denialReasons.${denialReason}`),
  ];

  return (
    <ListRow
      icon={DOOR_ICONS[event.doorKind]}
      tone={result === 'ok' ? 'primary' : 'neutral'}
      title={event.doorName}
      subtitle={joinDetails(details)}
      trailing={<Badge tone={RESULT_TONES[result]} label={t(`access.results.${result}`)} />}
    >
      {event.visitorName !== null && (
        <Text variant="caption" color="info">
          {t('access.history.visitor', { name: event.visitorName })}
        </Text>
      )}
      {Boolean(holder) && (
        <Text variant="caption" color="onSurface">
          {holder}
        </Text>
      )}
    </ListRow>
  );
}
