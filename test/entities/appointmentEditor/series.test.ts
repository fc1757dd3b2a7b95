import { listSeriesDays, toCentreSeries } from '../../../src/entities/appointmentEditor/series';

test('a weekly series includes its last day', () => {
  const days = listSeriesDays('2027-01-12T10:00', { intervalWeeks: 1, weekdays: [2], until: '2027-01-26' });

  expect(days).toEqual(['2027-01-12', '2027-01-19', '2027-01-26']);
});

test('a fortnightly series counts weeks from the Monday of its start', () => {
  const days = listSeriesDays('2027-01-13T08:00', { intervalWeeks: 2, weekdays: [3, 1], until: '2027-01-31' });

  expect(days).toEqual(['2027-01-13', '2027-01-25', '2027-01-27']);
});

test.each([
  ['Europe/Berlin', '2027-01-11T01:00', [1, 7], '2027-01-31'],
  ['America/New_York', '2027-01-11T01:00', [7, 6], '2027-01-30'],
  ['Asia/Tokyo', '2027-01-11T20:00', [2, 1], '2027-02-01'],
])('a series is sent with the days of a centre in %s', (timeZone, start, weekdays, until) => {
  const series = { intervalWeeks: 1, weekdays: [1, 7], until: '2027-01-31' };

  expect(toCentreSeries(series, Date.parse(start), timeZone)).toEqual({ intervalWeeks: 1, weekdays, until });
});
