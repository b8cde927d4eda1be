import type { GrantedDoor } from '@homeward/contracts/doors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { HeroCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

import { useDoorStatusText } from '../doors/door-labels';
import { NoDoorsState } from '../doors/no-doors-state';
import { CardOpenButton, QuickOpenButton, RoundOpenButton } from './door-buttons';
import { FavoriteDoorPicker } from './favorite-door-picker';

const QUICK_DOOR_COUNT = 3;

function FavoriteDoorSummary({
  door,
  doors,
}: {
  door: GrantedDoor;
  doors: GrantedDoor[];
}): ReactElement {
  const { t } = useTranslation();
  const statusText = useDoorStatusText(door);
  return (
    <Column fill align="flex-start">
      {door.online ? (
        <Badge tone="hero" icon="circle-medium" label={t('doors.online')} />
      ) : (
        <Badge tone="warning" icon="alert-circle" label={t('doors.offline')} />
      )}
      <FavoriteDoorPicker favoriteDoor={door} doors={doors} />
      <Text variant="caption" color="onHeroVariant">
        {door.online && !door.lastOpenedAt ? t('home.favoriteDoor.neverOpened') : statusText}
      </Text>
    </Column>
  );
}

interface FavoriteDoorCardProps {
  doors: GrantedDoor[];
  /** Shows only the favorite door, as one large button. */
  isSimplified?: boolean;
}

export function FavoriteDoorCard({ doors, isSimplified }: FavoriteDoorCardProps): ReactElement {
  const [favoriteDoor, ...otherDoors] = doors;
  if (!favoriteDoor) return <NoDoorsState isCompact />;
  if (isSimplified) return <CardOpenButton key={favoriteDoor.id} door={favoriteDoor} />;

  const quickDoors = otherDoors.slice(0, QUICK_DOOR_COUNT);
  return (
    <HeroCard>
      <Row gap={8}>
        <FavoriteDoorSummary door={favoriteDoor} doors={doors} />
        <RoundOpenButton key={favoriteDoor.id} door={favoriteDoor} />
      </Row>
      {quickDoors.length > 0 && (
        <Row wrap gap={8} align="stretch">
          {quickDoors.map((door) => (
            <QuickOpenButton key={door.id} door={door} />
          ))}
        </Row>
      )}
    </HeroCard>
  );
}
