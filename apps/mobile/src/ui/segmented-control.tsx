import type { ReactElement } from 'react';
import type { Option } from './chip';
import { Row } from './layout';
import { Text } from './text';
import { createStyles, RADII } from './theme';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between two to four views of one screen. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="tablist" align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  track: { padding: 3, borderRadius: RADII.button, backgroundColor: colors.surfaceVariant },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 6,
    borderRadius: RADII.field,
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.raisedSurface },
}));
