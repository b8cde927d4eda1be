import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../icon';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { useAppTheme } from '../theme';
import { useAnnouncement } from '../use-announcement';
import { useErrorRef } from './form-scroll-content';

export function FieldError({ error }: { error: string | undefined }): ReactElement | null {
  const { sizes } = useAppTheme();
  const errorRef = useErrorRef();
  useAnnouncement(error);
  if (!error) return null;

  return (
    <Row ref={errorRef} accessible role="alert" gap={6} align="flex-start" style={styles.inset}>
      <Icon name="alert-circle" color="error" size={sizes.icon - 4} />
      <Text variant="caption" color="error">
        {error}
      </Text>
    </Row>
  );
}

export function Hint({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" style={styles.inset}>
      {text}
    </Text>
  );
}

export interface FieldFrameProps {
  label: string;
  hint?: string;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  counter,
  children,
}: PropsWithChildren<FieldFrameProps & { error?: string; counter?: ReactNode }>): ReactElement {
  return (
    <Column gap={8}>
      <Row gap={8} justify="space-between" style={[styles.inset, styles.label]}>
        <Text variant="captionStrong" color="onSurfaceVariant">
          {label}
        </Text>
        {counter}
      </Row>
      {children}
      <FieldError error={error} />
      {hint !== undefined && !error && <Hint text={hint} />}
    </Column>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: 4 }, label: { paddingTop: 4 } });
