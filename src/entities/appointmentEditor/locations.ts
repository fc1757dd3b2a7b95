import type { Appointment } from '../appointments/appointment';
import { createSearchPredicate, normalizeForSearch } from '../text';

const MAX_SUGGESTION_COUNT = 6;

/** Returns each location once: first those that `userId` entered, and within each part the last saved first. */
export function listRecentLocations(appointments: Iterable<Appointment>, userId: string): string[] {
  const newestFirst = [...appointments].sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1));
  const ownAppointments = newestFirst.filter(({ organizerId }) => organizerId === userId);
  return [...new Set([...ownAppointments, ...newestFirst].flatMap(({ location }) => location ?? []))];
}

/** Returns nothing once `text` is one of the locations. */
export function listLocationSuggestions(recentLocations: readonly string[], text: string): string[] {
  if (recentLocations.includes(text.trim())) return [];
  const matchesText = createSearchPredicate(text);
  return recentLocations.filter((location) => matchesText(normalizeForSearch(location))).slice(0, MAX_SUGGESTION_COUNT);
}
