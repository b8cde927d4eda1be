import { formatUnitAddress } from '@homeward/contracts/compounds';
import type { UnitDoors } from '@homeward/contracts/door-settings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { FieldFrame, type FieldFrameProps } from '../../ui/form/field-frame';
import type { Field } from '../../ui/form/use-form';
import { Column, Row } from '../../ui/layout';
import { QueryErrorState } from '../../ui/query-states';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { useFormat } from '../../i18n/use-format';
import { useUnitDoors } from './queries';
import { groupByBuilding } from './unit-groups';

interface UnitChipProps {
  field: Field<string[]>;
  units: UnitDoors[];
}

/** Selects or clears all of `units`. */
function UnitGroupChip({ field, units, label }: UnitChipProps & { label: string }): ReactElement {
  const unitIds = units.map((unit) => unit.id);
  const isSelected = unitIds.every((id) => field.value.includes(id));
  const otherIds = field.value.filter((id) => !unitIds.includes(id));
  return (
    <Chip
      role="checkbox"
      label={label}
      isSelected={isSelected}
      onPress={() => field.onChange(isSelected ? otherIds : [...otherIds, ...unitIds])}
    />
  );
}

/** Shows whole buildings until the user asks for units, or a building is partly selected. */
function UnitChips({ field, units }: UnitChipProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const buildings = groupByBuilding(units, language);
  const isSelected = (unit: UnitDoors): boolean => field.value.includes(unit.id);
  const [showsUnits, setShowsUnits] = useState(() =>
    buildings.some(
      (building) => building.units.some(isSelected) && !building.units.every(isSelected),
    ),
  );
  const groups = showsUnits
    ? units.map((unit) => ({ label: formatUnitAddress(unit, language), units: [unit] }))
    : buildings;

  return (
    <Column gap={8}>
      <Row wrap gap={8}>
        <UnitGroupChip field={field} units={units} label={t('defaultDoors.allUnits')} />
        {groups.map((group) => (
          <UnitGroupChip key={group.label} field={field} {...group} />
        ))}
      </Row>
      <Row wrap gap={8} justify="space-between">
        <Text variant="caption" isTabular>
          {t('defaultDoors.selectedCount', {
            selectedCount: field.value.length,
            unitCount: units.length,
          })}
        </Text>
        {!showsUnits && (
          <Button
            isCompact
            tone="primary"
            label={t('defaultDoors.chooseUnits')}
            onPress={() => setShowsUnits(true)}
          />
        )}
      </Row>
    </Column>
  );
}

export function UnitChoiceField({
  field,
  ...frameProps
}: FieldFrameProps & { field: Field<string[]> }): ReactElement {
  const { t } = useTranslation();
  const unitsQuery = useUnitDoors();
  const units = unitsQuery.data;
  if (!units) return unitsQuery.error ? <QueryErrorState query={unitsQuery} /> : <Spinner />;
  if (units.length === 0) {
    return (
      <Banner
        tone="info"
        icon="office-building-outline"
        title={t('defaultDoors.noUnits.title')}
        message={t('defaultDoors.noUnits.message')}
      />
    );
  }
  return (
    <FieldFrame error={field.error} {...frameProps}>
      <UnitChips field={field} units={units} />
    </FieldFrame>
  );
}
