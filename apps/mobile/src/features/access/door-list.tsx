import type { GrantedDoor } from '@homeward/contracts/doors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { RowGroup, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { SkeletonRows } from '../../ui/skeleton';
import type { Tone } from '../../ui/theme';
import { DOOR_ICONS, useDoorStatusText } from '../doors/door-labels';
import { NoDoorsState } from '../doors/no-doors-state';
import { useGrantedDoors } from '../doors/queries';
import { OpenFailureArea } from './open-failure-area';
import { type OpenState, useDoorOpener } from './use-door-opener';

function getButtonTone(door: GrantedDoor, state: OpenState): Tone {
  if (state === 'opening' || state === 'opened') return 'primary';
  return door.online ? 'solid' : 'neutral';
}

/** An offline door keeps its button, because the cached status can be out of date. */
function DoorRow({ door }: { door: GrantedDoor }): ReactElement {
  const { state, label, accessibilityLabel, openDoor } = useDoorOpener(door);
  return (
    <ListRow
      icon={DOOR_ICONS[door.kind]}
      tone={door.online ? 'primary' : 'neutral'}
      title={door.name}
      subtitle={useDoorStatusText(door)}
      shouldWrap={false}
      trailing={
        <Button
          isCompact
          tone={getButtonTone(door, state)}
          icon={state === 'opened' ? 'check-circle' : undefined}
          label={label}
          accessibilityLabel={accessibilityLabel}
          isLoading={state === 'opening'}
          onPress={openDoor}
        />
      }
    />
  );
}

function DoorSection({
  title,
  doors,
}: {
  title: string;
  doors: GrantedDoor[];
}): ReactElement | null {
  if (doors.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {doors.map((door) => (
          <DoorRow key={door.id} door={door} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function DoorList(): ReactElement {
  const { t } = useTranslation();
  return (
    <OpenFailureArea>
      <QueryContent query={useGrantedDoors()} skeleton={<SkeletonRows />}>
        {(doors) => (
          <>
            {doors.length === 0 && <NoDoorsState />}
            <DoorSection
              title={t('doors.pedestrianSection')}
              doors={doors.filter((door) => door.kind !== 'vehicleGate')}
            />
            <DoorSection
              title={t('doors.vehicleSection')}
              doors={doors.filter((door) => door.kind === 'vehicleGate')}
            />
          </>
        )}
      </QueryContent>
    </OpenFailureArea>
  );
}
