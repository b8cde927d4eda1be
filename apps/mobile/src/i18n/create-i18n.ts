import { createInstance, type i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand';
import type { Device } from '../ports/device';
import type { Preferences } from '../services/stores';
import { subscribeToAppState } from '../services/use-is-app-active';
import { CATALOG } from './catalog';
import { selectLanguage } from './messages';

export async function createI18n(
  preferenceStore: StoreApi<Preferences>,
  device: Device,
): Promise<I18n> {
  const i18n = createInstance();

  function getLanguage(): string {
    return preferenceStore.getState().language ?? device.getLanguage();
  }

  function applyLanguage(): void {
    if (i18n.language !== getLanguage()) void i18n.changeLanguage(getLanguage());
  }

  await i18n.init({
    lng: getLanguage(),
    resources: {
      zh: { translation: selectLanguage(CATALOG, 'zh') },
      en: { translation: selectLanguage(CATALOG, 'en') },
    },
    // React Native renders text as text, so HTML escaping would only show entities.
    interpolation: { escapeValue: false },
  });
  preferenceStore.subscribe(applyLanguage);
  // Android changes its language without restarting the app.
  subscribeToAppState(applyLanguage);
  return i18n;
}
