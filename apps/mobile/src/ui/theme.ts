import { StyleSheet, type TextStyle } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';

const LIGHT_COLORS = {
  background: '#F4F6F4',
  surface: '#FFFFFF',
  surfaceVariant: '#E9EEEB',
  raisedSurface: '#FFFFFF',
  onSurface: '#12201B',
  onSurfaceVariant: '#55645E',
  outline: '#7A8882',
  outlineVariant: '#DEE5E1',
  primary: '#0B5D4B',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCF1E8',
  error: '#C62828',
  onError: '#FFFFFF',
  errorContainer: '#FDE7E5',
  warning: '#8A5200',
  warningContainer: '#FFF0D2',
  info: '#1D5BB0',
  infoContainer: '#E2EDFC',
  mapCompound: '#D2EBDD',
  mapBuilding: '#FFFFFF',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#0D1412',
  surface: '#18211E',
  surfaceVariant: '#242F2B',
  raisedSurface: '#36433E',
  onSurface: '#E9F0EC',
  onSurfaceVariant: '#A2B1AA',
  outline: '#75847D',
  outlineVariant: '#2A3632',
  primary: '#7FDCB8',
  onPrimary: '#06281F',
  primaryContainer: '#163A2F',
  error: '#FF9A90',
  onError: '#3A0B07',
  errorContainer: '#43201D',
  warning: '#F4C26B',
  warningContainer: '#3A2D12',
  info: '#9CC2FA',
  infoContainer: '#192C47',
  mapCompound: '#1B4436',
  mapBuilding: '#101A17',
};

/** The same in both themes. */
const FIXED_COLORS = {
  heroStart: '#0F7059',
  heroEnd: '#073A30',
  heroContainer: 'rgba(255, 255, 255, 0.12)',
  onHero: '#FFFFFF',
  onHeroVariant: '#DCF1E8',
  accent: '#B6F2D3',
  onAccent: '#06281F',
  alarm: '#C62828',
  alarmStart: '#D83732',
  alarmEnd: '#AE1F1F',
  alarmShadow: 'rgba(198, 40, 40, 0.28)',
  onAlarm: '#FFFFFF',
  ownPosition: '#2B7BE9',
  ratingStar: '#C98200',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  videoScrim: 'rgba(6, 20, 16, 0.62)',
  softShadow: 'rgba(0, 0, 0, 0.07)',
  strongShadow: 'rgba(0, 0, 0, 0.22)',
  transparent: 'transparent',
};

export type ColorName = keyof typeof LIGHT_COLORS | keyof typeof FIXED_COLORS;

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const TONES = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  solid: { foreground: 'onPrimary', background: 'primary' },
  solidError: { foreground: 'onError', background: 'error' },
  accent: { foreground: 'onAccent', background: 'accent' },
  hero: { foreground: 'onHero', background: 'heroContainer' },
  surface: { foreground: 'onSurface', background: 'surface' },
  plain: { foreground: 'primary', background: 'transparent' },
} satisfies Record<string, ColorPair>;
export type Tone = keyof typeof TONES;

export const RADII = { hero: 26, card: 20, button: 16, field: 14, pill: 999 };
export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 720;

const TEXT_VARIANTS = {
  display: { standardSize: 34, largeSize: 38, fontWeight: '700' },
  headline: { standardSize: 24, largeSize: 30, fontWeight: '700' },
  title: { standardSize: 17, largeSize: 22, fontWeight: '600' },
  bodyStrong: { standardSize: 16, largeSize: 20, fontWeight: '600' },
  body: { standardSize: 16, largeSize: 20, fontWeight: '400' },
  label: { standardSize: 14, largeSize: 19, fontWeight: '600' },
  captionStrong: { standardSize: 13, largeSize: 18, fontWeight: '600' },
  caption: { standardSize: 13, largeSize: 18, fontWeight: '400' },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

const STANDARD_SIZES = { touchTarget: 44, control: 52, icon: 22, iconBox: 44 };
const LARGE_SIZES: typeof STANDARD_SIZES = { touchTarget: 60, control: 62, icon: 28, iconBox: 52 };

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Record<ColorName, string>;
  sizes: typeof STANDARD_SIZES;
  isLargeText: boolean;
}

export function getTextStyle({ isLargeText }: AppTheme, variant: TextVariant): TextStyle {
  const { standardSize, largeSize, fontWeight } = TEXT_VARIANTS[variant];
  const fontSize = isLargeText ? largeSize : standardSize;
  return { fontSize, fontWeight, lineHeight: Math.ceil(fontSize * (fontSize > 22 ? 1.3 : 1.4)) };
}

/** Assigns every Material color role, so that no Paper component falls back to its purple. */
function getMaterialColors(
  colors: typeof LIGHT_COLORS,
  inverse: typeof LIGHT_COLORS,
): MD3Theme['colors'] {
  const { surface } = colors;
  return {
    ...colors,
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.primary,
    tertiary: colors.primary,
    onTertiary: colors.onPrimary,
    tertiaryContainer: colors.primaryContainer,
    onTertiaryContainer: colors.primary,
    onPrimaryContainer: colors.primary,
    onErrorContainer: colors.error,
    onBackground: colors.onSurface,
    surfaceDisabled: colors.surfaceVariant,
    onSurfaceDisabled: colors.outline,
    inverseSurface: inverse.surface,
    inverseOnSurface: inverse.onSurface,
    inversePrimary: inverse.primary,
    shadow: '#000000',
    scrim: '#000000',
    backdrop: FIXED_COLORS.backdrop,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

export function createTheme({
  isDark,
  isLargeText,
}: {
  isDark: boolean;
  isLargeText: boolean;
}): AppTheme {
  const [colors, inverseColors] = isDark
    ? [DARK_COLORS, LIGHT_COLORS]
    : [LIGHT_COLORS, DARK_COLORS];
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    colors: { ...getMaterialColors(colors, inverseColors), ...colors, ...FIXED_COLORS },
    sizes: isLargeText ? LARGE_SIZES : STANDARD_SIZES,
    isLargeText,
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Returns a hook that gives the style sheet for the current theme. It is built once per theme. */
export function createStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  getStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<AppTheme, Styles>();
  return function useStyles() {
    const theme = useAppTheme();
    const styles = stylesByTheme.get(theme) ?? getStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
