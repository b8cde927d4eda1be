import type { Alarm } from '@homeward/contracts/alarms';
import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../services/services';
import { useIsAppActive } from '../../services/use-is-app-active';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles, SCREEN_MARGIN } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAnnouncement } from '../../ui/use-announcement';
import { useBindings } from '../bindings/queries';
import { ALARM_ICONS, useAlarmOrigin, WaitingTime } from './alarm-labels';
import { useOpenAlarms } from './queries';

function RingingBanner({ alarm, alarmCount }: { alarm: Alarm; alarmCount: number }): ReactElement {
  const { t } = useTranslation();
  const { soundPlayer } = useServices();
  const styles = useStyles();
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

/** Rings above `children` while an alarm waits. Their top inset grows, so the banner hides nothing. */
export function StaffAlarmArea({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(insets.top);
  const isStaff = useBindings().data?.some((binding) => binding.role === 'staff');
  const openAlarms = useOpenAlarms({ shouldPoll: isStaff }).data ?? [];
  // A sender's own phone stays silent, because a siren could put them in danger.
  const waitingAlarms = openAlarms.filter(
    ({ status, canHandle, isOwn }) => status === 'raised' && canHandle && !isOwn,
  );
  const [firstAlarm] = waitingAlarms;

  return (
    <Column fill>
      {firstAlarm && (
        <View
          role="alert"
          onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
          style={[styles.frame, { paddingTop: insets.top }]}
        >
          <RingingBanner alarm={firstAlarm} alarmCount={waitingAlarms.length} />
        </View>
      )}
      <SafeAreaInsetsContext value={firstAlarm ? { ...insets, top: bannerHeight } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    backgroundColor: colors.alarm,
  },
  banner: {
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 8,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
}));
