import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import type { CalendarEntry } from '../../../../entities/appointments/calendarEntries';
import type { DayKey } from '../../../../entities/dates';
import { Text } from '../../../components/Text';
import { calendarTheme } from '../../../styles/libraryThemes';
import { spacing } from '../../../styles/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';
import { DayCell, DayCellContext } from './DayCell';

type Props = {
  entries: CalendarEntry[];
  month: DayKey;
  selectedDay: DayKey;
  today: DayKey;
  onSelectDay: (day: DayKey) => void;
};

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const MONDAY = 1;

export function MonthGrid({ entries, month, selectedDay, today, onSelectDay }: Props) {
  const cellContext = useMemo(() => ({ entries, today }), [entries, today]);
  // `dateString` is the tapped day in every time zone; `timestamp` is midnight UTC.
  const selectDate = useCallback((date: DateData) => onSelectDay(date.dateString), [onSelectDay]);

  return (
    <DayCellContext value={cellContext}>
      <Calendar
        // Despite its name, the library follows changes of this prop.
        initialDate={month}
        firstDay={MONDAY}
        disableMonthChange
        markedDates={{ [selectedDay]: { selected: true } }}
        onDayPress={selectDate}
        customHeader={WeekdayRow}
        dayComponent={DayCell}
        theme={calendarTheme}
        style={styles.calendar}
      />
    </DayCellContext>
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
