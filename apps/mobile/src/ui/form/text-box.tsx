import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { createStyles, getTextStyle, RADII, useAppTheme } from '../theme';

export interface TextBoxProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  hasError?: boolean;
  prefix?: ReactNode;
  suffix?: ReactNode;
}

/** A text input without a label. Forms use `TextField`. */
export function TextBox({ hasError, prefix, suffix, ...inputProps }: TextBoxProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const boxStyles = useFieldBoxStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        boxStyles.box,
        styles.box,
        isFocused && styles.focused,
        hasError && boxStyles.invalid,
      ]}
    >
      {prefix}
      <TextInput
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {suffix}
    </View>
  );
}

/** The outline that text inputs and pickers share. */
export const useFieldBoxStyles = createStyles(({ colors, sizes }) => ({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  invalid: { borderColor: colors.error },
}));

const useStyles = createStyles((theme) => ({
  box: { paddingRight: 2 },
  focused: { borderColor: theme.colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 12,
    paddingLeft: 0,
    paddingRight: 12,
    fontSize: getTextStyle(theme, 'body').fontSize,
    color: theme.colors.onSurface,
  },
  multiline: { minHeight: 128, textAlignVertical: 'top' },
}));
