import moment from 'moment';

/** A calendar day in the phone's time zone, as `YYYY-MM-DD`. Day keys sort chronologically as strings. */
export type DayKey = string;

/** A `Date`, an ISO 8601 instant, epoch milliseconds, or a `DayKey` (read as local midnight). */
export type DateInput = Date | string | number;

export const MINUTE_MS = 60_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const DAYS_PER_WEEK = 7;

const NEAR_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `Date` parses ISO strings many times faster than moment does, but reads a date without a time as UTC. */
function toMoment(date: DateInput): moment.Moment {
  const isDayKey = typeof date === 'string' && !date.includes('T');
  return moment(new Date(isDayKey ? `${date}T00:00:00` : date));
}

export function toDayKey(date: DateInput): DayKey {
  return toMoment(date).format('YYYY-MM-DD');
}

export function addDays(day: DayKey, dayCount: number): DayKey {
  return toDayKey(toMoment(day).add(dayCount, 'days').toDate());
}

export function addMonths(day: DayKey, monthCount: number): DayKey {
  return toDayKey(toMoment(day).add(monthCount, 'months').toDate());
}

export function getWeekStart(date: DateInput): DayKey {
  return toDayKey(toMoment(date).startOf('isoWeek').toDate());
}

export function getMonthStart(date: DateInput): DayKey {
  return toDayKey(toMoment(date).startOf('month').toDate());
}

export function listDays(firstDay: DayKey, dayCount: number): DayKey[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));
}

/** Returns the epoch milliseconds of the midnights that begin and end `day`. */
export function getDayBounds(day: DayKey): { startMs: number; endMs: number } {
  const midnight = toMoment(day);
  return { startMs: midnight.valueOf(), endMs: midnight.add(1, 'day').valueOf() };
}

export function isWeekend(date: DateInput): boolean {
  return toMoment(date).isoWeekday() > 5;
}

/** Counts calendar days from `from` to `to`; the result is negative when `to` is earlier. */
export function countDaysBetween(from: DateInput, to: DateInput): number {
  return toMoment(to).startOf('day').diff(toMoment(from).startOf('day'), 'days');
}

/** Returns the wall-clock minutes since midnight. */
export function getMinuteOfDay(date: DateInput): number {
  const time = toMoment(date);
  return time.hours() * MINUTES_PER_HOUR + time.minutes();
}

/** Returns the instant at the wall-clock time `minuteOfDay` on `day`. */
export function getInstantOnDay(day: DayKey, minuteOfDay: number): Date {
  return toMoment(day)
    .set({ hour: Math.floor(minuteOfDay / MINUTES_PER_HOUR), minute: minuteOfDay % MINUTES_PER_HOUR })
    .toDate();
}

/** "09:05" */
export function formatTime(date: DateInput): string {
  return toMoment(date).format('HH:mm');
}

/** "09:05" for 545 */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** "10:00 – 11:30" */
export function formatTimeRange(start: DateInput, end: DateInput): string {
  return `${formatTime(start)} – ${formatTime(end)}`;
}

/** "45 min", "2 h", "1 h 30 min" */
export function formatDuration(minuteCount: number): string {
  const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const minutes = minuteCount % MINUTES_PER_HOUR;
  return [hours > 0 && `${hours} h`, (minutes > 0 || hours === 0) && `${minutes} min`].filter(Boolean).join(' ');
}

/** Names an ISO weekday, where 1 is Monday. */
export function getWeekdayName(isoWeekday: number): string {
  return moment.weekdays(isoWeekday % DAYS_PER_WEEK);
}

function formatWithYearIfOther(date: DateInput, now: DateInput, pattern: string): string {
  const time = toMoment(date);
  return time.format(time.year() === toMoment(now).year() ? pattern : `${pattern} YYYY`);
}

/** "Tuesday 12 January", with the year when it differs from that of `now`. */
export function formatLongDate(date: DateInput, now: DateInput): string {
  return formatWithYearIfOther(date, now, 'dddd D MMMM');
}

/** "Wed 13 Jan", with the year when it differs from that of `now`. */
export function formatShortDate(date: DateInput, now: DateInput): string {
  return formatWithYearIfOther(date, now, 'ddd D MMM');
}

/** "30 March", with the year when it differs from that of `now`. */
export function formatDayAndMonth(date: DateInput, now: DateInput): string {
  return formatWithYearIfOther(date, now, 'D MMMM');
}

/** Returns "Yesterday", "Today" or "Tomorrow", and undefined for any other day. */
export function getNearDayName(date: DateInput, now: DateInput): string | undefined {
  return NEAR_DAY_NAMES[countDaysBetween(now, date)];
}

/** "Today", "Yesterday", "Tomorrow", the weekday within six days of `now`, otherwise "4 Jan". */
export function formatRelativeDay(date: DateInput, now: DateInput): string {
  const isWithinWeek = Math.abs(countDaysBetween(now, date)) < DAYS_PER_WEEK;
  return (
    getNearDayName(date, now) ??
    (isWithinWeek ? toMoment(date).format('dddd') : formatWithYearIfOther(date, now, 'D MMM'))
  );
}

/** For list rows: the time when `date` is today, otherwise the relative day. */
export function formatTimestamp(date: DateInput, now: DateInput): string {
  return toMoment(date).isSame(toMoment(now), 'day') ? formatTime(date) : formatRelativeDay(date, now);
}

/** For use inside a sentence: "today", "on Monday", "on 4 Jan". */
export function formatDayPhrase(date: DateInput, now: DateInput): string {
  return getNearDayName(date, now)?.toLowerCase() ?? `on ${formatRelativeDay(date, now)}`;
}

/** For use inside a sentence: "today at 08:12", "on Monday at 08:00". */
export function formatDayAndTime(date: DateInput, now: DateInput): string {
  return `${formatDayPhrase(date, now)} at ${formatTime(date)}`;
}

/** The separate words of a date, for calendar headers and cells. */
export function getDateParts(day: DayKey) {
  const date = toMoment(day);
  return {
    year: date.year(),
    monthName: date.format('MMMM'),
    shortMonthName: date.format('MMM'),
    dayOfMonth: date.date(),
    shortWeekdayName: date.format('ddd'),
  };
}
