import {
  alignStartWithSeries,
  getDefaultStart,
  moveStart,
  replaceDay,
  toAppointmentFields,
} from '../../../src/entities/appointmentEditor/values';
import { buildEditorValues } from '../../support/factories/appointmentEditor';

const tuesdays = { intervalWeeks: 1, weekdays: [2], until: '2027-03-30' };

test.each([
  ['2027-01-13', '2027-01-12T14:20', '2027-01-13T09:00'],
  ['2027-01-12', '2027-01-12T06:20', '2027-01-12T09:00'],
  ['2027-01-12', '2027-01-12T14:20', '2027-01-12T15:00'],
  ['2027-01-12', '2027-01-12T23:20', '2027-01-13T00:00'],
])('a new appointment on %s at %s starts at %s', (day, now, expected) => {
  expect(getDefaultStart(day, new Date(now))).toBe(Date.parse(expected));
});

test('moving the start keeps the duration', () => {
  const moved = moveStart(buildEditorValues(), Date.parse('2027-01-14T23:30'));

  expect(moved.end).toBe(Date.parse('2027-01-15T00:30'));
});

test('moving the start can repair an end that was too early', () => {
  const end = Date.parse('2027-01-12T09:00');

  expect(moveStart(buildEditorValues({ end }), Date.parse('2027-01-12T08:00')).end).toBe(end);
});

test('a series on the start’s weekday follows the start', () => {
  const moved = moveStart(buildEditorValues({ series: tuesdays }), Date.parse('2027-01-14T10:00'));

  expect(moved.series?.weekdays).toEqual([4]);
});

test('a series on chosen weekdays keeps them when the start moves', () => {
  const values = buildEditorValues({ series: { ...tuesdays, weekdays: [2, 5] } });

  expect(moveStart(values, Date.parse('2027-01-14T10:00')).series?.weekdays).toEqual([2, 5]);
});

test('a series that skips the start’s weekday starts on its first day', () => {
  const aligned = alignStartWithSeries(buildEditorValues({ series: { ...tuesdays, weekdays: [5] } }));

  expect(aligned.start).toBe(Date.parse('2027-01-15T10:00'));
});

test('another day keeps the wall-clock time across a DST transition', () => {
  expect(replaceDay(Date.parse('2027-03-22T07:00Z'), '2027-03-29')).toBe(Date.parse('2027-03-29T06:00Z'));
});

test('blank text is sent as null', () => {
  const fields = toAppointmentFields(buildEditorValues({ location: ' ', description: '\n' }));

  expect(fields).toMatchObject({ location: null, description: null });
});
