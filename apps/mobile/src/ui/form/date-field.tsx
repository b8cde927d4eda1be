import { parseISO } from 'date-fns/parseISO';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate, useFormat } from '../../i18n/use-format';
import { DayPicker } from './day-picker';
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
  const { formatCalendarDate } = useFormat();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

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
      <DayPicker
        isVisible={isPickerVisible}
        title={frameProps.label}
        day={field.value ? parseISO(field.value) : undefined}
        onSelect={(day) => field.onChange(toCalendarDate(day))}
        onClose={() => setIsPickerVisible(false)}
      />
    </FieldFrame>
  );
}
