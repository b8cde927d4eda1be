import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../button';
import { Sheet } from '../sheet';

/** A form's secondary action. `children` show the form's content as residents will see it. */
export function PreviewButton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <Button tone="primary" label={t('publishing.preview')} onPress={() => setIsVisible(true)} />
      <Sheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={t('publishing.previewTitle')}
      >
        {children}
        <Button
          tone="neutral"
          label={t('common.discard.cancel')}
          onPress={() => setIsVisible(false)}
        />
      </Sheet>
    </>
  );
}
