import type { ReactElement } from 'react';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import {
  type ColorName,
  type ColorPair,
  createStyles,
  RADII,
  type Tone,
  TONES,
  useAppTheme,
} from './theme';
import { Touchable } from './touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `solid` is the screen's one primary action. */
  tone?: Tone;
  /** Precedes the label, except for a dropdown's `chevron-down`. */
  icon?: IconName;
  /** A pill that fits inside a row. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes the remaining width of a row. */
  fill?: boolean;
  /** Replaces `label` for screen readers, when the label alone is ambiguous. */
  accessibilityLabel?: string;
}

function getButtonColors(tone: Tone, isDisabled: boolean): ColorPair {
  if (isDisabled)
    return tone === 'plain' ? { ...TONES.neutral, background: 'transparent' } : TONES.neutral;
  // With the tone's own gray label, a neutral button would look disabled.
  return tone === 'neutral' ? { ...TONES.neutral, foreground: 'onSurface' } : TONES[tone];
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    onPress,
    tone = 'solid',
    icon,
    isCompact,
    isLoading = false,
    isDisabled = false,
  } = props;
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const { foreground, background } = getButtonColors(tone, isDisabled);
  const isDropdown = icon === 'chevron-down';
  const iconElement = icon && !isLoading && (
    <Icon name={icon} color={foreground} size={sizes.icon - 2} />
  );

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        props.fill && styles.fill,
        { backgroundColor: colors[background] },
      ]}
    >
      {isLoading && <Spinner color={foreground} />}
      {!isDropdown && iconElement}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={foreground}
        align="center"
        isTabular
      >
        {label}
      </Text>
      {isDropdown && iconElement}
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background = 'transparent',
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.iconButton, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={isDisabled ? 'outline' : color} size={sizes.icon + 2} />
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: {
    minHeight: sizes.touchTarget,
    minWidth: 72,
    paddingHorizontal: 16,
    borderRadius: RADII.pill,
    gap: 6,
  },
  fill: { flexGrow: 1 },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
