import type { MinuteRange, WeekLayout } from '../../../../entities/appointments/weekLayout';
import { MINUTES_PER_HOUR } from '../../../../entities/dates';

/** The width of the hour labels and the height of an hour, at normal text size. */
export const GUTTER_WIDTH = 30;
const HOUR_HEIGHT = 60;

export type GridScale = {
  hours: number[];
  startHour: number;
  hourHeight: number;
  gutterWidth: number;
  dayWidth: number;
  fontScale: number;
};

export function createGridScale(
  { days, startHour, endHour }: WeekLayout,
  screenWidth: number,
  fontScale: number,
): GridScale {
  const gutterWidth = GUTTER_WIDTH * fontScale;
  return {
    hours: Array.from({ length: endHour - startHour }, (_, index) => startHour + index),
    startHour,
    hourHeight: HOUR_HEIGHT * fontScale,
    gutterWidth,
    dayWidth: (screenWidth - gutterWidth) / days.length,
    fontScale,
  };
}

export function getMinuteOffset({ startHour, hourHeight }: GridScale, minuteOfDay: number): number {
  return (minuteOfDay / MINUTES_PER_HOUR - startHour) * hourHeight;
}

export function getRangeFrame(
  scale: GridScale,
  { startMinute, endMinute }: MinuteRange,
): { top: number; height: number } {
  const top = getMinuteOffset(scale, startMinute);
  return { top, height: getMinuteOffset(scale, endMinute) - top };
}
