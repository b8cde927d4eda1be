import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionName } from '../ports/permissions';
import { useServices } from '../services/services';
import { usePermission } from '../services/use-permission';
import { Button } from './button';
import type { IconName } from './icon';
import { Column } from './layout';
import { StateView } from './state-view';

const PERMISSION_ICONS: Record<PermissionName, IconName> = {
  camera: 'camera-outline',
  location: 'map-marker-outline',
};

interface PermissionGateProps {
  name: PermissionName;
  /** Shown before the system prompt, and after a denial. */
  reason: string;
  /** The way to continue without the permission. */
  alternative: ReactNode;
}

export function PermissionGate({
  name,
  reason,
  alternative,
  children,
}: PropsWithChildren<PermissionGateProps>): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { status, requestAccess } = usePermission(name);
  if (status === undefined) return null;
  if (status === 'granted') return children;

  return (
    <StateView
      icon={PERMISSION_ICONS[name]}
      tone={status === 'denied' ? 'warning' : 'primary'}
      title={t(`common.permissions.${name}.${status}`)}
      message={reason}
    >
      <Column gap={10}>
        {status === 'denied' ? (
          <Button
            label={t('common.permissions.openSettings')}
            onPress={() => void permissions.openSettings()}
          />
        ) : (
          <Button label={t('common.permissions.continue')} onPress={() => void requestAccess()} />
        )}
        {alternative}
      </Column>
    </StateView>
  );
}
