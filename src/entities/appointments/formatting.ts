import {
  countDaysBetween,
  formatDayAndMonth,
  formatDayPhrase,
  formatDuration,
  formatLongDate,
  formatShortDate,
  formatTime,
  formatTimeRange,
  getWeekdayName,
  MINUTE_MS,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  type DateInput,
} from '../dates';
import { formatCount, formatList } from '../text';
import type { Appointment, Series } from './appointment';
import type { TimeSpan } from './calendarEntries';

type Period = Pick<Appointment, 'start' | 'end'>;

/** Beyond this, the card names the day instead of counting down. */
const MAX_COUNTDOWN_MINUTES = 180;
const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

/** An end at midnight belongs to the day before. */
export function endsOnLaterDay({ start, end }: Period): boolean {
  return countDaysBetween(start, Date.parse(end) - 1) > 0;
}

/** "10:00 – 11:30", or "Fri 5 Mar, 22:00 – Sat 6 Mar, 06:00" across days. */
export function formatPeriod(period: Period, now: DateInput): string {
  const formatInstant = (instant: string) => `${formatShortDate(instant, now)}, ${formatTime(instant)}`;
  return endsOnLaterDay(period)
    ? `${formatInstant(period.start)} – ${formatInstant(period.end)}`
    : formatTimeRange(period.start, period.end);
}

/** Like `formatPeriod`, and a period within one day is preceded by its date. */
export function formatDatedPeriod(period: Period, now: DateInput, formatDate = formatLongDate): string {
  const times = formatPeriod(period, now);
  return endsOnLaterDay(period) ? times : `${formatDate(period.start, now)}, ${times}`;
}

/** "Room B 114", "Online", both, or undefined when the appointment has no place. */
export function formatPlace({ location, online }: Pick<Appointment, 'location' | 'online'>): string | undefined {
  if (!online) return location ?? undefined;
  return location ? `${location} and online` : 'Online';
}

/** "15 minutes before" */
export function formatReminder(reminderMinutes: number): string {
  if (reminderMinutes === 0) return 'At the start';
  if (reminderMinutes === MINUTES_PER_DAY) return '1 day before';
  if (reminderMinutes % MINUTES_PER_HOUR === 0)
    return `${formatCount(reminderMinutes / MINUTES_PER_HOUR, 'hour')} before`;
  return `${formatCount(reminderMinutes, 'minute')} before`;
}

/** "Every Tuesday until 30 March" */
export function formatSeries({ intervalWeeks, weekdays, until }: Series, now: DateInput): string {
  const sortedWeekdays = [...weekdays].sort();
  const days =
    sortedWeekdays.join() === WORKING_WEEKDAYS.join()
      ? 'Monday to Friday'
      : formatList(sortedWeekdays.map(getWeekdayName));
  return `${intervalWeeks === 1 ? 'Every' : 'Every other'} ${days} until ${formatDayAndMonth(until, now)}`;
}

/** "Now", "Next, in 19 min" or "Next, tomorrow" */
export function formatCountdown({ startMs }: TimeSpan, nowMs: number): string {
  const minuteCount = Math.ceil((startMs - nowMs) / MINUTE_MS);
  if (minuteCount <= 0) return 'Now';
  return minuteCount <= MAX_COUNTDOWN_MINUTES
    ? `Next, in ${formatDuration(minuteCount)}`
    : `Next, ${formatDayPhrase(startMs, nowMs)}`;
}
