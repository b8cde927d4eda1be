import type { ReactElement } from 'react';
import { Column } from './layout';
import { Text } from './text';
import { RADII, type Tone, TONES, useAppTheme } from './theme';

interface AvatarProps {
  name: string;
  tone?: Tone;
  isLarge?: boolean;
}

/** Shows the first character of `name`. */
export function Avatar({ name, tone = 'primary', isLarge }: AvatarProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  const { foreground, background } = TONES[tone];
  const size = isLarge ? 64 : sizes.iconBox;

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: RADII.pill,
        backgroundColor: colors[background],
      }}
    >
      <Text variant={isLarge ? 'headline' : 'title'} color={foreground} allowFontScaling={false}>
        {Array.from(name.toUpperCase())[0]}
      </Text>
    </Column>
  );
}
