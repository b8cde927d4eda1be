import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { useDialer } from './use-dialer';

interface CallPersonButtonProps {
  name: string | null;
  phoneNumber: string;
}

export function CallPersonButton({ name, phoneNumber }: CallPersonButtonProps): ReactElement {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  return (
    <Button
      tone="primary"
      icon="phone"
      label={t('common.call')}
      accessibilityLabel={t('common.callPerson', { name: name ?? phoneNumber })}
      onPress={() => dialNumber(phoneNumber)}
    />
  );
}
