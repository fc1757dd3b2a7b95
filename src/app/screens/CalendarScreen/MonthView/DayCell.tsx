import { createContext, memo, useContext } from 'react';
import { Pressable, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { isAttended, listEntriesOnDay, type CalendarEntry } from '../../../../entities/appointments/calendarEntries';
import { formatLongDate, getDateParts, isWeekend, type DayKey } from '../../../../entities/dates';
import { formatCount } from '../../../../entities/text';
import { MIN_TOUCH_TARGET, radius } from '../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { DayNumber, type DayAppearance } from '../DayNumber';

/** The props that react-native-calendars passes to its `dayComponent`. */
type Props = {
  date?: DateData;
  /** `disabled` for the days of the adjacent months. */
  state?: string;
};

export type DayCellContextValue = {
  entries: CalendarEntry[];
  today: DayKey;
  selectedDay: DayKey;
  onSelectDay: (day: DayKey) => void;
};

type DayButtonProps = Omit<DayCellContextValue, 'selectedDay'> & {
  day: DayKey;
  isSelected: boolean;
  isOutsideMonth: boolean;
};

const DOT_SIZE = 5;
const MAX_DOT_COUNT = 4;

/** Bypasses the library, which renders its whole grid again when one of its props changes. */
export const DayCellContext = createContext<DayCellContextValue | null>(null);

function getAppearance(isSelected: boolean, isToday: boolean, isMuted: boolean): DayAppearance {
  if (isSelected) return isToday ? 'selectedToday' : 'selected';
  if (isToday) return 'today';
  return isMuted ? 'muted' : 'regular';
}

export function DayCell({ date, state }: Props) {
  const context = useContext(DayCellContext);
  if (!date || !context) return null;

  const { selectedDay, ...buttonProps } = context;
  // `dateString` is the cell's day in every time zone; `timestamp` is midnight UTC.
  const day = date.dateString;
  return (
    <DayButton {...buttonProps} day={day} isSelected={day === selectedDay} isOutsideMonth={state === 'disabled'} />
  );
}

const DayButton = memo(function DayButton({
  entries,
  today,
  day,
  isSelected,
  isOutsideMonth,
  onSelectDay,
}: DayButtonProps) {
  const styles = useStyles();
  const { colors, getSwatch } = useTheme();
  const dayEntries = listEntriesOnDay(entries, day);
  const label = `${formatLongDate(day, today)}, ${formatCount(dayEntries.length, 'appointment')}`;

  return (
    <Pressable
      role="button"
      aria-label={isSelected ? `${label}, selected` : label}
      onPress={() => onSelectDay(day)}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <DayNumber
        dayOfMonth={getDateParts(day).dayOfMonth}
        appearance={getAppearance(isSelected, day === today, isOutsideMonth || isWeekend(day))}
      />
      <View style={styles.dots}>
        {dayEntries.slice(0, MAX_DOT_COUNT).map((entry, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { backgroundColor: isAttended(entry) ? getSwatch(entry.title).marker : colors.switchTrack },
            ]}
          />
        ))}
      </View>
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    alignSelf: 'stretch',
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
  },
  pressed: { backgroundColor: colors.pressed },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 3 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
}));
