import type { GrantedDoor } from '@homeward/contracts/doors';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { RadioRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { createStyles, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DOOR_ICONS } from '../doors/door-labels';
import { useSetFavoriteDoor } from '../doors/queries';

interface FavoriteDoorPickerProps {
  favoriteDoor: GrantedDoor;
  doors: GrantedDoor[];
}

/** The favorite door's name, which opens the list of doors to choose from. */
export function FavoriteDoorPicker({ favoriteDoor, doors }: FavoriteDoorPickerProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useAppTheme();
  const styles = useStyles();
  const setFavoriteDoor = useSetFavoriteDoor();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function closeSheet(): void {
    setIsSheetVisible(false);
    setFavoriteDoor.reset();
  }

  return (
    <>
      <Touchable
        aria-label={t('home.favoriteDoor.change', { doorName: favoriteDoor.name })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.name}
      >
        <Text variant={isLargeText ? 'title' : 'headline'} color="onHero">
          {favoriteDoor.name}
        </Text>
        <Icon name="chevron-down" color="onHeroVariant" />
      </Touchable>
      <Sheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        title={t('home.favoriteDoor.title')}
        message={t('home.favoriteDoor.message')}
      >
        <ErrorBanner error={setFavoriteDoor.error} />
        <RowGroup>
          {doors.map(({ id, name, kind }) => (
            <RadioRow
              key={id}
              icon={DOOR_ICONS[kind]}
              title={name}
              trailing={
                setFavoriteDoor.isPending && setFavoriteDoor.variables === id && <Spinner />
              }
              isSelected={id === favoriteDoor.id}
              onPress={() => setFavoriteDoor.mutate(id, { onSuccess: closeSheet })}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  name: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
}));
