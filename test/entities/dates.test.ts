import {
  addMonths,
  countDaysBetween,
  formatDayAndTime,
  formatDuration,
  formatLongDate,
  formatRelativeDay,
  formatTime,
  formatTimestamp,
  getDayBounds,
  getWeekStart,
  toDayKey,
} from '../../src/entities/dates';

const now = '2027-01-12T09:41';

test('times are 24-hour', () => {
  expect(formatTime('2027-01-12T15:05')).toBe('15:05');
});

test('a Sunday belongs to the week that began on the Monday before', () => {
  expect(getWeekStart('2027-01-17')).toBe('2027-01-11');
});

test('an instant belongs to the day of the phone’s time zone', () => {
  expect(toDayKey('2027-01-03T23:30:00Z')).toBe('2027-01-04');
});

test('the day on which the clocks go forward lasts 23 hours', () => {
  const { startMs, endMs } = getDayBounds('2027-03-28');

  expect(endMs - startMs).toBe(23 * 3_600_000);
});

test('a short day still counts as one day', () => {
  expect(countDaysBetween('2027-03-28T23:00', '2027-03-29T00:30')).toBe(1);
});

test('adding a month to the 31st stays in the next month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test.each([
  ['2027-01-12T23:59', 'Today'],
  ['2027-01-11T23:59', 'Yesterday'],
  ['2027-01-13T00:00', 'Tomorrow'],
  ['2027-01-08T12:00', 'Friday'],
  ['2027-01-05T12:00', '5 Jan'],
  ['2026-12-24T12:00', '24 Dec 2026'],
])('the relative day of %s is "%s"', (date, expected) => {
  expect(formatRelativeDay(date, now)).toBe(expected);
});

test('a timestamp of today shows its time', () => {
  expect(formatTimestamp('2027-01-12T08:47', now)).toBe('08:47');
});

test.each([
  ['2027-01-12T08:12', 'today at 08:12'],
  ['2027-01-18T08:00', 'on Monday at 08:00'],
])('%s reads "%s" in a sentence', (date, expected) => {
  expect(formatDayAndTime(date, now)).toBe(expected);
});

test('a long date names only a year other than the current one', () => {
  expect([formatLongDate('2027-03-01', now), formatLongDate('2028-03-01', now)]).toEqual([
    'Monday 1 March',
    'Wednesday 1 March 2028',
  ]);
});

test.each([
  [19, '19 min'],
  [120, '2 h'],
  [95, '1 h 35 min'],
])('%i minutes read "%s"', (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected);
});
