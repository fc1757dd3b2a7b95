import type { Collections } from '../collections';
import { getPersonName } from '../people';
import { splitWords } from '../text';
import { formatPreview, type ThreadEntry } from './entries';

/** Returns `formatPreview` after "You" or the author's first name. */
export function formatAuthoredPreview(entry: ThreadEntry, people: Collections['people'], userId: string): string {
  const author = entry.authorId === userId ? 'You' : splitWords(getPersonName(people, entry.authorId))[0];
  return `${author}: ${formatPreview(entry)}`;
}
