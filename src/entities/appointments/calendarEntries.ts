import { getDayBounds, MINUTE_MS, MINUTES_PER_DAY, toDayKey, type DayKey } from '../dates';
import { getResponse, type InvitationResponse, type LocalAppointment, type Series } from './appointment';

/** An appointment with the values that the views compare many times, parsed once. */
export type CalendarEntry = LocalAppointment & {
  startMs: number;
  endMs: number;
  ownResponse: InvitationResponse | undefined;
};

export type TimeSpan = { startMs: number; endMs: number };

/** This close to its start, the next appointment replaces a running one on the card. */
const IMMINENT_MS = 15 * MINUTE_MS;

function createCalendarEntry(appointment: LocalAppointment, userId: string): CalendarEntry {
  return {
    ...appointment,
    startMs: Date.parse(appointment.start),
    endMs: Date.parse(appointment.end),
    ownResponse: getResponse(appointment, userId),
  };
}

/** Returns the entries ordered by start, which the other functions of this module rely on. */
export function createCalendarEntries(appointments: Iterable<LocalAppointment>, userId: string): CalendarEntry[] {
  return Array.from(appointments, (appointment) => createCalendarEntry(appointment, userId)).sort(
    (first, second) => first.startMs - second.startMs || first.endMs - second.endMs || (first.id < second.id ? -1 : 1),
  );
}

/** Whether the user is expected there: the appointment is neither cancelled nor declined. */
export function isAttended(entry: CalendarEntry): boolean {
  return entry.status !== 'cancelled' && entry.ownResponse !== 'declined';
}

export function lastsFullDay({ startMs, endMs }: TimeSpan): boolean {
  return endMs - startMs >= MINUTES_PER_DAY * MINUTE_MS;
}

/** Ends are exclusive: an entry that ends when `span` starts does not overlap it. */
export function listOverlappingEntries(entries: readonly CalendarEntry[], span: TimeSpan): CalendarEntry[] {
  return entries.filter(({ startMs, endMs }) => startMs < span.endMs && endMs > span.startMs);
}

export function listEntriesOnDay(entries: readonly CalendarEntry[], day: DayKey): CalendarEntry[] {
  return listOverlappingEntries(entries, getDayBounds(day));
}

/** Returns the other attended entries that overlap `entry`. */
export function listClashes(entries: readonly CalendarEntry[], entry: CalendarEntry): CalendarEntry[] {
  return listOverlappingEntries(entries, entry).filter((other) => other.id !== entry.id && isAttended(other));
}

export function findNextEntry(entries: readonly CalendarEntry[], fromMs: number): CalendarEntry | undefined {
  return entries.find((entry) => entry.startMs >= fromMs && isAttended(entry));
}

/** Returns where the user should be now or next. A running entry of a day or more yields to the next one. */
export function findCurrentOrNextEntry(entries: readonly CalendarEntry[], nowMs: number): CalendarEntry | undefined {
  const nextEntry = findNextEntry(entries, nowMs);
  if (nextEntry && nextEntry.startMs - nowMs <= IMMINENT_MS) return nextEntry;

  const runningEntries = listOverlappingEntries(entries, { startMs: nowMs, endMs: nowMs }).filter(isAttended);
  return runningEntries.filter((entry) => !lastsFullDay(entry)).at(-1) ?? nextEntry ?? runningEntries.at(-1);
}

/**
 * Returns the repeat rule of `entry`, ending on the user's last occurrence that follows it. The stored `until` outlives
 * a cancellation, a removal or a move to other weekdays from a later date onward.
 */
export function getEffectiveSeries(entries: readonly CalendarEntry[], entry: CalendarEntry): Series | null {
  const { series } = entry;
  if (!series || entry.isOnlyQueued) return series;

  const lastOccurrence = entries
    .filter(({ seriesId, status }) => seriesId === entry.seriesId && status !== 'cancelled')
    .filter((occurrence) => occurrence.series?.weekdays.join() === series.weekdays.join())
    .at(-1);
  return lastOccurrence ? { ...series, until: toDayKey(lastOccurrence.startMs) } : series;
}
