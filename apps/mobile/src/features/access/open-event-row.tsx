import type { OpenEvent, OpenResult } from '@homeward/contracts/access';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';
import type { Tone } from '../../ui/theme';
import { DOOR_ICONS } from '../doors/door-labels';

const RESULT_TONES: Record<OpenResult, Tone> = {
  pending: 'info',
  ok: 'primary',
  denied: 'error',
  failed: 'error',
  timeout: 'warning',
};

export function OpenEventRow({ event, time }: { event: OpenEvent; time: string }): ReactElement {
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
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<Badge tone={RESULT_TONES[result]} label={t(`access.results.${result}`)} />}
    />
  );
}
