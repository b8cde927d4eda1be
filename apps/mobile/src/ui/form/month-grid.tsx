import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isToday } from 'date-fns/isToday';
import { previousMonday } from 'date-fns/previousMonday';
import type { ReactElement } from 'react';
import { toCalendarDate, useFormat } from '../../i18n/use-format';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { createStyles, RADII, type Tone, TONES, useAppTheme } from '../theme';
import { Touchable } from '../touchable';

/** Every month has this many rows, so that the grid's height never changes. */
const WEEK_COUNT = 6;

interface MonthGridProps {
  /** The first day of the month. */
  month: Date;
  selectedDay: Date | undefined;
  onSelect: (day: Date) => void;
}

function listWeekDays(monday: Date): Date[] {
  return Array.from({ length: 7 }, (_, index) => addDays(monday, index));
}

function getDayTone(day: Date, isSelected: boolean): Tone {
  if (isSelected) return 'solid';
  return isToday(day) ? 'primary' : 'surface';
}

function DayCell({
  day,
  month,
  selectedDay,
  onSelect,
}: MonthGridProps & { day: Date }): ReactElement {
  const { formatCalendarDate } = useFormat();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const isSelected = selectedDay !== undefined && isSameDay(day, selectedDay);
  const isMuted = !isSelected && !isSameMonth(day, month);
  const { foreground, background } = TONES[getDayTone(day, isSelected)];

  return (
    <Touchable
      role="radio"
      aria-label={formatCalendarDate(toCalendarDate(day))}
      aria-checked={isSelected}
      onPress={() => onSelect(day)}
      style={[styles.cell, styles.day, { backgroundColor: colors[background] }]}
    >
      <Text
        variant={isMuted ? 'caption' : 'bodyStrong'}
        color={isMuted ? 'onSurfaceVariant' : foreground}
        isTabular
        maxFontSizeMultiplier={1.3}
      >
        {day.getDate()}
      </Text>
    </Touchable>
  );
}

export function MonthGrid(props: MonthGridProps): ReactElement {
  const { formatWeekdayInitial } = useFormat();
  const styles = useStyles();
  const firstMonday = previousMonday(props.month);

  return (
    <Column>
      <Row aria-hidden style={styles.weekdays}>
        {listWeekDays(firstMonday).map((day) => (
          <Text
            key={day.getDay()}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {formatWeekdayInitial(day)}
          </Text>
        ))}
      </Row>
      {Array.from({ length: WEEK_COUNT }, (_, weekIndex) => (
        <Row key={weekIndex}>
          {listWeekDays(addWeeks(firstMonday, weekIndex)).map((day) => (
            <DayCell key={day.getDay()} day={day} {...props} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  weekdays: { paddingVertical: 4 },
  cell: { flex: 1 },
  day: {
    height: sizes.iconBox,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
