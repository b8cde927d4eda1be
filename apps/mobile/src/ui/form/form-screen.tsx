import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../banner';
import { Button } from '../button';
import { ButtonRow, Screen } from '../screen';
import type { Tone } from '../theme';
import { DiscardGuard } from './discard-guard';
import { FieldError } from './field-frame';
import { FormScrollContent } from './form-scroll-content';
import type { FormStatus } from './use-form';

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
      <FormScrollContent form={form}>{children}</FormScrollContent>
      <DiscardGuard isEnabled={form.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
