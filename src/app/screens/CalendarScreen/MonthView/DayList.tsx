import { StyleSheet } from 'react-native';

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
import { SCREEN_PADDING, spacing } from '../../../styles/metrics';
import { AppointmentRow } from './AppointmentRow';

type Props = {
  entries: CalendarEntry[];
  day: DayKey;
  nowMs: number;
  onOpenAppointment: (appointmentId: string) => void;
};

function describeFreeDay(entries: CalendarEntry[], day: DayKey, nowMs: number): string {
  const nextEntry = findNextEntry(entries, Math.max(nowMs, getDayBounds(day).endMs));
  return nextEntry
    ? `The next one is ${formatDayAndTime(nextEntry.startMs, nowMs)}.`
    : 'New appointments appear here as soon as they are planned.';
}

export function DayList({ entries, day, nowMs, onOpenAppointment }: Props) {
  const dayEntries = listEntriesOnDay(entries, day);
  return (
    <>
      <Text role="heading" variant="label" color="textSecondary" style={styles.heading}>
        {[getNearDayName(day, nowMs), formatLongDate(day, nowMs)].filter(Boolean).join(' · ')}
      </Text>
      {dayEntries.map((entry) => (
        <AppointmentRow key={entry.id} entry={entry} day={day} nowMs={nowMs} onOpen={onOpenAppointment} />
      ))}
      {dayEntries.length === 0 && (
        <EmptyState
          inline
          illustration="calendar"
          title="No appointments"
          message={describeFreeDay(entries, day, nowMs)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_PADDING, paddingTop: 14, paddingBottom: spacing.xs },
});
