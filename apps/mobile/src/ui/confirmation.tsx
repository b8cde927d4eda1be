import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutation } from '@tanstack/react-query';
import { ErrorBanner } from './banner';
import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { Sheet } from './sheet';
import { useToast } from './toast';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
}

interface ConfirmationSheetProps extends Confirmation {
  isVisible: boolean;
  isPending?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmationSheet(props: ConfirmationSheetProps): ReactElement {
  const {
    confirmLabel,
    cancelLabel,
    isPending,
    error,
    onConfirm,
    icon = 'alert-outline',
    ...sheetProps
  } = props;
  const { t } = useTranslation();
  return (
    <Sheet icon={icon} tone="error" {...sheetProps}>
      <ErrorBanner error={error} />
      <Button tone="solidError" label={confirmLabel} isLoading={isPending} onPress={onConfirm} />
      <Button
        tone="neutral"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}

interface ConfirmedButtonProps extends Omit<ButtonProps, 'onPress'> {
  confirmation: Confirmation;
  onConfirm: () => Promise<unknown>;
  successMessage?: string;
}

/** A destructive action. It asks first, and shows its progress or failure in the sheet. */
export function ConfirmedButton(props: ConfirmedButtonProps): ReactElement {
  const { confirmation, onConfirm, successMessage, tone = 'error', ...buttonProps } = props;
  const showToast = useToast();
  const [isVisible, setIsVisible] = useState(false);

  const mutation = useMutation({
    mutationFn: () => onConfirm(),
    onSuccess() {
      setIsVisible(false);
      if (successMessage) showToast({ title: successMessage });
    },
  });

  function openSheet(): void {
    mutation.reset();
    setIsVisible(true);
  }

  return (
    <>
      <Button tone={tone} onPress={openSheet} {...buttonProps} />
      <ConfirmationSheet
        {...confirmation}
        isVisible={isVisible}
        isPending={mutation.isPending}
        error={mutation.error}
        onConfirm={mutation.mutate}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
