import { set } from 'date-fns/set';
import { startOfHour } from 'date-fns/startOfHour';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';
import { formatClockTime, useFormat } from '../../i18n/use-format';
import { Column, Row } from '../layout';
import { DayPicker } from './day-picker';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { PickerBox } from './picker-box';
import type { Field } from './use-form';

interface DateTimeFieldProps extends FieldFrameProps {
  /** An ISO 8601 timestamp, or an empty string. */
  field: Field<string>;
}

/** `children` appear below the pickers, for presets. */
export function DateTimeField({
  field,
  children,
  ...frameProps
}: PropsWithChildren<DateTimeFieldProps>): ReactElement {
  const { t } = useTranslation();
  const { language, formatDay } = useFormat();
  const [visiblePicker, setVisiblePicker] = useState<'day' | 'time' | null>(null);
  const [defaultTime] = useState(() => startOfHour(Date.now()));
  const time = field.value ? new Date(field.value) : defaultTime;
  const clockTime = { hours: time.getHours(), minutes: time.getMinutes() };
  const boxProps = { label: frameProps.label, hasError: Boolean(field.error) };

  function selectTime(day: Date, newClockTime: typeof clockTime): void {
    setVisiblePicker(null);
    field.onChange(set(day, { ...newClockTime, seconds: 0, milliseconds: 0 }).toISOString());
  }

  return (
    <FieldFrame error={field.error} {...frameProps}>
      <Row gap={8} align="stretch">
        <Column fill>
          <PickerBox
            {...boxProps}
            text={field.value ? formatDay(time) : undefined}
            placeholder={t('common.chooseDate')}
            icon="calendar-month-outline"
            onPress={() => setVisiblePicker('day')}
          />
        </Column>
        <Column fill>
          <PickerBox
            {...boxProps}
            text={field.value ? formatClockTime(time) : undefined}
            placeholder={t('common.chooseTime')}
            icon="clock-outline"
            onPress={() => setVisiblePicker('time')}
          />
        </Column>
      </Row>
      {children}
      {visiblePicker === 'day' && (
        <DayPicker
          day={time}
          onSelect={(day) => selectTime(day, clockTime)}
          onClose={() => setVisiblePicker(null)}
        />
      )}
      {visiblePicker === 'time' && (
        <TimePickerModal
          visible
          use24HourClock
          locale={language}
          label={frameProps.label}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('common.done')}
          {...clockTime}
          onConfirm={(newClockTime) => selectTime(time, newClockTime)}
          onDismiss={() => setVisiblePicker(null)}
        />
      )}
    </FieldFrame>
  );
}
