import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../api/api-error';
import { useToast } from './toast';

/** Returns a function that reports the failure of a control that has no room for a banner. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useToast();

  return (error) =>
    showToast({
      icon: 'alert-circle-outline',
      tone: 'error',
      title: t('common.actionFailed'),
      message: t(`errors.${getErrorCode(error)}`),
    });
}
