import { isOpen } from './appointment';
import type { CalendarEntry } from './calendarEntries';

export type StatusLabel = 'Not sent' | 'Pending' | 'Cancelled' | 'Declined' | 'Changed' | 'Reply';

/** Returns the words that describe an entry's state, the most important first. */
export function listStatusLabels(entry: CalendarEntry, nowMs: number): StatusLabel[] {
  const isCancelled = entry.status === 'cancelled';
  const conditions: [StatusLabel, boolean][] = [
    ['Not sent', entry.writeStatus === 'failed'],
    ['Pending', entry.writeStatus === 'pending'],
    ['Cancelled', isCancelled],
    ['Declined', entry.ownResponse === 'declined' && !isCancelled],
    ['Changed', entry.status === 'changed'],
    ['Reply', entry.ownResponse === 'pending' && isOpen(entry, nowMs)],
  ];
  return conditions.filter(([, applies]) => applies).map(([label]) => label);
}
