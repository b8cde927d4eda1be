import type { Alarm } from '@homeward/contracts/alarms';
import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices, useSessionToken } from '../../services/services';
import { useIsAppActive } from '../../services/use-is-app-active';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAnnouncement } from '../../ui/use-announcement';
import { useBindings } from '../bindings/queries';
import { ALARM_ICONS, useAlarmOrigin, WaitingTime } from './alarm-labels';
import { useOpenAlarms } from './queries';

function RingingBanner({ alarm, alarmCount }: { alarm: Alarm; alarmCount: number }): ReactElement {
  const { t } = useTranslation();
  const { soundPlayer } = useServices();
  const isAppActive = useIsAppActive();
  const origin = useAlarmOrigin(alarm);
  const typeTitle = t(`alarms.typeTitles.${alarm.type}`);
  const title = alarmCount > 1 ? t('alarms.oneOfSeveral', { typeTitle, alarmCount }) : typeTitle;
  useAnnouncement(`${title} ${origin}`);

  // The system stops the sound in the background, so each return starts it again.
  useEffect(
    () => (isAppActive ? soundPlayer.loopSound('alarm') : undefined),
    [soundPlayer, isAppActive],
  );

  return (
    <Touchable onPress={() => router.navigate(`/alarms/${alarm.id}`)} style={styles.banner}>
      <StatusBar style="light" />
      <Icon name={ALARM_ICONS[alarm.type]} color="onAlarm" size={28} />
      <Column fill>
        <Text variant="bodyStrong" color="onAlarm" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        <Text variant="caption" color="onAlarm" maxFontSizeMultiplier={1.2}>
          {origin}
        </Text>
      </Column>
      <WaitingTime alarm={alarm} />
      <Icon name="chevron-right" color="onAlarm" />
    </Touchable>
  );
}

function WaitingAlarms(): ReactElement | null {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isStaff = useBindings().data?.some((binding) => binding.role === 'staff');
  const openAlarms = useOpenAlarms({ shouldPoll: isStaff }).data ?? [];
  // A sender's own phone stays silent, because a siren could put them in danger.
  const waitingAlarms = openAlarms.filter(
    ({ status, canHandle, isOwn }) => status === 'raised' && canHandle && !isOwn,
  );
  const [firstAlarm] = waitingAlarms;
  if (!firstAlarm) return null;

  return (
    <View role="alert" style={{ paddingTop: insets.top, backgroundColor: colors.alarm }}>
      <RingingBanner alarm={firstAlarm} alarmCount={waitingAlarms.length} />
    </View>
  );
}

/** Rings above `children` while an alarm waits. Their top inset grows, so the banner hides nothing. */
export function StaffAlarmArea({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const isSignedIn = useSessionToken() !== null;
  const [bannerHeight, setBannerHeight] = useState(0);

  return (
    <Column fill>
      <View
        onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
        style={styles.frame}
      >
        {isSignedIn && <WaitingAlarms />}
      </View>
      <SafeAreaInsetsContext value={{ ...insets, top: Math.max(insets.top, bannerHeight) }}>
        {children}
      </SafeAreaInsetsContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  banner: {
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 8,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
