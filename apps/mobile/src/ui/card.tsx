import { LinearGradient } from 'expo-linear-gradient';
import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { CARD_GAP, createStyles, RADII, useAppTheme } from './theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded, style]} {...viewProps} />;
}

export function HeroCard({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.hero, style]}
    >
      {children}
    </LinearGradient>
  );
}

export function RowDivider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowDivider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export function SectionTitle({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <Text
      role="heading"
      variant="captionStrong"
      color="onSurfaceVariant"
      style={styles.sectionTitle}
    >
      {title}
    </Text>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column gap={8}>
      <SectionTitle title={title} />
      {children}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: { backgroundColor: colors.surface, borderRadius: RADII.card, overflow: 'hidden' },
  padded: { padding: 16, gap: CARD_GAP },
  hero: { borderRadius: RADII.hero, padding: 18, gap: 16, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: 16, backgroundColor: colors.outlineVariant },
  sectionTitle: { paddingHorizontal: 4, paddingTop: 4 },
}));
