import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { createStyles, RADII } from '../../ui/theme';
import { AlarmTrigger } from './alarm-trigger';
import { SosDial } from './sos-dial';
import type { HoldState } from './use-hold-gesture';

/** The overlay fades in over this range of the hold's progress, so a tap never shows it. */
const FADE_IN_RANGE = [0.1, 0.2];

/** Shows the progress in the middle of the screen, because the finger covers the button. */
function HoldOverlay({ progress, isHolding }: HoldState): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), FADE_IN_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <Portal>
      <Animated.View style={[styles.overlay, fadeStyle]}>
        <Card style={styles.card}>
          <SosDial size={220} progress={progress} isHolding={isHolding} />
          <Text variant="title" align="center">
            {t('alarms.hold.releaseToCancel')}
          </Text>
        </Card>
      </Animated.View>
    </Portal>
  );
}

/** The red button in the middle of the tab bar. */
export function FixedAlarmButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <AlarmTrigger
      type="other"
      label={t('alarms.fixedButton')}
      style={styles.button}
      onTap={() => router.navigate('/alarm')}
    >
      {(holdState) => (
        <>
          <Text
            variant="title"
            color="onAlarm"
            allowFontScaling={false}
            selectable={false}
            style={[styles.label, holdState.isHolding && styles.pressed]}
          >
            {t('alarms.sos')}
          </Text>
          {holdState.isHolding && <HoldOverlay {...holdState} />}
        </>
      )}
    </AlarmTrigger>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  button: {
    width: isLargeText ? 78 : 68,
    height: isLargeText ? 78 : 68,
    marginTop: -18,
    marginHorizontal: 4,
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: RADII.pill,
    backgroundColor: colors.alarm,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: `0 4px 12px ${colors.alarmShadow}`,
  },
  label: { fontWeight: '800' },
  pressed: { opacity: 0.6 },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
    pointerEvents: 'none',
  },
  card: { padding: 28, gap: 20, borderRadius: RADII.hero, alignItems: 'center' },
}));
