import type { CalendarEntry } from '../../../entities/appointments/calendarEntries';
import { formatDatedPeriod, formatPlace } from '../../../entities/appointments/formatting';
import { listStatusLabels } from '../../../entities/appointments/statusLabels';

/** Returns the accessible name of a row or block: title, status words, date and time, and place. */
export function describeEntry(entry: CalendarEntry, nowMs: number): string {
  return [entry.title, ...listStatusLabels(entry, nowMs), formatDatedPeriod(entry, nowMs), formatPlace(entry)]
    .filter(Boolean)
    .join(', ');
}
