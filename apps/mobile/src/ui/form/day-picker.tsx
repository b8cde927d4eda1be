import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePickerModal } from 'react-native-paper-dates';
import { useFormat } from '../../i18n/use-format';

interface DayPickerProps {
  day: Date | undefined;
  onSelect: (day: Date) => void;
  onClose: () => void;
}

export function DayPicker({ day, onSelect, onClose }: DayPickerProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();

  function handleConfirm({ date }: { date: Date | undefined }): void {
    onClose();
    if (date) onSelect(date);
  }

  return (
    <DatePickerModal
      visible
      mode="single"
      locale={language}
      // The library's floating label is not the input's accessible name, but a placeholder is.
      withDateFormatInLabel={false}
      placeholder={t('common.dateInputFormat')}
      date={day}
      startYear={2000}
      endYear={2099}
      startWeekOnMonday
      onConfirm={handleConfirm}
      onDismiss={onClose}
    />
  );
}
