import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, RADII } from './theme';

/** Decorative: text beside it gives the same value. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${Math.min(fraction, 1) * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
