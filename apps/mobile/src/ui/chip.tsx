import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { createStyles, RADII, SCREEN_MARGIN, TONES, useAppTheme } from './theme';
import { Touchable } from './touchable';

/** Leaves the previous tab partly visible, which shows that the bar scrolls. */
const SELECTED_TAB_INSET = 150;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, role = 'button', isSelected, onPress }: ChipProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const selectedColors = role === 'checkbox' ? TONES.primary : TONES.solid;
  const { foreground, background } = isSelected ? selectedColors : TONES.surface;

  return (
    <Touchable
      role={role}
      aria-label={label}
      {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors[background] }]}
    >
      {isSelected && role === 'checkbox' && (
        <Icon name="check" color={foreground} size={sizes.icon - 4} />
      )}
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipTabsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A horizontally scrolling tab bar that spans the screen's width. */
export function ChipTabs<Value extends string>({
  options,
  value,
  onChange,
}: ChipTabsProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [tabOffsets, setTabOffsets] = useState<Partial<Record<string, number>>>({});
  const scrollOffset = Math.max(0, (tabOffsets[value] ?? 0) - SELECTED_TAB_INSET);
  useEffect(() => scrollViewRef.current?.scrollTo({ x: scrollOffset }), [scrollOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={styles.tabContent}
    >
      {options.map((option) => (
        <View
          key={option.value}
          onLayout={({ nativeEvent: { layout } }) =>
            setTabOffsets((offsets) => ({ ...offsets, [option.value]: layout.x }))
          }
        >
          <Chip
            role="tab"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: 64,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  tabs: { flexGrow: 0, flexShrink: 0 },
  tabContent: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 8, gap: 8 },
}));
