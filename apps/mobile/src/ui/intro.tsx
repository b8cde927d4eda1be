import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { Text } from './text';

/** A headline and its explanation, at the top of a screen that asks one question. */
export function Intro({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap={6} style={styles.intro}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text color="onSurfaceVariant">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ intro: { paddingHorizontal: 4, paddingVertical: 8 } });
