import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { useErrorToast } from '../../ui/use-error-toast';
import { useBinding } from '../bindings/binding-selection';

export function SharePassButton({ url, label }: { url: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { compound } = useBinding();
  const showErrorToast = useErrorToast();

  function sharePass(): void {
    const text = t('visitors.shareText', { compoundName: compound.name, url });
    sharing.shareText(text).catch(showErrorToast);
  }

  return <Button fill icon="share-variant" label={label} onPress={sharePass} />;
}
