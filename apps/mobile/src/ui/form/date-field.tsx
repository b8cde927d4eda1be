import { parseISO } from 'date-fns/parseISO';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePickerModal } from 'react-native-paper-dates';
import { toCalendarDate, useFormat } from '../../i18n/use-format';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { PickerBox } from './picker-box';
import type { Field } from './use-form';

interface DateFieldProps extends FieldFrameProps {
  /** A `YYYY-MM-DD` day, or an empty string. */
  field: Field<string>;
}

/** `children` appear below the picker, for presets. */
export function DateField({
  field,
  children,
  ...frameProps
}: PropsWithChildren<DateFieldProps>): ReactElement {
  const { t } = useTranslation();
  const { language, formatCalendarDate } = useFormat();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function handleConfirm({ date }: { date: Date | undefined }): void {
    setIsPickerVisible(false);
    if (date) field.onChange(toCalendarDate(date));
  }

  return (
    <FieldFrame error={field.error} {...frameProps}>
      <PickerBox
        label={frameProps.label}
        text={field.value ? formatCalendarDate(field.value) : undefined}
        placeholder={t('common.chooseDate')}
        icon="calendar-month-outline"
        hasError={Boolean(field.error)}
        onPress={() => setIsPickerVisible(true)}
      />
      {children}
      {isPickerVisible && (
        <DatePickerModal
          visible
          mode="single"
          locale={language}
          label={frameProps.label}
          date={field.value ? parseISO(field.value) : undefined}
          startYear={2000}
          endYear={2099}
          startWeekOnMonday
          onConfirm={handleConfirm}
          onDismiss={() => setIsPickerVisible(false)}
        />
      )}
    </FieldFrame>
  );
}
