import {
  formatCountdown,
  formatDatedPeriod,
  formatPlace,
  formatReminder,
  formatSeries,
} from '../../../src/entities/appointments/formatting';

const now = Date.parse('2027-01-12T09:41');

test.each([
  ['2027-03-05T22:00', '2027-03-06T00:00', 'Friday 5 March, 22:00 – 00:00'],
  ['2027-03-05T22:00', '2027-03-06T06:00', 'Fri 5 Mar, 22:00 – Sat 6 Mar, 06:00'],
])('the period from %s to %s reads "%s"', (start, end, expected) => {
  expect(formatDatedPeriod({ start, end }, now)).toBe(expected);
});

test.each([
  [null, true, 'Online'],
  ['Lab 3', true, 'Lab 3 and online'],
  [null, false, undefined],
])('location %s with online=%s reads "%s"', (location, online, expected) => {
  expect(formatPlace({ location, online })).toBe(expected);
});

test.each([
  [0, 'At the start'],
  [1, '1 minute before'],
  [90, '90 minutes before'],
  [120, '2 hours before'],
  [1440, '1 day before'],
])('the offset %i reads "%s"', (reminderMinutes, expected) => {
  expect(formatReminder(reminderMinutes)).toBe(expected);
});

test.each([
  [1, [2], 'Every Tuesday until 30 March'],
  [2, [7, 1, 3], 'Every other Monday, Wednesday and Sunday until 30 March'],
  [1, [1, 2, 3, 4, 5], 'Every Monday to Friday until 30 March'],
])('interval %i on weekdays %j reads "%s"', (intervalWeeks, weekdays, expected) => {
  expect(formatSeries({ intervalWeeks, weekdays, until: '2027-03-30' }, now)).toBe(expected);
});

test.each([
  ['2027-01-12T09:00', 'Now'],
  ['2027-01-12T10:00', 'Next, in 19 min'],
  ['2027-01-13T08:00', 'Next, tomorrow'],
])('the countdown to %s reads "%s"', (start, expected) => {
  expect(formatCountdown({ startMs: Date.parse(start), endMs: Infinity }, now)).toBe(expected);
});
