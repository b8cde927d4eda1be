import {
  VERIFICATION_CODE_LENGTH,
  VERIFICATION_CODE_RESEND_DELAY_MS,
} from '@homeward/contracts/verification-codes';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/api-error';
import { useCurrentTime } from '../../services/use-current-time';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { useToast } from '../../ui/toast';
import { CodeField } from './code-field';

type SendCode = () => Promise<unknown>;

interface CodeEntryProps {
  submitLabel: string;
  submitCode: (code: string) => Promise<unknown>;
  resendCode: SendCode;
  /** Another way to receive the code. It shares the resend delay. */
  otherChannel?: { label: string; sendCode: SendCode };
}

function ResendButtons({
  resendCode,
  otherChannel,
}: Pick<CodeEntryProps, 'resendCode' | 'otherChannel'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const currentTime = useCurrentTime();
  const [sentAt, setSentAt] = useState(currentTime);
  const resend = useMutation({
    mutationFn: (sendCode: SendCode) => sendCode(),
    onSuccess() {
      setSentAt(Date.now());
      showToast({ title: t('verificationCodes.resent') });
    },
  });

  const elapsedMs = Math.max(0, currentTime - sentAt);
  const seconds = Math.ceil((VERIFICATION_CODE_RESEND_DELAY_MS - elapsedMs) / 1000);
  const isDisabled = seconds > 0 || resend.isPending;
  const label =
    seconds > 0
      ? t('verificationCodes.resendCountdown', { seconds })
      : t('verificationCodes.resend');

  return (
    <Column>
      <ErrorBanner error={resend.error} />
      <Button
        isCompact
        tone="plain"
        label={label}
        isDisabled={isDisabled}
        onPress={() => resend.mutate(resendCode)}
      />
      {otherChannel && (
        <Button
          isCompact
          tone="plain"
          label={otherChannel.label}
          isDisabled={isDisabled}
          onPress={() => resend.mutate(otherChannel.sendCode)}
        />
      )}
    </Column>
  );
}

/** Asks for a code that was just sent, and submits it as soon as the last digit is entered. */
export function CodeEntry({
  submitLabel,
  submitCode,
  ...resendProps
}: CodeEntryProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const submission = useMutation({ mutationFn: (enteredCode: string) => submitCode(enteredCode) });

  function handleChange(newCode: string): void {
    if (submission.isPending) return;
    setCode(newCode);
    submission.reset();
    if (newCode.length === VERIFICATION_CODE_LENGTH) submission.mutate(newCode);
  }

  return (
    <Column gap={16}>
      <CodeField
        code={code}
        onChange={handleChange}
        error={submission.error ? t(`errors.${getErrorCode(submission.error)}`) : undefined}
      />
      <Button
        label={submitLabel}
        isDisabled={code.length < VERIFICATION_CODE_LENGTH}
        isLoading={submission.isPending}
        onPress={() => submission.mutate(code)}
      />
      <ResendButtons {...resendProps} />
    </Column>
  );
}
