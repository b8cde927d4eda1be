import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles, RADII, useAppTheme } from '../../ui/theme';
import type { HoldState } from './use-hold-gesture';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const RING_WIDTH = 11;

/** The large SOS button's face, inside the ring that fills during a hold. */
export function SosDial({ size, progress, isHolding }: HoldState & { size: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const radius = (size - RING_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const ringProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth: RING_WIDTH,
  };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  return (
    <Column style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size} style={styles.ring}>
        <Circle {...ringProps} stroke={colors.error} strokeOpacity={0.18} />
        <AnimatedCircle
          {...ringProps}
          animatedProps={arcProps}
          stroke={isHolding ? colors.error : 'none'}
          strokeDasharray={circumference}
          strokeLinecap="round"
        />
      </Svg>
      <LinearGradient
        colors={[colors.alarmStart, colors.alarmEnd]}
        style={[styles.face, isHolding && styles.pressed]}
      >
        <Text
          variant="display"
          color="onAlarm"
          allowFontScaling={false}
          selectable={false}
          style={{ fontSize: size * 0.2, lineHeight: size * 0.24 }}
        >
          {t('alarms.sos')}
        </Text>
        <Text variant="bodyStrong" color="onAlarm" maxFontSizeMultiplier={1.2} selectable={false}>
          {isHolding ? t('alarms.hold.keepHolding') : t('alarms.hold.prompt')}
        </Text>
      </LinearGradient>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  face: {
    flex: 1,
    margin: RING_WIDTH * 2,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: `0 10px 24px ${colors.alarmShadow}`,
  },
  pressed: { transform: [{ scale: 0.96 }] },
}));
