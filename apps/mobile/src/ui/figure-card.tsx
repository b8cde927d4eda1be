import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { HeroCard } from './card';
import { Column } from './layout';
import { Text } from './text';
import { useAppTheme } from './theme';

const MAX_DISPLAY_LENGTH = 11;

function Towers(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={124} height={120} style={styles.towers}>
      <Path
        d="M0 120V40h42v80zM48 120V0h54v120zM108 120V58h16v62z"
        fill={colors.onHero}
        opacity={0.08}
      />
      <Path
        d="M10 48v72M21 48v72M32 48v72M58 9v111M69 9v111M81 9v111M92 9v111M118 66v54"
        stroke={colors.onHero}
        strokeWidth={5}
        strokeDasharray="6 7"
        opacity={0.09}
      />
    </Svg>
  );
}

interface FigureCardProps {
  label: string;
  figure: string;
  caption?: string;
}

/** A hero card for a screen's one important number. */
export function FigureCard({
  label,
  figure,
  caption,
  children,
}: PropsWithChildren<FigureCardProps>): ReactElement {
  return (
    <HeroCard style={styles.card}>
      <Towers />
      <Column accessible gap={2}>
        <Text variant="label" color="onHeroVariant">
          {label}
        </Text>
        <Text
          variant={figure.length > MAX_DISPLAY_LENGTH ? 'headline' : 'display'}
          color="onHero"
          isTabular
          maxFontSizeMultiplier={1.2}
        >
          {figure}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color="onHeroVariant">
            {caption}
          </Text>
        )}
      </Column>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, gap: 6 },
  towers: { position: 'absolute', right: 0, bottom: 0 },
});
