import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import {
  createContext,
  type ComponentProps,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  use,
} from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from './layout';
import { BackHeader } from './screen-header';
import { CARD_GAP, createStyles, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from './theme';

/** The part of the bottom safe area that scrolling content must clear itself. */
const ContentInsetContext = createContext(0);

type ScreenProps = ({ title: string; actions?: ReactNode } | { header: ReactNode }) & {
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
};

export function Screen(props: PropsWithChildren<ScreenProps>): ReactElement {
  const { footer, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.column, styles.body, { paddingTop: insets.top }]}>
        {'header' in props ? (
          props.header
        ) : (
          <BackHeader title={props.title} actions={props.actions} />
        )}
        <ContentInsetContext value={footer ? 0 : bottomInset}>{children}</ContentInsetContext>
      </View>
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, CARD_GAP) }]}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

export function useContentPadding(): ViewStyle {
  return {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 32 + use(ContentInsetContext),
  };
}

/** A screen's scrolling column of cards. */
export function ScrollContent(scrollViewProps: ComponentProps<typeof ScrollView>): ReactElement {
  return (
    <ScrollView
      // A hardware keyboard must be able to scroll content that has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentPadding(), { gap: CARD_GAP }]}
      {...scrollViewProps}
    />
  );
}

/** Content that stays fixed above or below a scrolling list. */
export function FixedContent({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={styles.fixedContent}>{children}</View>;
}

/** Lays buttons side by side, and wraps them when their labels need the room. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row wrap gap={10} align="stretch">
      {children}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  body: { flex: 1 },
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  footerContent: { paddingHorizontal: SCREEN_MARGIN, paddingTop: CARD_GAP, gap: 10 },
  fixedContent: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 8,
    gap: CARD_GAP,
  },
}));
