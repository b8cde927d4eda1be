import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { Column } from './layout';
import { type ColorName, type Tone, TONES, useAppTheme } from './theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, color = 'onSurface', size }: IconProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      color={colors[color]}
      size={size ?? sizes.icon}
    />
  );
}

interface IconBoxProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBox({ name, tone = 'primary', size }: IconBoxProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  const { foreground, background } = TONES[tone];
  const boxSize = size ?? sizes.iconBox;

  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: boxSize,
        height: boxSize,
        borderRadius: boxSize * 0.32,
        backgroundColor: colors[background],
      }}
    >
      <Icon name={name} color={foreground} size={Math.round(boxSize * 0.54)} />
    </Column>
  );
}
