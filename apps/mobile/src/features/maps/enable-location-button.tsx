import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { usePermission } from '../../services/use-permission';
import { Button, type ButtonProps } from '../../ui/button';

/** Shows the system prompt, or opens the system settings after a denial. */
export function EnableLocationButton(
  buttonProps: Pick<ButtonProps, 'tone' | 'isCompact'>,
): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { status, requestAccess } = usePermission('location');

  return status === 'denied' ? (
    <Button
      {...buttonProps}
      label={t('maps.openSettings')}
      onPress={() => void permissions.openSettings()}
    />
  ) : (
    <Button
      {...buttonProps}
      label={t('maps.enableLocation')}
      onPress={() => void requestAccess()}
    />
  );
}
