import type { ReactElement } from 'react';
import { DatePickerModal } from 'react-native-paper-dates';
import { useFormat } from '../../i18n/use-format';

interface DayPickerProps {
  label: string;
  day: Date | undefined;
  onSelect: (day: Date) => void;
  onClose: () => void;
}

export function DayPicker({ label, day, onSelect, onClose }: DayPickerProps): ReactElement {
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
      label={label}
      date={day}
      startYear={2000}
      endYear={2099}
      startWeekOnMonday
      onConfirm={handleConfirm}
      onDismiss={onClose}
    />
  );
}
