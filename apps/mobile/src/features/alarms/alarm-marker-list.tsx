import type { AlarmMarker } from '@homeward/contracts/alarms';
import { formatBuildingName } from '@homeward/contracts/compounds';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Query } from '../../api/query-types';
import { joinDetails, useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { StaleDataBanner } from '../../ui/query-states';
import { Skeleton, SkeletonRows } from '../../ui/skeleton';
import { ALARM_ICONS, AlarmStatusBadge } from './alarm-labels';

function MarkerRow({ marker }: { marker: AlarmMarker }): ReactElement {
  const { t } = useTranslation();
  const { language, formatAddress, formatShortTime } = useFormat();
  const { type, status, address, buildingName, createdAt } = marker;
  const area =
    buildingName &&
    t('alarms.position.near', { building: formatBuildingName(buildingName, language) });

  return (
    <ListRow
      icon={ALARM_ICONS[type]}
      tone="error"
      title={t(`alarms.typeTitles.${type}`)}
      subtitle={joinDetails([address ? formatAddress(address) : area, formatShortTime(createdAt)])}
      trailing={<AlarmStatusBadge status={status} />}
      onPress={marker.hasDetails ? () => router.push(`/alarms/${marker.id}`) : undefined}
    />
  );
}

export function AlarmMarkerList({ query }: { query: Query<AlarmMarker[]> }): ReactElement {
  const { t } = useTranslation();
  if (query.isPending)
    return (
      <Skeleton>
        <SkeletonRows rowCount={1} />
      </Skeleton>
    );
  if (query.isLoadingError) {
    return (
      <Banner
        isAlert
        tone="warning"
        icon="cloud-off-outline"
        message={t('alarms.markersFailed')}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <>
      <StaleDataBanner query={query} />
      <RowGroup>
        {query.data.length === 0 && (
          <ListRow
            icon="shield-check"
            title={t('alarms.noneOpen')}
            subtitle={t('alarms.markersHint')}
          />
        )}
        {query.data.map((marker) => (
          <MarkerRow key={marker.id} marker={marker} />
        ))}
      </RowGroup>
    </>
  );
}
