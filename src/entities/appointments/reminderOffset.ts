import type { Collections } from '../collections';
import { filterWrites, type QueuedWrite } from '../writes';
import { isInScope, type Appointment } from './appointment';

export const REMINDER_PRESETS = [0, 5, 10, 15, 30, 60, 120, 1440];

/** Returns the user's own offset including a queued change, or null when the organiser's applies. */
export function getOwnReminderMinutes(
  appointment: Appointment,
  { appointments, reminderPreferences }: Pick<Collections, 'appointments' | 'reminderPreferences'>,
  writes: readonly QueuedWrite[],
): number | null {
  const latestWrite = filterWrites(writes, 'setOwnReminder')
    .filter(({ status, appointmentId, scope }) => {
      const target = appointments.get(appointmentId);
      return status !== 'failed' && target && isInScope(appointment, target, scope);
    })
    .at(-1);
  if (latestWrite) return latestWrite.reminderMinutes;
  return reminderPreferences.get(appointment.id)?.reminderMinutes ?? null;
}
