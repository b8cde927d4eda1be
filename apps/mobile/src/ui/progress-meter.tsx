import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { createStyles, RADII } from './theme';

interface ProgressMeterProps {
  /** States both numbers, for readers and screen readers alike. */
  label: string;
  value: number;
  max: number;
}

export function ProgressMeter({ label, value, max }: ProgressMeterProps): ReactElement {
  const styles = useStyles();
  const percentage = max > 0 ? Math.min(100, (100 * value) / max) : 0;

  return (
    <Column gap={6}>
      <Text variant="caption" isTabular>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percentage}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { borderRadius: RADII.pill, backgroundColor: colors.outlineVariant },
  bar: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
