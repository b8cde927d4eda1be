import type { Language, Localized } from '@homeward/contracts/common';
import {
  type Building,
  formatAddress,
  formatBuildingName,
  formatUnitAddress,
  formatUnitName,
} from '@homeward/contracts/compounds';
import type { GateSite } from '@homeward/contracts/gate-units';
import { type ReactElement, useState } from 'react';
import { MESSAGES } from '../messages';
import { Keypad } from '../ui/keypad';
import { Label } from '../ui/label';
import { Step } from '../ui/step';
import { useIdleTimeout } from './use-idle-timeout';

export interface SelectedResidence {
  unitId: string;
  roomNumber: string;
  label: Localized;
}

function localizeText(formatText: (language: Language) => string): Localized {
  return { zh: formatText('zh'), en: formatText('en') };
}

function findOnlyItem<Item>(items: Item[] = []): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

interface ChoiceGridProps<Item> {
  items: Item[];
  formatName: (name: string, language: Language) => string;
  onSelect: (item: Item) => void;
}

function ChoiceGrid<Item extends { id: string; name: string }>({
  items,
  formatName,
  onSelect,
}: ChoiceGridProps<Item>): ReactElement {
  return (
    <div className="choices">
      {items.map((item) => (
        <button key={item.id} type="button" onClick={() => onSelect(item)}>
          <Label text={localizeText((language) => formatName(item.name, language))} />
        </button>
      ))}
    </div>
  );
}

interface ResidenceSelectorProps {
  site: GateSite;
  onSelect: (residence: SelectedResidence) => void;
  onCancel: () => void;
}

/** Skips a step that has one option, so a building's own door asks only for the room. */
export function ResidenceSelector({
  site,
  onSelect,
  onCancel,
}: ResidenceSelectorProps): ReactElement {
  const [chosenBuilding, setChosenBuilding] = useState<Building>();
  const [chosenUnit, setChosenUnit] = useState<Building['units'][number]>();
  const building = chosenBuilding ?? findOnlyItem(site.buildings);
  const unit = chosenUnit ?? findOnlyItem(building?.units);

  useIdleTimeout(onCancel);

  function undoChoice(): void {
    if (chosenUnit) setChosenUnit(undefined);
    else if (chosenBuilding) setChosenBuilding(undefined);
    else onCancel();
  }

  if (!building) {
    return (
      <Step title={MESSAGES.chooseBuilding} onBack={undoChoice}>
        <ChoiceGrid
          items={site.buildings}
          formatName={formatBuildingName}
          onSelect={setChosenBuilding}
        />
      </Step>
    );
  }

  if (!unit) {
    const buildingLabel = localizeText((language) => formatBuildingName(building.name, language));
    return (
      <Step title={MESSAGES.chooseUnit} selection={buildingLabel} onBack={undoChoice}>
        <ChoiceGrid items={building.units} formatName={formatUnitName} onSelect={setChosenUnit} />
      </Step>
    );
  }

  const names = { buildingName: building.name, unitName: unit.name };
  const unitLabel = localizeText((language) => formatUnitAddress(names, language));
  return (
    <Step title={MESSAGES.enterRoom} selection={unitLabel} onBack={undoChoice}>
      <Keypad
        extraCharacters={site.extraRoomCharacters}
        onSubmit={(roomNumber) =>
          onSelect({
            unitId: unit.id,
            roomNumber,
            label: localizeText((language) => formatAddress({ ...names, roomNumber }, language)),
          })
        }
      />
    </Step>
  );
}
