import { usePreventRemove } from 'expo-router';
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ErrorBanner } from '../banner';
import { Button } from '../button';
import { ConfirmationSheet } from '../confirmation';
import { ButtonRow, Screen, ScrollContent } from '../screen';
import type { Tone } from '../theme';
import { FieldError } from './field-frame';
import type { FormStatus } from './use-form';

/** Intercepts the Back button, the swipe gesture and Android's back button. */
function DiscardGuard({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isDiscarding, setIsDiscarding] = useState(false);

  usePreventRemove(isEnabled && !isDiscarding, (navigation) => {
    Keyboard.dismiss();
    setBlockedNavigation(navigation);
  });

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

interface FormScreenProps {
  title: string;
  /** Its `onSubmit` can navigate away: the discard confirmation is off while it runs. */
  form: FormStatus;
  submitLabel: string;
  submitTone?: Tone;
  secondaryAction?: ReactNode;
}

export function FormScreen(props: PropsWithChildren<FormScreenProps>): ReactElement {
  const { title, form, submitLabel, submitTone, secondaryAction, children } = props;
  const { t } = useTranslation();

  const footer = (
    <>
      {form.hasFieldErrors ? (
        <FieldError error={t('common.checkFields')} />
      ) : (
        <ErrorBanner error={form.submitError} />
      )}
      <ButtonRow>
        {secondaryAction}
        <Button
          fill
          tone={submitTone}
          label={submitLabel}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <ScrollContent>{children}</ScrollContent>
      <DiscardGuard isEnabled={form.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
