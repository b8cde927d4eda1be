import type { Alarm } from '@homeward/contracts/alarms';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles, RADII, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsTallWindow } from '../../ui/use-is-tall-window';
import { AlarmFacts, AlarmOrigin, SenderDetails } from './alarm-facts';
import { ALARM_ICONS, WaitingTime } from './alarm-labels';
import { HandlingActions } from './handling-actions';
import { SingleAlarmMap } from './single-alarm-map';

export function OpenAlarmCard({ alarm, hasMap }: { alarm: Alarm; hasMap: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors, isLargeText } = useAppTheme();
  const styles = useStyles();
  // With little room, the buttons follow the address directly, so that Accept needs no scroll.
  const isCompact = !useIsTallWindow() || isLargeText;
  const isWaiting = alarm.status === 'raised';
  const statusColor = isWaiting ? colors.alarm : colors.heroStart;

  return (
    <View style={[styles.card, { borderColor: statusColor }]}>
      <Touchable onPress={() => router.push(`/alarms/${alarm.id}`)}>
        <Row wrap gap={8} style={[styles.header, { backgroundColor: statusColor }]}>
          <Icon name={ALARM_ICONS[alarm.type]} color="onAlarm" />
          <Text variant="bodyStrong" color="onAlarm" style={styles.title}>
            {t(`alarms.typeTitles.${alarm.type}`)}
          </Text>
          {isWaiting ? (
            <WaitingTime alarm={alarm} />
          ) : (
            <Text variant="label" color="onAlarm">
              {t('alarms.acceptedBy', { name: alarm.acceptedByName ?? t('bindings.roles.staff') })}
            </Text>
          )}
        </Row>
        {hasMap && !isCompact && (
          <View aria-hidden style={styles.mapFrame}>
            <SingleAlarmMap alarm={alarm} style={styles.map} />
          </View>
        )}
        <View style={styles.facts}>
          {isCompact ? <AlarmOrigin alarm={alarm} /> : <AlarmFacts alarm={alarm} />}
        </View>
      </Touchable>
      <Column gap={10} style={styles.actions}>
        <HandlingActions alarm={alarm} />
        {isCompact && <SenderDetails alarm={alarm} />}
      </Column>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    borderWidth: 2,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  header: { paddingHorizontal: 14, paddingVertical: 11 },
  title: { flexGrow: 1 },
  mapFrame: { pointerEvents: 'none' },
  map: { height: 150 },
  facts: { padding: 14 },
  actions: { paddingHorizontal: 14, paddingBottom: 14 },
}));
