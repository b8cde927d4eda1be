import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { Portal } from 'react-native-paper';
import { Column } from './layout';

/** Registers an open overlay, and returns the function that unregisters it. */
const RegisterOverlayContext = createContext<(() => () => void) | null>(null);

/** Draws overlays above `children`, which it hides from screen readers while one is open. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  const registerOverlay = useCallback(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, []);

  return (
    <RegisterOverlayContext value={registerOverlay}>
      <Portal.Host>
        {/* A collapsable view would reparent its native children whenever `aria-hidden` changes. */}
        <Column fill collapsable={false} aria-hidden={overlayCount > 0}>
          {children}
        </Column>
      </Portal.Host>
    </RegisterOverlayContext>
  );
}

interface OverlayProps {
  /** During an exit animation, touches and screen readers already reach the content below. */
  isClosing?: boolean;
}

/**
 * Covers the nearest `OverlayHost`. Unlike a native modal, it stays below toasts, the alarm banner
 * and an incoming call.
 */
export function Overlay({
  isClosing = false,
  children,
}: PropsWithChildren<OverlayProps>): ReactElement {
  const registerOverlay = use(RegisterOverlayContext);
  if (!registerOverlay) throw new Error('Overlay must be rendered inside OverlayHost');
  useEffect(() => (isClosing ? undefined : registerOverlay()), [isClosing, registerOverlay]);

  return (
    <Portal>
      <Column fill aria-hidden={isClosing} style={{ pointerEvents: isClosing ? 'none' : 'auto' }}>
        {children}
      </Column>
    </Portal>
  );
}
