import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RowGroup } from './card';
import { Column, Row } from './layout';
import { CARD_GAP, RADII, useAppTheme } from './theme';

const PULSE_DURATION_MS = 900;
const TITLE_WIDTHS: DimensionValue[] = ['72%', '55%', '80%', '62%', '48%'];

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({
  height,
  width,
  borderRadius = RADII.field,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useAppTheme();
  return <View style={{ height, width, borderRadius, backgroundColor: colors.surfaceVariant }} />;
}

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { sizes } = useAppTheme();
  return (
    <RowGroup>
      {TITLE_WIDTHS.slice(0, rowCount).map((titleWidth, index) => (
        <Row key={index} gap={12} style={styles.row}>
          <SkeletonBlock height={sizes.iconBox} width={sizes.iconBox} />
          <Column fill gap={8}>
            <SkeletonBlock height={14} width={titleWidth} />
            <SkeletonBlock height={11} width="42%" />
          </Column>
          <SkeletonBlock height={22} width={56} />
        </Row>
      ))}
    </RowGroup>
  );
}

/** The shape of a screen with a hero card above rows. */
export function DetailSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={150} borderRadius={RADII.hero} />
      <SkeletonRows rowCount={3} />
    </>
  );
}

/** Pulses its skeleton blocks, and presents them to a screen reader as one progress indicator. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity, gap: CARD_GAP }}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 16, paddingVertical: 13 } });
