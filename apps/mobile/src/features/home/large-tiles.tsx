import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBox } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CARD_GAP, createStyles, RADII } from '../../ui/theme';
import type { Tile } from '../../ui/tile-grid';
import { Touchable } from '../../ui/touchable';
import { useCallProperty } from '../bindings/binding-selection';

/** The few actions of the large-text Home. The last one leads to all the others. */
export function LargeTiles(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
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
        <Touchable key={label} onPress={onPress} style={styles.tile}>
          <IconBox name={icon} tone={tone} size={64} />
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
    paddingVertical: 16,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    alignItems: 'center',
    gap: 6,
  },
}));
