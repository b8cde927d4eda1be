import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../text';
import { createStyles } from '../theme';
import { FieldFrame } from './field-frame';
import { TextBox, type TextBoxProps } from './text-box';
import type { Field } from './use-form';

/** Shows +86 until the user types a calling code of their own. */
export function PhoneNumberBox({
  field,
  ...boxProps
}: TextBoxProps & { field: Field<string> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const callingCode = (
    <View style={styles.callingCode}>
      <Text variant="bodyStrong">+86</Text>
    </View>
  );

  return (
    <TextBox
      aria-label={t('common.phoneNumber')}
      placeholder={t('common.phoneNumber')}
      inputMode="tel"
      prefix={!field.value.startsWith('+') && callingCode}
      value={field.value}
      onChangeText={field.onChange}
      hasError={Boolean(field.error)}
      {...boxProps}
    />
  );
}

export function PhoneNumberField({
  field,
  hint,
}: {
  field: Field<string>;
  hint?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('common.phoneNumber')} hint={hint} error={field.error}>
      <PhoneNumberBox field={field} />
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  callingCode: { paddingRight: 12, borderRightWidth: 1, borderRightColor: colors.outlineVariant },
}));
