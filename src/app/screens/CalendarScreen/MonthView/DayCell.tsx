import { createContext, useContext } from 'react';
import { Pressable, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { isAttended, listEntriesOnDay, type CalendarEntry } from '../../../../entities/appointments/calendarEntries';
import { formatLongDate, isWeekend, type DayKey } from '../../../../entities/dates';
import { formatCount } from '../../../../entities/text';
import { MIN_TOUCH_TARGET, radius } from '../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { DayNumber, type DayAppearance } from '../DayNumber';

/** The props that react-native-calendars passes to its `dayComponent`. */
type Props = {
  date?: DateData;
  marking?: { selected?: boolean };
  /** `disabled` for the days of the adjacent months. */
  state?: string;
  onPress?: (date?: DateData) => void;
};

const DOT_SIZE = 5;
const MAX_DOT_COUNT = 4;

/** Carries what the library has no prop for. */
export const DayCellContext = createContext<{ entries: CalendarEntry[]; today: DayKey }>({ entries: [], today: '' });

function getAppearance(isSelected: boolean, isToday: boolean, isMuted: boolean): DayAppearance {
  if (isSelected) return isToday ? 'selectedToday' : 'selected';
  if (isToday) return 'today';
  return isMuted ? 'muted' : 'regular';
}

export function DayCell({ date, marking, state, onPress }: Props) {
  const styles = useStyles();
  const { colors, getSwatch } = useTheme();
  const { entries, today } = useContext(DayCellContext);
  if (!date) return null;

  const day = date.dateString;
  const dayEntries = listEntriesOnDay(entries, day);
  const isSelected = marking?.selected ?? false;
  const label = `${formatLongDate(day, today)}, ${formatCount(dayEntries.length, 'appointment')}`;

  return (
    <Pressable
      role="button"
      aria-label={isSelected ? `${label}, selected` : label}
      onPress={() => onPress?.(date)}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <DayNumber
        dayOfMonth={date.day}
        appearance={getAppearance(isSelected, day === today, state === 'disabled' || isWeekend(day))}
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
}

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
