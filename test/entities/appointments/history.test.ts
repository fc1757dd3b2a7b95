import { findLatestMove, listFieldChanges } from '../../../src/entities/appointments/history';
import { buildAppointment, buildHistoryEntry } from '../../support/factories/appointments';

const now = '2027-01-12T09:41';

test('a move within the day shows only the times', () => {
  expect(listFieldChanges(buildHistoryEntry({ start: '2027-01-12T11:00', end: '2027-01-12T12:30' }), now)).toEqual([
    { field: 'time', before: '10:00 – 11:30', after: '11:00 – 12:30' },
  ]);
});

test('a move to another day shows both dates', () => {
  expect(listFieldChanges(buildHistoryEntry({ start: '2027-01-13T10:00', end: '2027-01-13T11:30' }), now)).toEqual([
    { field: 'time', before: 'Tue 12 Jan, 10:00 – 11:30', after: 'Wed 13 Jan, 10:00 – 11:30' },
  ]);
});

test('a removed location is named', () => {
  expect(listFieldChanges(buildHistoryEntry({ location: null }), now)).toEqual([
    { field: 'place', before: 'Room B 114', after: 'No location' },
  ]);
});

test('a later change of title does not hide the latest move', () => {
  const move = buildHistoryEntry({ location: 'Lab 3' });
  const history = [buildHistoryEntry({ location: 'Lab 1' }), move, buildHistoryEntry({ title: 'CAD exam' })];

  expect(findLatestMove(buildAppointment({ history }), now)).toBe(move);
});
