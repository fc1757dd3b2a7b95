import { type Appointment, getResponse, isOpen } from '../appointments/appointment';
import { formatDatedPeriod, formatPlace } from '../appointments/formatting';
import { getLocalAppointments } from '../appointments/localAppointments';
import { getOwnReminderMinutes } from '../appointments/reminderOffset';
import { formatShortDate, MINUTE_MS } from '../dates';
import type { Snapshot } from '../snapshot';
import type { Notice } from './notice';
import { getNotificationSettings } from './settings';

/** Android keeps at most 50 pending triggers and iOS 64. */
export const MAX_TRIGGER_COUNT = 48;

export type Reminder = {
  notice: Notice;
  /** When the reminder is due, in epoch milliseconds. */
  timestamp: number;
  /** When the appointment starts, in epoch milliseconds. */
  startMs: number;
};

type DueTime = { appointment: Appointment; offsetMinutes: number; startMs: number; timestamp: number };

function createReminder({ appointment, offsetMinutes, startMs, timestamp }: DueTime): Reminder {
  // A notice stays on screen, so "Tomorrow" would become wrong at midnight.
  const period = formatDatedPeriod(appointment, timestamp, formatShortDate);
  const body = [period, formatPlace(appointment)].filter(Boolean).join(' · ');
  const notice: Notice = {
    // Equal to the `key` of the server's reminder.
    id: `reminder:${appointment.id}:${Math.floor(startMs / 1000)}:${offsetMinutes}`,
    contentKey: `${appointment.title}\n${body}`,
    kind: 'reminder',
    title: `Reminder: ${appointment.title}`,
    body,
    link: `appointments/${appointment.id}`,
  };
  return { notice, timestamp, startMs };
}

/** Returns the reminders that are due for appointments that have not ended, then the next `MAX_TRIGGER_COUNT` ones. */
export function listReminders(snapshot: Snapshot): Reminder[] {
  const { collections, writes, account, now } = snapshot;
  if (getNotificationSettings(snapshot).disabledKinds.includes('reminder')) return [];

  const dueTimes = [...getLocalAppointments(snapshot).values()]
    .filter((appointment) => isOpen(appointment, now) && getResponse(appointment, account.id) !== 'declined')
    .map((appointment) => {
      const startMs = Date.parse(appointment.start);
      const offsetMinutes = getOwnReminderMinutes(appointment, collections, writes) ?? appointment.reminderMinutes;
      return { appointment, offsetMinutes, startMs, timestamp: startMs - offsetMinutes * MINUTE_MS };
    })
    .sort(
      (first, second) => first.timestamp - second.timestamp || (first.appointment.id < second.appointment.id ? -1 : 1),
    );

  const dueCount = dueTimes.filter(({ timestamp }) => timestamp <= now).length;
  return dueTimes.slice(0, dueCount + MAX_TRIGGER_COUNT).map(createReminder);
}
