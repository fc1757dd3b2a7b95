import moment from 'moment';

import type { Series } from '../appointments/appointment';
import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getDateParts,
  getWeekStart,
  toDayKey,
  type DateInput,
  type DayKey,
} from '../dates';

export const MAX_OCCURRENCE_COUNT = 260;

const DEFAULT_MONTH_COUNT = 3;

/** Returns the ISO weekday, where 1 is Monday. */
export function getWeekday(date: DateInput): number {
  return moment(date).isoWeekday();
}

export function createSeries(start: DateInput): Series {
  return { intervalWeeks: 1, weekdays: [getWeekday(start)], until: addMonths(toDayKey(start), DEFAULT_MONTH_COUNT) };
}

/** Returns the days that the server will create. It stops in the week that exceeds MAX_OCCURRENCE_COUNT. */
export function listSeriesDays(start: DateInput, { intervalWeeks, weekdays, until }: Series): DayKey[] {
  const firstDay = toDayKey(start);
  const sortedWeekdays = [...weekdays].sort();
  const days: DayKey[] = [];
  let monday = getWeekStart(start);
  while (monday <= until && days.length <= MAX_OCCURRENCE_COUNT) {
    const weekDays = sortedWeekdays.map((weekday) => addDays(monday, weekday - 1));
    days.push(...weekDays.filter((day) => day >= firstDay && day <= until));
    monday = addDays(monday, intervalWeeks * DAYS_PER_WEEK);
  }
  return days;
}

/** The server reads weekdays in the centre's `timeZone`, where `start` can fall on another day than on the phone. */
export function toCentreSeries(series: Series, start: number, timeZone: string | undefined): Series {
  const centreDayOfMonth = Number(new Date(start).toLocaleDateString('en-GB', { timeZone, day: 'numeric' }));
  const dayOffset = [-1, 1].find(
    (offset) => getDateParts(addDays(toDayKey(start), offset)).dayOfMonth === centreDayOfMonth,
  );
  if (!dayOffset) return series;
  return {
    ...series,
    weekdays: series.weekdays.map((weekday) =>
      getWeekday(
        moment()
          .isoWeekday(weekday + dayOffset)
          .toDate(),
      ),
    ),
    until: addDays(series.until, dayOffset),
  };
}
