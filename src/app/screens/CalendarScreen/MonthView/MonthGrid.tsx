import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import type { DayKey } from '../../../../entities/dates';
import { Text } from '../../../components/Text';
import { calendarTheme } from '../../../styles/libraryThemes';
import { spacing } from '../../../styles/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';
import { DayCell, DayCellContext, type DayCellContextValue } from './DayCell';

type Props = DayCellContextValue & { month: DayKey };

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const MONDAY = 1;

const MemoizedCalendar = memo(Calendar);

/** The library reads `month` once, so another month needs another `key`. */
export const MonthGrid = memo(function MonthGrid({ month, ...cellContext }: Props) {
  return (
    <DayCellContext value={cellContext}>
      <MemoizedCalendar
        current={month}
        firstDay={MONDAY}
        customHeader={WeekdayRow}
        dayComponent={DayCell}
        theme={calendarTheme}
        style={styles.calendar}
      />
    </DayCellContext>
  );
});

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
