import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconBox, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { createStyles, RADII, type Tone, useAppTheme } from './theme';
import { Touchable } from './touchable';

export interface Tile {
  label: string;
  icon: IconName;
  tone: Tone;
  badgeCount?: number;
  /** The route that the tile opens. */
  path: string;
}

const MAX_BADGE_COUNT = 99;

export function TileGrid({
  tiles,
  isDisabled,
}: {
  tiles: Tile[];
  isDisabled?: boolean;
}): ReactElement {
  const { isLargeText } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const width = isLargeText || fontScale > 1.3 ? '50%' : '25%';

  return (
    <Row wrap align="flex-start" style={styles.grid}>
      {tiles.map(({ label, icon, tone, badgeCount = 0, path }) => (
        <Touchable
          key={label}
          aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
          disabled={isDisabled}
          onPress={() => router.navigate(path)}
          style={[styles.tile, { width }]}
        >
          <IconBox name={icon} tone={isDisabled ? 'neutral' : tone} />
          <Text
            variant="caption"
            color={isDisabled ? 'onSurfaceVariant' : 'onSurface'}
            align="center"
          >
            {label}
          </Text>
          {badgeCount > 0 && (
            <View style={styles.badge}>
              <Text variant="captionStrong" color="onAlarm" align="center" allowFontScaling={false}>
                {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
              </Text>
            </View>
          )}
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { margin: -8 },
  tile: {
    paddingHorizontal: 3,
    paddingVertical: 8,
    borderRadius: RADII.field,
    alignItems: 'center',
    gap: 6,
  },
  badge: {
    position: 'absolute',
    top: 1,
    left: '50%',
    marginLeft: 10,
    minWidth: 19,
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.alarm,
  },
}));
