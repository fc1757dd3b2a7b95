import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { findNextEntry, listEntriesOnDay, type CalendarEntry } from '../../../../entities/appointments/calendarEntries';
import {
  formatDayAndTime,
  formatLongDate,
  getDayBounds,
  getNearDayName,
  type DayKey,
} from '../../../../entities/dates';
import { EmptyState } from '../../../components/EmptyState';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { SCREEN_PADDING, spacing } from '../../../styles/metrics';
import { useIsShortScreen } from '../useIsShortScreen';
import { AppointmentRow } from './AppointmentRow';

type Props = {
  entries: CalendarEntry[];
  day: DayKey;
  nowMs: number;
  onOpenAppointment: (appointmentId: string) => void;
};

/** On a shorter screen the illustration would push the words out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 720;

function describeFreeDay(entries: CalendarEntry[], day: DayKey, nowMs: number): string {
  const nextEntry = findNextEntry(entries, Math.max(nowMs, getDayBounds(day).endMs));
  return nextEntry
    ? `The next one is ${formatDayAndTime(nextEntry.startMs, nowMs)}.`
    : 'Nothing is planned for this day.';
}

export function DayList({ entries, day, nowMs, onOpenAppointment }: Props) {
  const dayEntries = listEntriesOnDay(entries, day);
  return (
    <>
      <Text role="heading" variant="label" color="textSecondary" style={styles.heading}>
        {[getNearDayName(day, nowMs), formatLongDate(day, nowMs)].filter(Boolean).join(' · ')}
      </Text>
      {/* The rows hold no state, and index keys let another day reuse their views. */}
      {dayEntries.map((entry, index) => (
        <AppointmentRow key={index} entry={entry} day={day} nowMs={nowMs} onOpen={onOpenAppointment} />
      ))}
      {dayEntries.length === 0 && <EmptyDayNotice message={describeFreeDay(entries, day, nowMs)} />}
    </>
  );
}

function EmptyDayNotice({ message }: { message: string }) {
  const { height, fontScale } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const hasRoomForIllustration = height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION;
  return (
    <View style={[styles.notice, isShortScreen && !isLargeText && styles.betweenFloatingButtons]}>
      <EmptyState
        inline
        illustration={hasRoomForIllustration ? 'calendar' : undefined}
        title="No appointments"
        message={message}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_PADDING, paddingTop: 14, paddingBottom: spacing.xs },
  notice: { flexGrow: 1 },
  betweenFloatingButtons: { paddingHorizontal: 56 },
});
