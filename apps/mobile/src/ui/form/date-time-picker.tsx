import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { roundToNearestHours } from 'date-fns/roundToNearestHours';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfToday } from 'date-fns/startOfToday';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../button';
import type { Option } from '../chip';
import { Sheet, type SheetProps } from '../sheet';
import { Wheel, WheelGroup } from './wheel';

interface DateTimeWheelsProps {
  /** Without it, the wheels start at the next full hour. */
  time: Date | undefined;
  /** The number of days after today that can be chosen. */
  dayCount: number;
  onSelect: (time: Date) => void;
}

/** The range grows to include `initialTime`. */
function listDays(initialTime: Date, dayCount: number): Date[] {
  const today = startOfToday();
  return eachDayOfInterval({
    start: min([initialTime, today]),
    end: max([initialTime, addDays(today, dayCount)]),
  });
}

function DateTimeWheels({ time, dayCount, onSelect }: DateTimeWheelsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayWithWeekday } = useFormat();
  const [initialTime] = useState(
    () => time ?? roundToNearestHours(Date.now(), { roundingMethod: 'ceil' }),
  );
  const [dayStartTime, setDayStartTime] = useState(startOfDay(initialTime).getTime());
  const [hours, setHours] = useState(initialTime.getHours());
  const [minutes, setMinutes] = useState(initialTime.getMinutes());
  const dayOptions = useMemo(
    () =>
      listDays(initialTime, dayCount).map((day) => ({
        value: day.getTime(),
        label: formatDayWithWeekday(day),
      })),
    [initialTime, dayCount, formatDayWithWeekday],
  );

  function listClockOptions(unit: 'hour' | 'minute', length: number): Option<number>[] {
    return Array.from({ length }, (_, value) => ({
      value,
      label: t(`common.picker.${unit}Value`, { value: String(value).padStart(2, '0') }),
    }));
  }

  return (
    <>
      <WheelGroup>
        <Wheel
          flex={2.4}
          label={t('common.picker.day')}
          options={dayOptions}
          value={dayStartTime}
          onChange={setDayStartTime}
        />
        <Wheel
          label={t('common.picker.hour')}
          options={listClockOptions('hour', 24)}
          value={hours}
          onChange={setHours}
        />
        <Wheel
          label={t('common.picker.minute')}
          options={listClockOptions('minute', 60)}
          value={minutes}
          onChange={setMinutes}
        />
      </WheelGroup>
      <Button
        label={t('common.done')}
        onPress={() => onSelect(set(dayStartTime, { hours, minutes }))}
      />
    </>
  );
}

/** A sheet with day, hour and minute wheels. Done selects the time and closes it. */
export function DateTimePicker({
  time,
  dayCount,
  onSelect,
  ...sheetProps
}: DateTimeWheelsProps & SheetProps): ReactElement {
  function selectTime(newTime: Date): void {
    sheetProps.onClose();
    onSelect(newTime);
  }

  return (
    <Sheet {...sheetProps}>
      <DateTimeWheels time={time} dayCount={dayCount} onSelect={selectTime} />
    </Sheet>
  );
}
