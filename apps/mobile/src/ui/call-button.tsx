import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './button';
import { useDialer } from './use-dialer';

export function CallButton({
  name,
  phoneNumber,
}: {
  name: string;
  phoneNumber: string;
}): ReactElement {
  const { t } = useTranslation();
  const dialNumber = useDialer();

  return (
    <IconButton
      icon="phone"
      color="primary"
      background="primaryContainer"
      label={t('common.callPerson', { name })}
      onPress={() => dialNumber(phoneNumber)}
    />
  );
}
