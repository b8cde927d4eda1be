import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useState,
} from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconBox, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { createStyles, RADII, SCREEN_MARGIN, type Tone } from './theme';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 6_000;

interface Toast {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast must be called inside ToastProvider');
  return showToast;
}

function ToastCard({ toast, onClose }: { toast: Toast; onClose: () => void }): ReactElement {
  const { title, message, icon = 'check', tone, onPress } = toast;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(`${title} ${message ?? ''}`);

  function handlePress(): void {
    onClose();
    onPress?.();
  }

  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(200)}
      style={[styles.frame, { top: insets.top + 4 }]}
    >
      <Touchable onPress={handlePress} style={styles.card}>
        <IconBox name={icon} tone={tone} size={36} />
        <Column fill>
          <Text variant="bodyStrong">{title}</Text>
          {message !== undefined && (
            <Text variant="caption" numberOfLines={3}>
              {message}
            </Text>
          )}
        </Column>
      </Touchable>
    </Animated.View>
  );
}

/** Shows one brief message at a time, above every screen. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      () => setToast(null),
      toast.message ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastCard toast={toast} onClose={() => setToast(null)} />}
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    borderRadius: RADII.card,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 6px 28px ${colors.strongShadow}`,
  },
  card: {
    padding: 12,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
}));
