import type { Alarm, AlarmStatus, AlarmType } from '@homeward/contracts/alarms';
import { formatBuildingName } from '@homeward/contracts/compounds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimer, useFormat } from '../../i18n/use-format';
import { useCurrentTime } from '../../services/use-current-time';
import { Badge, BadgeRow } from '../../ui/badge';
import type { IconName } from '../../ui/icon';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { useBindingsByPreference } from '../bindings/binding-selection';

export const ALARM_ICONS: Record<AlarmType, IconName> = {
  medical: 'medical-bag',
  fire: 'fire',
  intrusion: 'shield-alert-outline',
  other: 'alarm-light-outline',
};

const STATUS_TONES: Record<AlarmStatus, Tone> = {
  raised: 'error',
  accepted: 'info',
  closed: 'neutral',
};

export function AlarmStatusBadge({ status }: { status: AlarmStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`alarms.statuses.${status}`)} />;
}

/** Returns the sender's address or staff name, after the compound if another one is selected. */
export function useAlarmOrigin({ compoundId, address, senderName }: Alarm): string {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const compounds = useBindingsByPreference().map((binding) => binding.compound);
  const compound = compounds.find(({ id }) => id === compoundId);
  const sender = senderName
    ? t('alarms.staffSender', { name: senderName })
    : t('alarms.unknownSender');
  const origin = address ? formatAddress(address) : sender;
  return compound && compound !== compounds[0] ? `${compound.name} · ${origin}` : origin;
}

/** Counts up each second. It belongs on the alarm color. */
export function WaitingTime({ alarm }: { alarm: Alarm }): ReactElement {
  const { t } = useTranslation();
  const duration = formatTimer(useCurrentTime() - Date.parse(alarm.createdAt));
  return (
    <Text variant="label" color="onAlarm" isTabular>
      {t('alarms.waiting', { duration })}
    </Text>
  );
}

function PositionBadges({ alarm }: { alarm: Alarm }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { position, insideFence, address, buildingName, buildingCoordinates } = alarm;
  if (!position) {
    return (
      <Badge
        tone="neutral"
        icon="map-marker-off-outline"
        label={address ? t('alarms.position.addressOnly') : t('alarms.position.none')}
      />
    );
  }
  return (
    <>
      {insideFence === true && <Badge tone="primary" label={t('alarms.position.inside')} />}
      {insideFence === false && (
        <Badge tone="warning" icon="alert-circle" label={t('alarms.position.outside')} />
      )}
      {insideFence && buildingCoordinates && buildingName !== null && (
        <Badge
          tone="neutral"
          label={t('alarms.position.near', {
            building: formatBuildingName(buildingName, language),
          })}
        />
      )}
      {position.accuracyMeters !== null && (
        <Badge
          tone="neutral"
          label={t('alarms.position.accuracy', { meters: Math.ceil(position.accuracyMeters) })}
        />
      )}
    </>
  );
}

export function AlarmBadges({ alarm }: { alarm: Alarm }): ReactElement {
  const { t } = useTranslation();
  return (
    <BadgeRow>
      {alarm.careNote !== null && (
        <Badge tone="warning" icon="heart" label={t('specialCare.title')} />
      )}
      {alarm.mistakeReportedAt !== null && (
        <Badge tone="info" label={t('alarms.mistake.reported')} />
      )}
      <PositionBadges alarm={alarm} />
    </BadgeRow>
  );
}
