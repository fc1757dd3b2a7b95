import type { Appointment, Series } from '../appointments/appointment';
import type { AppointmentFields } from '../appointments/writes';
import { getInstantOnDay, getMinuteOfDay, MINUTE_MS, MINUTES_PER_HOUR, toDayKey, type DayKey } from '../dates';
import { getWeekday, listSeriesDays, toCentreSeries } from './series';

/** The editor's form. `start` and `end` are epoch milliseconds, and `inviteeIds` leaves out the group's members. */
export type EditorValues = {
  title: string;
  start: number;
  end: number;
  series: Series | null;
  location: string;
  online: boolean;
  inviteeIds: string[];
  groupId: string | null;
  reminderMinutes: number;
  description: string;
};

const DEFAULT_START_MINUTE = 9 * MINUTES_PER_HOUR;
const DEFAULT_DURATION_MS = 60 * MINUTE_MS;
const DEFAULT_REMINDER_MINUTES = 15;

/** Returns 09:00 on `day`, or the next full hour when `day` is today and 09:00 has passed. */
export function getDefaultStart(day: DayKey, now: Date): number {
  const nextHourMinute = (now.getHours() + 1) * MINUTES_PER_HOUR;
  const minuteOfDay = day === toDayKey(now) ? Math.max(nextHourMinute, DEFAULT_START_MINUTE) : DEFAULT_START_MINUTE;
  return getInstantOnDay(day, minuteOfDay).getTime();
}

export function createEmptyValues(start: number): EditorValues {
  return {
    title: '',
    start,
    end: start + DEFAULT_DURATION_MS,
    series: null,
    location: '',
    online: false,
    inviteeIds: [],
    groupId: null,
    reminderMinutes: DEFAULT_REMINDER_MINUTES,
    description: '',
  };
}

/** `series` is null, because the repeat rule of an existing appointment is not editable. */
export function toEditorValues(appointment: Appointment): EditorValues {
  return {
    title: appointment.title,
    start: Date.parse(appointment.start),
    end: Date.parse(appointment.end),
    series: null,
    location: appointment.location ?? '',
    online: appointment.online,
    inviteeIds: appointment.invitations.filter(({ personal }) => personal).map(({ userId }) => userId),
    groupId: appointment.groupId,
    reminderMinutes: appointment.reminderMinutes,
    description: appointment.description ?? '',
  };
}

export function replaceDay(instant: number, day: DayKey): number {
  return getInstantOnDay(day, getMinuteOfDay(instant)).getTime();
}

/** Keeps a valid duration. A series that repeats only on the start's weekday follows it to the new weekday. */
export function moveStart(values: EditorValues, start: number): EditorValues {
  const { series } = values;
  const followsStart = series?.weekdays.length === 1 && series.weekdays[0] === getWeekday(values.start);
  return {
    ...values,
    start,
    end: values.end > values.start ? start + values.end - values.start : values.end,
    series: followsStart ? { ...series, weekdays: [getWeekday(start)] } : series,
  };
}

export function toAppointmentFields(values: EditorValues): AppointmentFields {
  return {
    ...values,
    title: values.title.trim(),
    start: new Date(values.start).toISOString(),
    end: new Date(values.end).toISOString(),
    location: values.location.trim() || null,
    description: values.description.trim() || null,
  };
}

/** Moves the start to the first occurrence, which is later when the series skips the start's weekday. */
export function alignStartWithSeries(values: EditorValues): EditorValues {
  const firstDay = values.series && listSeriesDays(values.start, values.series)[0];
  return firstDay ? moveStart(values, replaceDay(values.start, firstDay)) : values;
}

/** Returns the fields of a new appointment as the server of a centre in `timeZone` expects them. */
export function toCreationFields(values: EditorValues, timeZone: string | undefined): AppointmentFields {
  const aligned = alignStartWithSeries(values);
  const series = aligned.series && toCentreSeries(aligned.series, aligned.start, timeZone);
  return { ...toAppointmentFields(aligned), series };
}
