import { addMonths } from 'date-fns/addMonths';
import { setMonth } from 'date-fns/setMonth';
import { setYear } from 'date-fns/setYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button, IconButton } from '../button';
import { Card } from '../card';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Sheet } from '../sheet';
import { Text } from '../text';
import { createStyles, RADII } from '../theme';
import { Touchable } from '../touchable';
import { useAnnouncement } from '../use-announcement';
import { MonthGrid } from './month-grid';
import { Wheel, WheelGroup } from './wheel';

/** The year wheel reaches this far in each direction. */
const MAX_YEAR_OFFSET = 20;

interface MonthProps {
  /** The first day of the month. */
  month: Date;
  onChange: (month: Date) => void;
}

function MonthWheels({ month, onChange }: MonthProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const [firstYear] = useState(month.getFullYear() - MAX_YEAR_OFFSET);

  return (
    <WheelGroup>
      <Wheel
        label={t('common.picker.year')}
        options={Array.from({ length: 2 * MAX_YEAR_OFFSET + 1 }, (_, index) => ({
          value: firstYear + index,
          label: t('common.picker.yearValue', { year: firstYear + index }),
        }))}
        value={month.getFullYear()}
        onChange={(year) => onChange(setYear(month, year))}
      />
      <Wheel
        label={t('common.picker.month')}
        options={Array.from({ length: 12 }, (_, monthIndex) => ({
          value: monthIndex,
          label: formatMonth(setMonth(month, monthIndex)),
        }))}
        value={month.getMonth()}
        onChange={(monthIndex) => onChange(setMonth(month, monthIndex))}
      />
    </WheelGroup>
  );
}

function MonthHeader({
  month,
  onChange,
  onTitlePress,
}: MonthProps & { onTitlePress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = useFormat().formatMonthAndYear(month);
  useAnnouncement(title);

  return (
    <Row>
      <Touchable
        aria-label={title}
        accessibilityHint={t('common.picker.chooseMonth')}
        onPress={onTitlePress}
        style={styles.title}
      >
        <Text variant="title" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Icon name="menu-down" />
      </Touchable>
      <IconButton
        icon="chevron-left"
        label={t('common.picker.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <IconButton
        icon="chevron-right"
        label={t('common.picker.nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}

interface CalendarProps {
  day: Date | undefined;
  onSelect: (day: Date) => void;
}

function Calendar({ day, onSelect }: CalendarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [visibleMonth, setVisibleMonth] = useState(() => startOfMonth(day ?? Date.now()));
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  if (isChoosingMonth) {
    return (
      <>
        <MonthWheels month={visibleMonth} onChange={setVisibleMonth} />
        <Button label={t('common.picker.showDays')} onPress={() => setIsChoosingMonth(false)} />
      </>
    );
  }
  return (
    <Card style={styles.calendar}>
      <MonthHeader
        month={visibleMonth}
        onChange={setVisibleMonth}
        onTitlePress={() => setIsChoosingMonth(true)}
      />
      <MonthGrid month={visibleMonth} selectedDay={day} onSelect={onSelect} />
    </Card>
  );
}

interface DayPickerProps extends CalendarProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

/** A sheet with a month calendar. Selecting a day closes it. */
export function DayPicker({
  isVisible,
  title,
  day,
  onSelect,
  onClose,
}: DayPickerProps): ReactElement {
  function selectDay(newDay: Date): void {
    onClose();
    onSelect(newDay);
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <Calendar day={day} onSelect={selectDay} />
    </Sheet>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  calendar: { padding: 8, gap: 0 },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingLeft: 12,
    borderRadius: RADII.field,
    flexDirection: 'row',
    alignItems: 'center',
  },
}));
