import fc from 'fast-check';

import {
  getFirstBusyHour,
  layOutWeek,
  listFreeSlots,
  type WeekBlock,
} from '../../../src/entities/appointments/weekLayout';
import { getInstantOnDay } from '../../../src/entities/dates';
import { buildEntries } from '../../support/factories/appointments';

const monday = '2027-01-11';

/** Each period is a start and an end in January 2027, such as "11T08:00". */
function layOutPeriods(...periods: [string, string][]) {
  return layOutWeek(
    buildEntries(periods.map(([start, end]) => ({ start: `2027-01-${start}`, end: `2027-01-${end}` }))),
    monday,
  );
}

test('an empty week shows Monday to Friday from 08:00 to 17:00', () => {
  const layout = layOutPeriods();

  expect(layout).toMatchObject({ startHour: 8, endHour: 17 });
  expect(layout.days.map(({ day }) => day.slice(-2))).toEqual(['11', '12', '13', '14', '15']);
});

test('only a weekend day that has an appointment is added', () => {
  expect(
    layOutPeriods(['17T10:00', '17T11:00'])
      .days.slice(5)
      .map(({ day }) => day),
  ).toEqual(['2027-01-17']);
});

test('the hours grow to fit early and late appointments', () => {
  expect(layOutPeriods(['11T06:30', '11T07:00'], ['12T18:00', '12T19:15'])).toMatchObject({
    startHour: 6,
    endHour: 20,
  });
});

test('overlapping blocks share the width, and a later block has all of it', () => {
  const layout = layOutPeriods(
    ['11T08:00', '11T11:00'],
    ['11T09:00', '11T10:00'],
    ['11T10:00', '11T11:00'],
    ['11T11:00', '11T12:00'],
  );

  expect(layout.days[0]?.blocks.map(({ columnIndex, columnCount }) => `${columnIndex}/${columnCount}`)).toEqual([
    '0/2',
    '1/2',
    '1/2',
    '0/1',
  ]);
});

test('an overnight appointment is split at midnight', () => {
  expect(layOutPeriods(['11T22:00', '12T06:00']).days.flatMap(({ blocks }) => blocks)).toMatchObject([
    { startMinute: 22 * 60, endMinute: 24 * 60 },
    { startMinute: 0, endMinute: 6 * 60 },
  ]);
});

test('the morning part of an overnight appointment does not set the first busy hour', () => {
  expect(getFirstBusyHour(layOutPeriods(['11T22:00', '12T06:00'], ['13T07:30', '13T09:00']))).toBe(7);
});

test('an appointment of several days is listed above the grid on each of them', () => {
  const { days } = layOutPeriods(['12T08:00', '14T17:00']);

  expect(days.map(({ fullDayEntries }) => fullDayEntries.length)).toEqual([0, 1, 1, 1, 0]);
  expect(days.flatMap(({ blocks }) => blocks)).toEqual([]);
});

test('a block sits at its wall-clock time on the day the clocks go forward', () => {
  const entries = buildEntries([{ start: '2027-03-28T08:00:00+02:00', end: '2027-03-28T09:00:00+02:00' }]);

  expect(layOutWeek(entries, '2027-03-22').days.at(-1)?.blocks).toMatchObject([{ startMinute: 480, endMinute: 540 }]);
});

test('free slots are whole hours, or the half of an hour that a block leaves', () => {
  expect(listFreeSlots([{ startMinute: 480, endMinute: 570 }], [8, 9, 10])).toEqual([
    { startMinute: 570, endMinute: 600 },
    { startMinute: 600, endMinute: 660 },
  ]);
});

test('no block ever covers another', () => {
  const periodArbitrary = fc.tuple(fc.integer({ min: 0, max: 1439 }), fc.integer({ min: 1, max: 300 }));
  const isCovering = (first: WeekBlock, second: WeekBlock) =>
    first !== second &&
    first.startMinute < second.endMinute &&
    second.startMinute < first.endMinute &&
    (first.columnIndex === second.columnIndex || first.columnCount !== second.columnCount);

  fc.assert(
    fc.property(fc.array(periodArbitrary, { maxLength: 12 }), (periods) => {
      const entries = buildEntries(
        periods.map(([startMinute, duration]) => ({
          start: getInstantOnDay(monday, startMinute).toISOString(),
          end: getInstantOnDay(monday, startMinute + duration).toISOString(),
        })),
      );
      const blocks = layOutWeek(entries, monday).days[0]?.blocks ?? [];

      expect(blocks).toHaveLength(periods.length);
      expect(blocks.filter((block) => blocks.some((other) => isCovering(block, other)))).toEqual([]);
    }),
    { seed: 26 },
  );
});
