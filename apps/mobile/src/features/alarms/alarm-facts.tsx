import { formatPhoneNumber } from '@homeward/contracts/accounts';
import type { Alarm } from '@homeward/contracts/alarms';
import type { ReactElement } from 'react';
import { joinDetails } from '../../i18n/use-format';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { AlarmBadges, useAlarmOrigin } from './alarm-labels';

export function AlarmOrigin({ alarm }: { alarm: Alarm }): ReactElement {
  return <Text variant="title">{useAlarmOrigin(alarm)}</Text>;
}

export function SenderDetails({ alarm }: { alarm: Alarm }): ReactElement {
  const { senderName, senderPhoneNumber, careNote } = alarm;
  return (
    <Column gap={4}>
      {senderPhoneNumber !== null && (
        <Text variant="caption" isTabular>
          {joinDetails([senderName, formatPhoneNumber(senderPhoneNumber)])}
        </Text>
      )}
      <AlarmBadges alarm={alarm} />
      {careNote !== null && <Text color="onSurfaceVariant">{careNote}</Text>}
    </Column>
  );
}

/** Who sent the alarm and from where, for the people who respond. */
export function AlarmFacts({ alarm }: { alarm: Alarm }): ReactElement {
  return (
    <Column gap={4}>
      <AlarmOrigin alarm={alarm} />
      <SenderDetails alarm={alarm} />
    </Column>
  );
}
