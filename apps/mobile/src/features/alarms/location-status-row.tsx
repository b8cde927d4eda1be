import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { usePermission } from '../../services/use-permission';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { useBinding } from '../bindings/binding-selection';
import { useOwnPosition } from '../maps/own-position';

export function LocationStatusRow(): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { address } = useBinding();
  const { status, requestAccess } = usePermission('location');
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
  const enableLocation = status === 'denied' ? permissions.openSettings : requestAccess;
  return (
    <ListRow
      icon="crosshairs-off"
      tone="warning"
      title={t('alarms.location.off')}
      subtitle={address ? t('alarms.location.offHint') : t('alarms.location.staffOffHint')}
      trailing={
        <Button
          isCompact
          tone="primary"
          label={t(`alarms.location.actions.${status}`)}
          onPress={() => void enableLocation()}
        />
      }
    />
  );
}
