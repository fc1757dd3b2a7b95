/** Letters that Unicode normalisation does not decompose, with the spelling that people type for them. */
const LETTER_REPLACEMENTS: Record<string, string> = { ß: 'ss', ı: 'i', ł: 'l', đ: 'd', ø: 'o', æ: 'ae', œ: 'oe' };

/** Lower-cases `text` and removes its accents, so that "yilmaz" finds "Yılmaz". */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßıłđøæœ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

/** Returns a predicate that accepts a `normalizeForSearch` result containing every word of `query`. */
export function createSearchPredicate(query: string): (normalizedText: string) => boolean {
  const words = splitWords(normalizeForSearch(query));
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** Returns the first letters of the first and last word of `name`, at most `letterCount` of them. */
export function getInitials(name: string, letterCount: 1 | 2): string {
  const letters = splitWords(name).map((word) => Array.from(word)[0]);
  const initials = letterCount === 1 || letters.length < 2 ? [letters[0]] : [letters[0], letters.at(-1)];
  return initials.join('').toUpperCase();
}

/** "1 member", "3 members" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "Monday, Wednesday and Friday" */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** "M. Okafor" for "Michael Okafor" */
export function abbreviateName(name: string): string {
  const [firstName = '', ...otherNames] = splitWords(name);
  return otherNames.length === 0 ? firstName : `${getInitials(firstName, 1)}. ${otherNames.join(' ')}`;
}
