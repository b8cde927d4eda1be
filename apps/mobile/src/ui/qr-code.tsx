import { type ReactElement, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';
import { useServices } from '../services/services';
import { useIsScreenVisible } from '../services/use-is-screen-visible';
import { type ColorName, createTheme, RADII } from './theme';

/** A scanner needs dark modules on white, in the dark theme too. */
const { colors: LIGHT_COLORS } = createTheme({ isDark: false, isLargeText: false });
const QUIET_ZONE = 14;
const MAX_WINDOW_HEIGHT_FRACTION = 0.3;

interface QrCodeProps {
  text: string;
  label: string;
  maxSize?: number;
  color?: ColorName;
}

/** Raises the screen's brightness while it is visible. */
export function QrCode({
  text,
  label,
  maxSize = 250,
  color = 'onSurface',
}: QrCodeProps): ReactElement {
  const { display } = useServices();
  const isVisible = useIsScreenVisible();
  const size = Math.min(maxSize, useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION);
  useEffect(() => (isVisible ? display.raiseBrightness() : undefined), [display, isVisible]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        alignSelf: 'center',
        padding: QUIET_ZONE,
        borderRadius: RADII.field,
        backgroundColor: LIGHT_COLORS.surface,
      }}
    >
      <QrCodeSvg
        value={text}
        size={size}
        color={LIGHT_COLORS[color]}
        backgroundColor={LIGHT_COLORS.surface}
      />
    </View>
  );
}
