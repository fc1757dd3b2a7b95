import { listSeriesDays } from '../../../src/entities/appointmentEditor/series';

test('a weekly series includes its last day', () => {
  const days = listSeriesDays('2027-01-12T10:00', { intervalWeeks: 1, weekdays: [2], until: '2027-01-26' });

  expect(days).toEqual(['2027-01-12', '2027-01-19', '2027-01-26']);
});

test('a fortnightly series counts weeks from the Monday of its start', () => {
  const days = listSeriesDays('2027-01-13T08:00', { intervalWeeks: 2, weekdays: [3, 1], until: '2027-01-31' });

  expect(days).toEqual(['2027-01-13', '2027-01-25', '2027-01-27']);
});
