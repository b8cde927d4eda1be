import type { HealthCode, HealthCodeStatus } from '@homeward/contracts/health-codes';
import { TOKEN_KINDS } from '@homeward/contracts/qr-codes';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Card, RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { type Tone, TONES } from '../../ui/theme';
import { RotatingQrCode } from '../qr-codes/rotating-qr-code';
import { useOwnHealthCode, useResidentHealthCode } from './queries';

const STATUS_TONES: Record<HealthCodeStatus, Tone> = {
  green: 'primary',
  yellow: 'warning',
  red: 'error',
  unknown: 'neutral',
};

function HealthCodeRow({
  healthCode: { status, endDate },
  onPress,
}: {
  healthCode: HealthCode;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDayInSentence } = useFormat();
  return (
    <ListRow
      icon="heart-pulse"
      tone={STATUS_TONES[status]}
      title={t('healthCodes.title')}
      subtitle={
        endDate
          ? t('healthCodes.validUntil', { date: formatDayInSentence(parseISO(endDate)) })
          : undefined
      }
      trailing={<Badge tone={STATUS_TONES[status]} label={t(`healthCodes.statuses.${status}`)} />}
      onPress={onPress}
    />
  );
}

/** Renders nothing where the compound does not use health codes. */
export function OwnHealthCodeCard(): ReactElement | null {
  const { t } = useTranslation();
  const healthCode = useOwnHealthCode().data;
  if (!healthCode?.isEnabled) return null;

  const color = TONES[STATUS_TONES[healthCode.status]].foreground;
  return (
    <RowGroup>
      <HealthCodeRow healthCode={healthCode} />
      <Card>
        <RotatingQrCode
          kind={TOKEN_KINDS.healthCode}
          label={t('healthCodes.title')}
          color={color}
        />
        <Text variant="label" color={color} align="center">
          {t(`healthCodes.hints.${healthCode.status}`)}
        </Text>
      </Card>
    </RowGroup>
  );
}

export function ResidentHealthCodeCard({ bindingId }: { bindingId: string }): ReactElement | null {
  const healthCode = useResidentHealthCode(bindingId).data;
  if (!healthCode?.isEnabled) return null;
  return (
    <RowGroup>
      <HealthCodeRow
        healthCode={healthCode}
        onPress={() => router.push(`/residents/${bindingId}/health-code`)}
      />
    </RowGroup>
  );
}
