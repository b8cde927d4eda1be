import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { useNotification } from './queries';
import { useOpenNotification } from './use-open-notification';

/** The target of an emailed link. It gives way to the notification's subject. */
export function NotificationLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const { notificationId } = useLocalSearchParams<{ notificationId: string }>();
  const notificationQuery = useNotification(notificationId);
  const openNotification = useOpenNotification('dismissTo');
  const notification = notificationQuery.data;

  const openSubject = useEffectEvent(() => {
    if (notification) openNotification(notification);
  });
  useEffect(() => openSubject(), [notification?.id]);

  return (
    <Screen title={t('notifications.title')}>
      <QueryContent query={notificationQuery}>{() => null}</QueryContent>
    </Screen>
  );
}
