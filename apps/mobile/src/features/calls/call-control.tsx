import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../ui/icon';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { RADII, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const APPEARANCES = {
  end: { background: 'alarm', foreground: 'onAlarm', size: 64 },
  accept: { background: 'heroStart', foreground: 'onHero', size: 64 },
  open: { background: 'accent', foreground: 'onAccent', size: 84 },
  toggleOff: { background: 'heroContainer', foreground: 'onHero', size: 64 },
  toggleOn: { background: 'onHero', foreground: 'onAccent', size: 64 },
} as const;

interface CallControlProps {
  appearance: keyof typeof APPEARANCES;
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  isLoading?: boolean;
  onPress: () => void;
}

export function CallControl({
  appearance,
  icon,
  label,
  accessibilityLabel,
  isLoading,
  onPress,
}: CallControlProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground, size } = APPEARANCES[appearance];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={styles.button}
    >
      <View
        style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
      >
        {isLoading ? (
          <Spinner color={foreground} />
        ) : (
          <Icon name={icon} color={foreground} size={size * 0.44} />
        )}
      </View>
      <Text variant="label" color="onHero" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, borderRadius: RADII.card, alignItems: 'center', gap: 8 },
  circle: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
