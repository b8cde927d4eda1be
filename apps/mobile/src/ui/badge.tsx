import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADII, type Tone, TONES, useAppTheme } from './theme';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} color={foreground} size={sizes.icon - 8} />}
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

export function BadgeRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row wrap gap={6} style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 4 },
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADII.field },
});
