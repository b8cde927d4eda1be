import { type ComponentRef, type PropsWithChildren, type ReactElement, useRef } from 'react';
import { type AccessibilityActionEvent, Pressable, ScrollView, View } from 'react-native';
import { useServices } from '../../services/services';
import type { Option } from '../chip';
import { Row } from '../layout';
import { Text } from '../text';
import { createStyles, RADII, useAppTheme } from '../theme';

/** The number of rows that show on each side of the selected one. */
const NEIGHBOR_ROW_COUNT = 2;
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface WheelProps {
  label: string;
  options: Option<number>[];
  value: number;
  onChange: (value: number) => void;
  /** The wheel's share of the group's width. */
  flex?: number;
}

/** A column that selects the option in its middle. Belongs inside a `WheelGroup`. */
export function Wheel({ label, options, value, onChange, flex = 1 }: WheelProps): ReactElement {
  const { haptics } = useServices();
  const rowHeight = useAppTheme().sizes.touchTarget;
  const styles = useStyles();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const selectedIndex = options.findIndex((option) => option.value === value);

  function scrollToIndex(index: number, { animated }: { animated: boolean }): void {
    scrollViewRef.current?.scrollTo({ y: index * rowHeight, animated });
  }

  function selectIndex(index: number): void {
    const option = options[index];
    if (!option || index === selectedIndex) return;
    haptics.playFeedback('press');
    onChange(option.value);
  }

  function handleAdjustment({ nativeEvent }: AccessibilityActionEvent): void {
    const index = selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1);
    selectIndex(index);
    scrollToIndex(index, { animated: false });
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={options.length - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={options[selectedIndex]?.label}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={handleAdjustment}
      style={{ flex }}
    >
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        nestedScrollEnabled
        importantForAccessibility="no-hide-descendants"
        showsVerticalScrollIndicator={false}
        snapToInterval={rowHeight}
        decelerationRate="fast"
        scrollEventThrottle={16}
        onContentSizeChange={() => scrollToIndex(selectedIndex, { animated: false })}
        onScroll={({ nativeEvent }) =>
          selectIndex(Math.round(nativeEvent.contentOffset.y / rowHeight))
        }
        contentContainerStyle={styles.content}
      >
        {options.map((option, index) => (
          <Pressable
            key={option.value}
            tabIndex={-1}
            onPress={() => scrollToIndex(index, { animated: true })}
            style={styles.row}
          >
            <Text
              variant={index === selectedIndex ? 'title' : 'body'}
              color={index === selectedIndex ? 'primary' : 'onSurfaceVariant'}
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {option.label}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

/** A card of wheels side by side, with one band behind their selected rows. */
export function WheelGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Row align="stretch" style={styles.group}>
      <View style={styles.band} />
      {children}
    </Row>
  );
}

const useStyles = createStyles(({ colors, sizes: { touchTarget: rowHeight } }) => ({
  group: {
    height: (2 * NEIGHBOR_ROW_COUNT + 1) * rowHeight,
    paddingHorizontal: 8,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  band: {
    position: 'absolute',
    top: NEIGHBOR_ROW_COUNT * rowHeight,
    left: 8,
    right: 8,
    height: rowHeight,
    borderRadius: RADII.field,
    backgroundColor: colors.primaryContainer,
  },
  content: { paddingVertical: NEIGHBOR_ROW_COUNT * rowHeight },
  row: { height: rowHeight, alignItems: 'center', justifyContent: 'center' },
}));
