import PreviousIcon from '@material-symbols/svg-400/rounded/chevron_left.svg';
import NextIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  addMonths,
  DAYS_PER_WEEK,
  formatLongDate,
  getDateParts,
  getMonthStart,
  getWeekStart,
  listDays,
  toDayKey,
  type DayKey,
} from '../../../../entities/dates';
import { BottomSheet } from '../../../components/BottomSheet';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../styles/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';
import { PickerCell } from './PickerCell';

type MonthProps = { day: DayKey; minDay?: DayKey; onSelect: (day: DayKey) => void };
type Props = MonthProps & { visible: boolean; title: string; onClose: () => void };

/** Always six, so that the arrows stay under the thumb from month to month. */
const WEEK_COUNT = 6;

/** One tap chooses a day and closes the sheet. */
export function DateSheet({ day, minDay, onSelect, ...sheetProps }: Props) {
  function selectDay(selectedDay: DayKey): void {
    onSelect(selectedDay);
    sheetProps.onClose();
  }

  return (
    <BottomSheet {...sheetProps} contentStyle={styles.content}>
      <MonthPicker day={day} minDay={minDay} onSelect={selectDay} />
    </BottomSheet>
  );
}

function MonthPicker({ day: selectedDay, minDay = '', onSelect }: MonthProps) {
  const today = toDayKey(useNow());
  const [month, setMonth] = useState(getMonthStart(selectedDay));
  const { monthName, year } = getDateParts(month);
  const days = listDays(getWeekStart(month), WEEK_COUNT * DAYS_PER_WEEK);
  const getDayColor = (day: DayKey) => (getMonthStart(day) === month ? 'text' : 'textSecondary');

  return (
    <>
      <View style={styles.header}>
        <Text aria-live="polite" variant="headline" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.month}>
          {monthName} {year}
        </Text>
        <IconButton icon={PreviousIcon} label="Previous month" onPress={() => setMonth(addMonths(month, -1))} />
        <IconButton icon={NextIcon} label="Next month" onPress={() => setMonth(addMonths(month, 1))} />
      </View>
      <View aria-hidden style={styles.grid}>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <Text
            key={day}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.column}
          >
            {getDateParts(day).shortWeekdayName}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        {days.map((day) => (
          <PickerCell
            key={day}
            text={String(getDateParts(day).dayOfMonth)}
            accessibilityLabel={formatLongDate(day, today)}
            selected={day === selectedDay}
            color={day === today ? 'accent' : getDayColor(day)}
            disabled={day < minDay}
            onPress={() => onSelect(day)}
            style={styles.column}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.sm },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Just below a seventh, so that rounding never wraps the last column.
  column: { width: '14.28%' },
});
