import { createTheme, TONES } from './theme';

/** The relative luminance of a `#RRGGBB` color, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: string[]) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const { hero: _translucentTone, plain: _transparentTone, ...opaqueTones } = TONES;
const COLOR_PAIRS = [
  ...Object.values(opaqueTones),
  { foreground: 'onSurfaceVariant', background: 'background' },
  { foreground: 'onSurfaceVariant', background: 'raisedSurface' },
  { foreground: 'error', background: 'background' },
  { foreground: 'primary', background: 'background' },
  { foreground: 'onHeroVariant', background: 'heroStart' },
  { foreground: 'onAlarm', background: 'alarm' },
];

describe.each([false, true])('with isDark %s', (isDark) => {
  const { colors } = createTheme({ isDark, isLargeText: false });

  it.each(COLOR_PAIRS)(
    'gives $foreground on $background a contrast of 4.5',
    ({ foreground, background }) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );
});
