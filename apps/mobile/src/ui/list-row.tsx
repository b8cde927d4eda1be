import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, IconBox, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStyles, type Tone } from './theme';
import { Touchable } from './touchable';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown instead of an icon. */
  leading?: ReactNode;
  /** A short current value, shown at the end. */
  value?: string;
  trailing?: ReactNode;
  /** Turn it off when the width of `trailing` changes, so that it cannot jump to another line. */
  shouldWrap?: boolean;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  shouldWrap = true,
  children,
}: RowContentProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {icon ? <IconBox name={icon} tone={tone} /> : leading}
      {/* The end wraps below the title when large text leaves it no room. */}
      <Row fill wrap={shouldWrap} style={styles.body}>
        <Column gap={2} style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
          {children}
        </Column>
        {value !== undefined && <Text variant="caption">{value}</Text>}
        {trailing}
      </Row>
    </>
  );
}

export function ListRow({
  onPress,
  ...content
}: RowContentProps & { onPress?: () => void }): ReactElement {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={[styles.row, styles.withChevron]}>
      <RowContent {...content} />
      <Icon name="chevron-right" color="outline" />
    </Touchable>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...content }: RadioRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'primary' : 'outline'}
      />
    </Touchable>
  );
}

export function DetailRow({
  label,
  value,
}: {
  label: string;
  value: string | ReactElement;
}): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Text color="onSurfaceVariant" style={styles.detailLabel}>
        {label}
      </Text>
      <Column fill align="flex-end">
        {typeof value === 'string' ? (
          <Text variant="bodyStrong" align="right">
            {value}
          </Text>
        ) : (
          value
        )}
      </Column>
    </View>
  );
}

const useStyles = createStyles(({ sizes, isLargeText }) => ({
  row: {
    minHeight: sizes.control,
    paddingHorizontal: 16,
    paddingVertical: 13,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  withChevron: { paddingRight: 10 },
  body: { columnGap: 8, rowGap: 6 },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: isLargeText ? 130 : 110 },
  detailLabel: { flexShrink: 0, maxWidth: '55%' },
}));
