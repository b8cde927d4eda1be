import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClockTime, useFormat } from '../../i18n/use-format';
import { DateTimePicker } from './date-time-picker';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { PickerBox } from './picker-box';
import type { Field } from './use-form';

interface DateTimeFieldProps extends FieldFrameProps {
  /** An ISO 8601 timestamp, or an empty string. */
  field: Field<string>;
  /** The number of days after today that can be chosen. */
  dayCount?: number;
}

/** `children` appear below the picker, for presets. */
export function DateTimeField({
  field,
  dayCount = 60,
  children,
  ...frameProps
}: PropsWithChildren<DateTimeFieldProps>): ReactElement {
  const { t } = useTranslation();
  const { formatDayWithWeekday } = useFormat();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const time = field.value ? new Date(field.value) : undefined;

  return (
    <FieldFrame error={field.error} {...frameProps}>
      <PickerBox
        label={frameProps.label}
        text={time && `${formatDayWithWeekday(time)} ${formatClockTime(time)}`}
        placeholder={t('common.chooseTime')}
        icon="clock-outline"
        hasError={Boolean(field.error)}
        onPress={() => setIsPickerVisible(true)}
      />
      {children}
      <DateTimePicker
        isVisible={isPickerVisible}
        title={frameProps.label}
        time={time}
        dayCount={dayCount}
        onSelect={(newTime) => field.onChange(newTime.toISOString())}
        onClose={() => setIsPickerVisible(false)}
      />
    </FieldFrame>
  );
}
