import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStyles, useAppTheme } from './theme';

const MAX_BAR_HEIGHT = 104;
const MIN_BAR_LENGTH = 4;

export interface Bar {
  label: string;
  value: number;
  /** A short form of `value`, such as `1.2万`. */
  valueLabel: string;
}

export interface BarChartProps {
  bars: Bar[];
  /** `last` suits a time series, and `largest` a distribution. */
  highlightedBar?: 'last' | 'largest';
}

/** Large text turns the columns into rows, whose labels have room. */
export function BarChart({ bars, highlightedBar = 'last' }: BarChartProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isHorizontal = useAppTheme().isLargeText || fontScale > 1.15;
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));

  function renderBar({ label, value, valueLabel }: Bar, index: number): ReactElement {
    const isHighlighted =
      highlightedBar === 'last' ? index === bars.length - 1 : value === maxValue;
    const barStyle = [styles.bar, isHighlighted && styles.highlighted];
    const accessibilityProps = {
      accessible: true,
      role: 'img',
      'aria-label': `${label}, ${valueLabel}`,
    } as const;
    const valueText = (
      <Text variant="caption" isTabular>
        {valueLabel}
      </Text>
    );

    return isHorizontal ? (
      <Column key={label} gap={2} {...accessibilityProps}>
        <Row justify="space-between">
          <Text variant="caption">{label}</Text>
          {valueText}
        </Row>
        <View style={[barStyle, { height: 14, width: `${(100 * value) / maxValue}%` }]} />
      </Column>
    ) : (
      <Column key={label} fill gap={4} align="center" {...accessibilityProps}>
        {valueText}
        <View style={[barStyle, { height: (MAX_BAR_HEIGHT * value) / maxValue, width: '74%' }]} />
        <Text variant="caption">{label}</Text>
      </Column>
    );
  }

  return isHorizontal ? (
    <Column gap={8}>{bars.map(renderBar)}</Column>
  ) : (
    <Row align="flex-end">{bars.map(renderBar)}</Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    minWidth: MIN_BAR_LENGTH,
    minHeight: MIN_BAR_LENGTH,
    borderRadius: 10,
    backgroundColor: colors.primaryContainer,
  },
  highlighted: { backgroundColor: colors.primary },
}));
