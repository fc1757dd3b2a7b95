import { abbreviateName, createSearchPredicate, getInitials, normalizeForSearch } from '../../src/entities/text';

test.each([
  ['yilmaz', 'Amira Yılmaz'],
  ['EMILE', 'Émile Durand'],
  ['müller', 'Eva Muller'],
  ['strauss', 'Jan Strauß'],
  ['lukasz', 'Łukasz Nowak'],
  [' novak  jo ', 'Jonas Novak'],
])('the query "%s" finds %s', (query, name) => {
  expect(createSearchPredicate(query)(normalizeForSearch(name))).toBe(true);
});

test('every word of a query must match', () => {
  expect(createSearchPredicate('jonas shah')(normalizeForSearch('Jonas Novak'))).toBe(false);
});

test.each([
  ['Maria de la Cruz', 'MC'],
  ['cher', 'C'],
  ['𠮷田 太郎', '𠮷太'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name, 2)).toBe(expected);
});

test.each([
  ['Michael Okafor', 'M. Okafor'],
  ['Cher', 'Cher'],
])('%s is abbreviated to %s', (name, expected) => {
  expect(abbreviateName(name)).toBe(expected);
});
