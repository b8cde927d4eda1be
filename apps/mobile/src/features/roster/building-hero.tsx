import { formatBuildingName } from '@homeward/contracts/compounds';
import type { RosterBuilding } from '@homeward/contracts/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { FigureCard } from '../../ui/figure-card';
import { countResidences } from './residence-counts';

export function BuildingHero({ building }: { building: RosterBuilding }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();

  return (
    <FigureCard
      label={t('roster.units.count', { count: building.units.length })}
      figure={formatBuildingName(building.name, language)}
      caption={t('roster.homeCount', { count: countResidences([building]) })}
    />
  );
}
