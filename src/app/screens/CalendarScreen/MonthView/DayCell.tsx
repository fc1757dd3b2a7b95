import { StyleSheet, View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';

import { isWeekend } from '../../../../entities/dates';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_TARGET, radius } from '../../../styles/metrics';
import { DayNumber, type DayAppearance } from '../DayNumber';

export type DayMarking = NonNullable<CalendarProps['markedDates']>[string];

type Props = {
  date?: DateData;
  marking?: DayMarking;
  /** The library sets `disabled` for the days of the adjacent months. */
  state?: string;
  onPress?: (date?: DateData) => void;
};

const DOT_SIZE = 5;

function getAppearance({ selected, today }: DayMarking, isMuted: boolean): DayAppearance {
  if (selected) return today ? 'selectedToday' : 'selected';
  if (today) return 'today';
  return isMuted ? 'muted' : 'regular';
}

export function DayCell({ date, marking, state, onPress }: Props) {
  if (!date || !marking) return null;

  const isMuted = state === 'disabled' || isWeekend(date.dateString);
  return (
    <Touchable
      aria-label={marking.selected ? `${marking.accessibilityLabel}, selected` : marking.accessibilityLabel}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      <DayNumber dayOfMonth={date.day} appearance={getAppearance(marking, isMuted)} />
      <View style={styles.dots}>
        {marking.dots?.map(({ color }, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: color }]} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
  },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 3 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
});
