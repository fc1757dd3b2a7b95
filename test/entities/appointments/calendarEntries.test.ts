import {
  findCurrentOrNextEntry,
  getEffectiveSeries,
  listClashes,
  listEntriesOnDay,
  type CalendarEntry,
} from '../../../src/entities/appointments/calendarEntries';
import { listDays } from '../../../src/entities/dates';
import { buildEntries, buildInvitation, buildSeries } from '../../support/factories/appointments';

const userId = 'amira';
const declined = { invitations: [buildInvitation(userId, 'declined')] };

function buildPeriod(id: string, start: string, end: string) {
  return { id, start: `2027-01-12T${start}`, end: `2027-01-12T${end}` };
}

describe('days covered', () => {
  function listCoveredDays(start: string, end: string): string[] {
    const entries = buildEntries([{ start, end }]);
    return listDays('2027-01-01', 365).filter((day) => listEntriesOnDay(entries, day).length > 0);
  }

  test('an appointment that ends at midnight covers only the day of its start', () => {
    expect(listCoveredDays('2027-03-05T22:00', '2027-03-06T00:00')).toEqual(['2027-03-05']);
  });

  test('an overnight appointment covers both days', () => {
    expect(listCoveredDays('2027-03-05T22:00', '2027-03-06T06:00')).toEqual(['2027-03-05', '2027-03-06']);
  });

  test('an appointment from 30 August to 1 October covers every day of September', () => {
    expect(listCoveredDays('2027-08-30T09:00', '2027-10-01T17:00')).toEqual(listDays('2027-08-30', 33));
  });

  test('the last hour of a 25-hour day belongs to that day', () => {
    expect(listCoveredDays('2027-10-31T23:15', '2027-10-31T23:45')).toEqual(['2027-10-31']);
  });
});

describe('clashes', () => {
  function listClashIds(other: object): string[] {
    const entries = buildEntries([buildPeriod('own', '10:00', '11:00'), other], userId);
    const entry = entries.find(({ id }) => id === 'own') as CalendarEntry;
    return listClashes(entries, entry).map(({ id }) => id);
  }

  test('an overlapping appointment clashes', () => {
    expect(listClashIds(buildPeriod('other', '10:59', '12:00'))).toEqual(['other']);
  });

  test('an adjacent appointment does not clash', () => {
    expect(listClashIds(buildPeriod('other', '11:00', '12:00'))).toEqual([]);
  });

  test.each([
    ['cancelled', { status: 'cancelled' }],
    ['declined', declined],
  ])('a %s appointment does not clash', (_, overrides) => {
    expect(listClashIds({ ...buildPeriod('other', '10:00', '11:00'), ...overrides })).toEqual([]);
  });
});

describe('the current or next appointment', () => {
  const lessons = [buildPeriod('first', '08:00', '10:00'), buildPeriod('second', '10:00', '11:00')];

  function findId(overrides: object[], time: string): string | undefined {
    return findCurrentOrNextEntry(buildEntries(overrides, userId), Date.parse(`2027-01-12T${time}`))?.id;
  }

  test('is the running one', () => {
    expect(findId(lessons, '09:44')).toBe('first');
  });

  test('is the next one from 15 minutes before its start', () => {
    expect(findId(lessons, '09:45')).toBe('second');
  });

  test('is none once the last one has ended', () => {
    expect(findId(lessons, '11:00')).toBeUndefined();
  });

  test('skips cancelled and declined appointments', () => {
    const overrides = [
      { ...lessons[0], status: 'cancelled' },
      { ...lessons[1], ...declined },
      buildPeriod('third', '13:00', '14:00'),
    ];

    expect(findId(overrides, '09:00')).toBe('third');
  });

  test('is not hidden by a placement that lasts for weeks', () => {
    expect(findId([{ id: 'placement', start: '2027-01-04T08:00', end: '2027-01-29T16:00' }, ...lessons], '07:00')).toBe(
      'first',
    );
  });
});

test.each([
  ['cancelled', { status: 'cancelled' as const }],
  ['moved to another weekday', { series: { intervalWeeks: 1, weekdays: [3], until: '2027-01-27' } }],
])('a series ends before the occurrences that were %s', (_, changes) => {
  const occurrences = buildSeries(['2027-01-12', '2027-01-19', '2027-01-26']);
  const entries = buildEntries(occurrences.map((item, index) => (index === 2 ? { ...item, ...changes } : item)));

  expect(getEffectiveSeries(entries, entries[0] as CalendarEntry)?.until).toBe('2027-01-19');
});
