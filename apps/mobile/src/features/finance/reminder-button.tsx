import type { ReminderResult, ReminderScope } from '@homeward/contracts/bills';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { useToast } from '../../ui/toast';
import { useSendReminders } from './queries';

export function ReminderButton({ scope }: { scope: ReminderScope }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const sendReminders = useSendReminders();
  const [isVisible, setIsVisible] = useState(false);

  function closeSheet(): void {
    setIsVisible(false);
  }

  function showResult({ remindedCount, unreachableCount }: ReminderResult): void {
    closeSheet();
    showToast({
      icon: 'bell-ring-outline',
      title: t('finance.reminders.sent', { count: remindedCount }),
      message:
        unreachableCount > 0
          ? t('finance.reminders.unreachable', { count: unreachableCount })
          : t('finance.reminders.limit'),
    });
  }

  return (
    <>
      <Button
        isCompact
        tone="primary"
        icon="bell-ring-outline"
        label={t('finance.reminders.action')}
        onPress={() => setIsVisible(true)}
      />
      <Sheet
        isVisible={isVisible}
        onClose={closeSheet}
        icon="bell-ring-outline"
        title={t('finance.reminders.title')}
        message={t(
          scope.billId ? 'finance.reminders.billMessage' : 'finance.reminders.overdueMessage',
        )}
      >
        <ErrorBanner error={sendReminders.error} />
        <Button
          label={t('finance.reminders.confirm')}
          isLoading={sendReminders.isPending}
          onPress={() => sendReminders.mutate(scope, { onSuccess: showResult })}
        />
        <Button tone="neutral" label={t('common.cancel')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
