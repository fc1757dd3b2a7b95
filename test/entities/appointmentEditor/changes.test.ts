import { getChanges, reapplyEdits } from '../../../src/entities/appointmentEditor/changes';
import { buildEditorValues } from '../../support/factories/appointmentEditor';

const original = buildEditorValues({ location: 'A 201', inviteeIds: ['amira', 'jonas'] });

test('only changed fields are sent', () => {
  expect(getChanges(original, { ...original, location: '' })).toEqual({ location: null });
});

test('surrounding spaces and the order of invitees are no change', () => {
  expect(getChanges(original, { ...original, location: 'A 201 ', inviteeIds: ['jonas', 'amira'] })).toEqual({});
});

test('a new end is sent with its start', () => {
  const changes = getChanges(original, { ...original, end: Date.parse('2027-01-12T12:00') });

  expect(Object.keys(changes)).toEqual(['start', 'end']);
});

test('a newer copy supplies the fields that the user did not edit', () => {
  const merged = reapplyEdits(original, { ...original, title: 'CAM' }, { ...original, location: 'B 114' });

  expect(merged).toMatchObject({ title: 'CAM', location: 'B 114' });
});

test('a typed value wins over that of a newer copy', () => {
  const merged = reapplyEdits(original, { ...original, location: 'Lab 1' }, { ...original, location: 'B 114' });

  expect(merged.location).toBe('Lab 1');
});
