import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { useToast } from '../../ui/toast';
import { useBinding } from '../bindings/binding-selection';

export function SharePassButton({ url, label }: { url: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { compound } = useBinding();
  const showToast = useToast();

  function sharePass(): void {
    sharing.shareText(t('visitors.shareText', { compoundName: compound.name, url })).catch(() =>
      showToast({
        icon: 'alert-circle-outline',
        tone: 'error',
        title: t('visitors.shareFailed'),
      }),
    );
  }

  return <Button fill icon="share-variant" label={label} onPress={sharePass} />;
}
