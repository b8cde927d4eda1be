import { formatDoorPassword } from '@homeward/contracts/passwords';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/text';

/** A screen reader speaks the digits one by one. */
export function PasswordDigits({ password }: { password: string }): ReactElement {
  return (
    <Text
      aria-label={Array.from(password).join(' ')}
      variant="display"
      align="center"
      isTabular
      maxFontSizeMultiplier={1.3}
      style={styles.digits}
    >
      {formatDoorPassword(password)}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { letterSpacing: 4 } });
