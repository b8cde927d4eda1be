import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { ALARM_ICONS } from './alarm-labels';
import { useOpenAlarms } from './queries';

/** Leads back to the open alarms of the user, and of those whose emergency contact the user is. */
export function HouseholdAlarmBanners(): ReactElement[] {
  const { t } = useTranslation();
  const alarms = useOpenAlarms().data ?? [];

  return alarms
    .filter(({ isOwn, canHandle }) => isOwn || !canHandle)
    .map(({ id, type, status, isOwn, senderName }) => (
      <Banner
        key={id}
        tone="error"
        icon={ALARM_ICONS[type]}
        title={isOwn ? t('alarms.ownOpen') : t('alarms.needsHelp', { name: senderName })}
        message={`${t(`alarms.typeTitles.${type}`)} · ${t(`alarms.statuses.${status}`)}`}
        action={{ label: t('alarms.view'), onPress: () => router.push(`/alarms/${id}`) }}
      />
    ));
}
