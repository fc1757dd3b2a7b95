import {
  DAYS_PER_WEEK,
  getDayBounds,
  getMinuteOfDay,
  isWeekend,
  listDays,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  type DayKey,
} from '../dates';
import { lastsFullDay, listOverlappingEntries, type CalendarEntry, type TimeSpan } from './calendarEntries';

/** Wall-clock minutes since midnight; the end is exclusive. */
export type MinuteRange = { startMinute: number; endMinute: number };

/** The part of an entry on one day, drawn in column `columnIndex` of `columnCount` equal columns. */
export type WeekBlock = MinuteRange & { entry: CalendarEntry; columnIndex: number; columnCount: number };

export type WeekDay = {
  day: DayKey;
  blocks: WeekBlock[];
  /** Entries of 24 hours or more, which are listed above the grid. */
  fullDayEntries: CalendarEntry[];
};

export type WeekLayout = { days: WeekDay[]; startHour: number; endHour: number };

const DEFAULT_START_HOUR = 8;
const DEFAULT_END_HOUR = 17;
const HALF_HOUR = 30;
/** Shorter entries are drawn this long, so that their title fits. */
const MIN_BLOCK_MINUTES = 30;

function clipToDay(entry: CalendarEntry, dayBounds: TimeSpan): MinuteRange {
  const startMinute = entry.startMs <= dayBounds.startMs ? 0 : getMinuteOfDay(entry.startMs);
  const endMinute = entry.endMs >= dayBounds.endMs ? MINUTES_PER_DAY : getMinuteOfDay(entry.endMs);
  const drawnStartMinute = Math.min(startMinute, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
  return { startMinute: drawnStartMinute, endMinute: Math.max(endMinute, drawnStartMinute + MIN_BLOCK_MINUTES) };
}

/** Splits ranges that are ordered by start into runs that overlap directly or through one another. */
function groupOverlapping<Range extends MinuteRange>(ranges: Range[]): Range[][] {
  const groups: Range[][] = [];
  for (const range of ranges) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.some((other) => other.endMinute > range.startMinute)) {
      lastGroup.push(range);
    } else {
      groups.push([range]);
    }
  }
  return groups;
}

/** Puts each range into the first column that is free at its start. */
function assignColumns(group: (MinuteRange & { entry: CalendarEntry })[]): WeekBlock[] {
  const columnEndMinutes: number[] = [];
  const assignedRanges = group.map((range) => {
    const freeIndex = columnEndMinutes.findIndex((endMinute) => endMinute <= range.startMinute);
    const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[columnIndex] = range.endMinute;
    return { ...range, columnIndex };
  });
  return assignedRanges.map((range) => ({ ...range, columnCount: columnEndMinutes.length }));
}

function layOutDay(entries: readonly CalendarEntry[], day: DayKey): WeekDay {
  const dayBounds = getDayBounds(day);
  const dayEntries = listOverlappingEntries(entries, dayBounds);
  const ranges = dayEntries
    .filter((entry) => !lastsFullDay(entry))
    .map((entry) => ({ entry, ...clipToDay(entry, dayBounds) }))
    // The hour that repeats when the clocks go back can reorder wall-clock starts.
    .sort((first, second) => first.startMinute - second.startMinute);
  return {
    day,
    blocks: groupOverlapping(ranges).flatMap(assignColumns),
    fullDayEntries: dayEntries.filter(lastsFullDay),
  };
}

/** Lays out Monday to Friday and each weekend day that has an entry, over the hours that the entries need. */
export function layOutWeek(entries: readonly CalendarEntry[], weekStart: DayKey): WeekLayout {
  const days = listDays(weekStart, DAYS_PER_WEEK)
    .map((day) => layOutDay(entries, day))
    .filter(({ day, blocks, fullDayEntries }) => !isWeekend(day) || blocks.length + fullDayEntries.length > 0);
  const blocks = days.flatMap((weekDay) => weekDay.blocks);
  return {
    days,
    startHour: Math.min(
      DEFAULT_START_HOUR,
      ...blocks.map(({ startMinute }) => Math.floor(startMinute / MINUTES_PER_HOUR)),
    ),
    endHour: Math.max(DEFAULT_END_HOUR, ...blocks.map(({ endMinute }) => Math.ceil(endMinute / MINUTES_PER_HOUR))),
  };
}

/** Returns the hour in which the earliest day begins, ignoring entries that continue from the night before. */
export function getFirstBusyHour({ days }: WeekLayout): number {
  const startMinutes = days
    .flatMap(({ blocks }) => blocks.map(({ startMinute }) => startMinute))
    .filter((startMinute) => startMinute > 0);
  return Math.min(DEFAULT_START_HOUR, Math.floor(Math.min(...startMinutes) / MINUTES_PER_HOUR));
}

/** Returns each hour that no block touches, and the free half of an hour that one does. */
export function listFreeSlots(blocks: readonly MinuteRange[], hours: readonly number[]): MinuteRange[] {
  const isFree = (slot: MinuteRange) =>
    blocks.every((block) => block.endMinute <= slot.startMinute || block.startMinute >= slot.endMinute);
  return hours.flatMap((hour) => {
    const startMinute = hour * MINUTES_PER_HOUR;
    const fullHour = { startMinute, endMinute: startMinute + MINUTES_PER_HOUR };
    const halfHours = [
      { ...fullHour, endMinute: startMinute + HALF_HOUR },
      { ...fullHour, startMinute: startMinute + HALF_HOUR },
    ];
    return isFree(fullHour) ? [fullHour] : halfHours.filter(isFree);
  });
}
