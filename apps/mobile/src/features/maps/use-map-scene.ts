import { formatBuildingName } from '@homeward/contracts/compounds';
import type { CompoundMap, Position } from '@homeward/contracts/maps';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useAppTheme } from '../../ui/theme';
import type { FenceStyle, MapMarker, MapScene } from './map-protocol';

export function useMapScene(
  compoundMap: CompoundMap,
  markers: MapMarker[],
  ownPosition: Position | null,
  fenceStyle: FenceStyle,
): MapScene {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { colors, isLargeText } = useAppTheme();

  return {
    ...compoundMap,
    // `Building 6` is too wide for a building's footprint, so English shows the bare name.
    buildings: compoundMap.buildings.map((building) => ({
      ...building,
      name: language === 'zh' ? formatBuildingName(building.name, language) : building.name,
    })),
    fenceStyle,
    markers,
    ownPosition: ownPosition && { ...ownPosition, label: t('maps.ownPosition') },
    styleVariables: {
      fontSize: isLargeText ? '18px' : '12px',
      ground: colors.surfaceVariant,
      grid: colors.outlineVariant,
      compound: colors.mapCompound,
      surface: colors.mapBuilding,
      text: colors.onSurface,
      secondaryText: colors.onSurfaceVariant,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      error: colors.error,
      alarm: colors.alarm,
      onAlarm: colors.onAlarm,
      ownPosition: colors.ownPosition,
      shadow: colors.softShadow,
    },
  };
}
