import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference, useServices } from '../../services/services';
import { isActiveResident } from '../bindings/binding-rules';
import { useBindingsByPreference } from '../bindings/binding-selection';

/** An action only shows a screen. No link opens a door by itself. */
export function useQuickActions(): void {
  const { t } = useTranslation();
  const { quickActions } = useServices();
  const [, selectBinding] = usePreference('selectedBindingId');
  const residentBinding = useBindingsByPreference().find(isActiveResident);
  const isResident = residentBinding !== undefined;

  const openPath = useEffectEvent((path: string) => {
    if (!residentBinding) return;
    selectBinding(residentBinding.id);
    router.navigate(path);
  });
  useEffect(() => quickActions.subscribeToSelection((path) => openPath(path)), [quickActions]);

  useEffect(() => {
    const actions = [
      { title: t('access.title'), symbol: 'key.fill', path: '/doors?tab=tap' },
      { title: t('qrCodes.label'), symbol: 'qrcode', path: '/doors?tab=qr' },
      { title: t('visitors.add'), symbol: 'person.badge.plus', path: '/visitors/new' },
    ];
    quickActions.setActions(isResident ? actions : []);
  }, [quickActions, t, isResident]);
}
