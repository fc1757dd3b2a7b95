import type { MinuteRange } from '../../../../entities/appointments/weekLayout';
import { MINUTES_PER_HOUR } from '../../../../entities/dates';

/** The width of the hour labels and the height of an hour, at normal text size. */
export const GUTTER_WIDTH = 30;
export const HOUR_HEIGHT = 60;

export type GridScale = { hours: number[]; startHour: number; hourHeight: number; dayWidth: number };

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
