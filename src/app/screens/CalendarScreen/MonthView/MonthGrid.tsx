import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { isAttended, listEntriesOnDay, type CalendarEntry } from '../../../../entities/appointments/calendarEntries';
import { DAYS_PER_WEEK, formatLongDate, getWeekStart, listDays, type DayKey } from '../../../../entities/dates';
import { formatCount } from '../../../../entities/text';
import { Text } from '../../../components/Text';
import { calendarTheme } from '../../../styles/libraryThemes';
import { spacing } from '../../../styles/metrics';
import { useTheme, type Theme } from '../../../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';
import { DayCell, type DayMarking } from './DayCell';

type Props = {
  entries: CalendarEntry[];
  month: DayKey;
  selectedDay: DayKey;
  today: DayKey;
  onSelectDay: (day: DayKey) => void;
};

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const MONDAY = 1;
const MAX_WEEK_COUNT = 6;
const MAX_DOT_COUNT = 4;

function createMarking(dayEntries: CalendarEntry[], day: DayKey, today: DayKey, theme: Theme): DayMarking {
  return {
    today: day === today,
    accessibilityLabel: `${formatLongDate(day, today)}, ${formatCount(dayEntries.length, 'appointment')}`,
    dots: dayEntries.slice(0, MAX_DOT_COUNT).map((entry) => ({
      color: isAttended(entry) ? theme.getSwatch(entry.title).marker : theme.colors.switchTrack,
    })),
  };
}

export function MonthGrid({ entries, month, selectedDay, today, onSelectDay }: Props) {
  const theme = useTheme();
  const markings = useMemo(() => {
    const days = listDays(getWeekStart(month), MAX_WEEK_COUNT * DAYS_PER_WEEK);
    return Object.fromEntries(
      days.map((day) => [day, createMarking(listEntriesOnDay(entries, day), day, today, theme)]),
    );
  }, [entries, month, today, theme]);
  // `dateString` is the tapped day in every time zone; `timestamp` is midnight UTC.
  const selectDate = useCallback((date: DateData) => onSelectDay(date.dateString), [onSelectDay]);

  return (
    <Calendar
      // The library reads `current` only when it mounts.
      key={month}
      current={month}
      firstDay={MONDAY}
      disableMonthChange
      markedDates={{ ...markings, [selectedDay]: { ...markings[selectedDay], selected: true } }}
      onDayPress={selectDate}
      customHeader={WeekdayRow}
      dayComponent={DayCell}
      theme={calendarTheme}
      style={styles.calendar}
    />
  );
}

function WeekdayRow() {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_INITIALS.map((initial, index) => (
        <Text
          key={index}
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.weekday}
        >
          {initial}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: spacing.sm, paddingRight: spacing.sm, paddingBottom: spacing.xs },
  weekdays: { flexDirection: 'row', paddingVertical: 2 },
  weekday: { flex: 1 },
});
