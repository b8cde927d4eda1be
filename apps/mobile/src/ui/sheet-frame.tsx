import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTimeout } from '../services/use-timeout';
import { Column } from './layout';
import { Overlay } from './overlay';
import { createStyles, MAX_CONTENT_WIDTH, RADII } from './theme';
import { useBackButton } from './use-back-button';

const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

export interface SheetFrameProps {
  isVisible: boolean;
  /** Called for a tap on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
}

function SlidingPanel({
  isVisible,
  onClose,
  children,
}: PropsWithChildren<SheetFrameProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${100 * (1 - progress.get())}%` }],
  }));
  useEffect(() => progress.set(withTiming(isVisible ? 1 : 0, SLIDE_TIMING)), [isVisible, progress]);

  useBackButton(isVisible, onClose);
  // An open keyboard would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Column
      fill
      justify="flex-end"
      onAccessibilityEscape={onClose}
      style={[styles.frame, { paddingTop: insets.top + 8 }]}
    >
      <Animated.View aria-hidden style={[styles.backdrop, { opacity: progress }]}>
        <Pressable tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View style={[styles.panel, slideStyle]}>{children}</Animated.View>
    </Column>
  );
}

/** The backdrop and the motion of a sheet. `children` stay mounted until it has slid out. */
export function SheetFrame(props: PropsWithChildren<SheetFrameProps>): ReactElement | null {
  const { isVisible } = props;
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);
  const isClosing = isMounted && !isVisible;
  useTimeout(isClosing ? SLIDE_TIMING.duration : null, () => setIsMounted(false));

  if (!isMounted) return null;
  return (
    <Overlay isClosing={isClosing}>
      <SlidingPanel {...props} />
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, dark }) => ({
  frame: { overflow: 'hidden' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
    backgroundColor: colors.background,
    // The backdrop barely dims a dark screen, so the sheet needs an edge.
    borderTopWidth: dark ? 1.5 : 0,
    borderColor: colors.outlineVariant,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    overflow: 'hidden',
  },
}));
