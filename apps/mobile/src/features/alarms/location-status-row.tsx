import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../services/use-permission';
import { ListRow } from '../../ui/list-row';
import { useBinding } from '../bindings/binding-selection';
import { EnableLocationButton } from '../maps/enable-location-button';
import { useOwnPosition } from '../maps/own-position';

export function LocationStatusRow(): ReactElement {
  const { t } = useTranslation();
  const { address } = useBinding();
  const { status } = usePermission('location');
  const position = useOwnPosition();

  if (position) {
    return (
      <ListRow
        icon="crosshairs-gps"
        title={t('alarms.location.ready')}
        subtitle={t('alarms.location.readyHint')}
      />
    );
  }
  if (status === undefined || status === 'granted') {
    return (
      <ListRow
        icon="crosshairs"
        tone="info"
        title={t('maps.locating')}
        subtitle={t('alarms.location.locatingHint')}
      />
    );
  }
  return (
    <ListRow
      icon="crosshairs-off"
      tone="warning"
      title={t('alarms.location.off')}
      subtitle={address ? t('alarms.location.offHint') : t('alarms.location.staffOffHint')}
      trailing={<EnableLocationButton isCompact tone="primary" />}
    />
  );
}
