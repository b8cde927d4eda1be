import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, getTextStyle, type TextVariant, useAppTheme } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** For amounts, codes and timers. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color,
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useAppTheme();
  const defaultColor = variant === 'caption' ? 'onSurfaceVariant' : 'onSurface';

  return (
    <NativeText
      // Large-text mode has already scaled the text, so both modes stop near 200% of the standard size.
      maxFontSizeMultiplier={theme.isLargeText ? 1.6 : 2}
      style={[
        getTextStyle(theme, variant),
        { color: theme.colors[color ?? defaultColor], textAlign: align, flexShrink: 1 },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
