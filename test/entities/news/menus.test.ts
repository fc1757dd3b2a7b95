import { addWeeks, formatWeekDates, getDefaultDayIndex, toIsoWeek } from '../../../src/entities/news/menus';

test.each([
  ['2027-01-01', '2026-W53'],
  ['2027-01-03T22:59:00Z', '2026-W53'],
  ['2027-01-03T23:30:00Z', '2027-W01'],
  ['2029-12-31', '2030-W01'],
])('%s is in week %s', (date, expectedWeek) => {
  expect(toIsoWeek(date)).toBe(expectedWeek);
});

test.each([
  ['2026-W53', 1, '2027-W01'],
  ['2027-W01', -1, '2026-W53'],
  ['2027-W52', 1, '2028-W01'],
])('%s plus %d weeks is %s', (week, weekCount, expectedWeek) => {
  expect(addWeeks(week, weekCount)).toBe(expectedWeek);
});

test.each([
  ['2027-W02', '11 – 15 Jan'],
  ['2026-W53', '28 Dec – 1 Jan'],
])('%s reads "%s"', (week, expectedText) => {
  expect(formatWeekDates(week)).toBe(expectedText);
});

test.each([
  ['today on a weekday', '2027-01-12', 1],
  ['Friday at the weekend', '2027-01-17', 4],
  ['Monday in the week before', '2027-01-06', 0],
])('the selected day is %s', (_, today, expectedIndex) => {
  expect(getDefaultDayIndex('2027-W02', today)).toBe(expectedIndex);
});
