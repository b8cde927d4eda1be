import { VERIFICATION_CODE_LENGTH } from '@homeward/contracts/verification-codes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldError } from '../../ui/form/field-frame';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles, RADII } from '../../ui/theme';

interface CodeFieldProps {
  code: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** One transparent input lies over the digit boxes, so that paste and SMS autofill work. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function handleChangeText(text: string): void {
    const digits = text.normalize('NFKC').replace(/\D/g, '').slice(0, VERIFICATION_CODE_LENGTH);
    if (digits !== code) onChange(digits);
  }

  return (
    <Column gap={10}>
      <View>
        <Row aria-hidden gap={8}>
          {Array.from({ length: VERIFICATION_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === code.length && styles.current,
                Boolean(error) && styles.invalid,
              ]}
            >
              <Text variant="headline" isTabular maxFontSizeMultiplier={1.3}>
                {code[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={t('verificationCodes.label')}
          value={code}
          onChangeText={handleChangeText}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError error={error} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flex: 1,
    height: 62,
    borderWidth: 1.5,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
  current: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
}));
