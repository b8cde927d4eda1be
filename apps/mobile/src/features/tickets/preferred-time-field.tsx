import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Chip } from '../../ui/chip';
import { DateTimeField } from '../../ui/form/date-time-field';
import type { Field } from '../../ui/form/use-form';
import { Row } from '../../ui/layout';

const PRESET_HOURS = [9, 14];

export function PreferredTimeField({
  field,
  label,
}: {
  field: Field<string>;
  label: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const presetTimes = PRESET_HOURS.map((hour) => setHours(addDays(startOfToday(), 1), hour));
  const presets = [
    { value: '', label: t('tickets.form.anyTime') },
    ...presetTimes.map((time) => ({ value: time.toISOString(), label: formatDateTime(time) })),
  ];

  return (
    <DateTimeField field={field} label={label}>
      <Row wrap gap={8}>
        {presets.map((preset) => (
          <Chip
            key={preset.value}
            role="radio"
            label={preset.label}
            isSelected={preset.value === field.value}
            onPress={() => field.onChange(preset.value)}
          />
        ))}
      </Row>
    </DateTimeField>
  );
}
