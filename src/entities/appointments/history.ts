import { countDaysBetween, formatShortDate, type DateInput } from '../dates';
import type { Appointment, HistoryEntry } from './appointment';
import { formatDatedPeriod, formatPeriod, formatPlace } from './formatting';

export type FieldChange = { field: 'time' | 'place' | 'title'; before: string; after: string };

type State = HistoryEntry['before'];

const NO_PLACE = 'No location';

function describeTimeChange(before: State, after: State, now: DateInput): FieldChange {
  const isSameDay = countDaysBetween(before.start, after.start) === 0;
  const formatState = (state: State) =>
    isSameDay ? formatPeriod(state, now) : formatDatedPeriod(state, now, formatShortDate);
  return { field: 'time', before: formatState(before), after: formatState(after) };
}

/** Returns the fields that differ, as the user reads them. Dates appear only when the day changed. */
export function listFieldChanges({ before, after }: HistoryEntry, now: DateInput): FieldChange[] {
  const changes: FieldChange[] = [
    describeTimeChange(before, after, now),
    { field: 'place', before: formatPlace(before) ?? NO_PLACE, after: formatPlace(after) ?? NO_PLACE },
    { field: 'title', before: before.title, after: after.title },
  ];
  return changes.filter((change) => change.before !== change.after);
}

export function isCancellation({ before, after }: HistoryEntry): boolean {
  return after.cancelled && !before.cancelled;
}

export function listHistoryNewestFirst({ history }: Appointment): HistoryEntry[] {
  return [...history].reverse();
}

/** Returns the latest entry that changed the time or the place. */
export function findLatestMove(appointment: Appointment, now: DateInput): HistoryEntry | undefined {
  return listHistoryNewestFirst(appointment).find((entry) =>
    listFieldChanges(entry, now).some(({ field }) => field !== 'title'),
  );
}
