import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { IconBox } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CARD_GAP, createStyles, RADII } from '../../ui/theme';
import type { Tile } from '../../ui/tile-grid';
import { Touchable } from '../../ui/touchable';
import { useCallProperty } from '../bindings/binding-selection';

/** Two rows of tiles fit above the tab bar of a small phone. */
const TILE_HEIGHT_FRACTION = 0.18;

/** The few actions of the large-text Home. The last one leads to all the others. */
export function LargeTiles(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const minHeight = useWindowDimensions().height * TILE_HEIGHT_FRACTION;
  const tiles: (Omit<Tile, 'path'> & { onPress: () => void })[] = [
    { label: t('home.callProperty'), icon: 'phone', tone: 'primary', onPress: useCallProperty() },
    {
      label: t('tickets.repairs.title'),
      icon: 'wrench',
      tone: 'info',
      onPress: () => router.push('/repairs'),
    },
    {
      label: t('bills.largeTile'),
      icon: 'receipt-text',
      tone: 'info',
      onPress: () => router.push('/bills'),
    },
    {
      label: t('home.more'),
      icon: 'view-grid',
      tone: 'warning',
      onPress: () => router.push('/more'),
    },
  ];

  return (
    <Row wrap gap={CARD_GAP} align="stretch">
      {tiles.map(({ label, icon, tone, onPress }) => (
        <Touchable key={label} onPress={onPress} style={[styles.tile, { minHeight }]}>
          <IconBox name={icon} tone={tone} size={56} />
          <Text variant="headline" align="center" maxFontSizeMultiplier={1.1}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: 8,
    paddingVertical: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
