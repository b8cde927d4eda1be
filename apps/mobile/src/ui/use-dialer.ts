import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services';
import { useToast } from './toast';

/** Returns a function that opens the dialer, or shows the number on a device that cannot call. */
export function useDialer(): (phoneNumber: string) => void {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useToast();

  return (phoneNumber) => {
    device.openDialer(phoneNumber).catch(() =>
      showToast({
        icon: 'phone-off-outline',
        tone: 'warning',
        title: phoneNumber,
        message: t('common.dialerUnavailable'),
      }),
    );
  };
}
