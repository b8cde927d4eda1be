import { usePreventRemove } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../confirmation';

/** Intercepts the Back button, the swipe gesture and Android's back button. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isDiscarding, setIsDiscarding] = useState(false);

  usePreventRemove(isEnabled && !isDiscarding, setBlockedNavigation);

  function discardChanges(): void {
    setIsDiscarding(true);
    setBlockedNavigation(null);
    blockedNavigation?.repeat();
  }

  return (
    <ConfirmationSheet
      isVisible={blockedNavigation !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setBlockedNavigation(null)}
    />
  );
}
