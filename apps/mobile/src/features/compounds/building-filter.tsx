import { type Building, formatBuildingName } from '@homeward/contracts/compounds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { OptionPicker } from '../../ui/option-picker';

interface BuildingFilterProps {
  buildings: Pick<Building, 'id' | 'name'>[];
  /** Undefined selects all buildings. */
  buildingId: string | undefined;
  onChange: (buildingId: string | undefined) => void;
}

export function BuildingFilter({
  buildings,
  buildingId,
  onChange,
}: BuildingFilterProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const options = [
    { value: undefined, label: t('common.all') },
    ...buildings.map(({ id, name }) => ({ value: id, label: formatBuildingName(name, language) })),
  ];

  return (
    <OptionPicker
      title={t('roster.buildings.filter')}
      options={options}
      value={buildingId}
      onChange={onChange}
    />
  );
}
