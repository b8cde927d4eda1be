import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { createStyles, RADII, type Tone, TONES, useAppTheme } from './theme';

interface StateViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** For a state that heads other content instead of filling the screen. */
  isCompact?: boolean;
  /** The actions that lead out of the state. */
  children?: ReactNode;
}

/** An empty, error, permission or status state. */
export function StateView({
  icon,
  tone = 'primary',
  title,
  message,
  isCompact,
  children,
}: StateViewProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];

  return (
    <Column align="center" gap={18} style={isCompact ? styles.compact : styles.spacious}>
      <View style={[styles.halo, { backgroundColor: colors[background] }]}>
        <View style={styles.tile}>
          <Icon name={icon} color={foreground} size={42} />
        </View>
      </View>
      <Column gap={6} style={styles.texts}>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  spacious: {
    paddingTop: isLargeText ? 4 : 64,
    paddingBottom: 24,
    paddingHorizontal: isLargeText ? 0 : 16,
  },
  compact: { paddingTop: 4, paddingBottom: 8, paddingHorizontal: 8 },
  // Large text needs the room more than the picture does.
  halo: {
    width: isLargeText ? 96 : 132,
    aspectRatio: 1,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: {
    width: isLargeText ? 62 : 80,
    aspectRatio: 1,
    borderRadius: isLargeText ? 19 : 24,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '-6deg' }],
    boxShadow: `0 8px 18px ${colors.softShadow}`,
  },
  texts: { alignSelf: 'stretch' },
}));
