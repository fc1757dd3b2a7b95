import { createDuplicateValues } from '../../../src/entities/appointmentEditor/duplication';
import type { Appointment } from '../../../src/entities/appointments/appointment';
import { buildAppointment, buildInvitation } from '../../support/factories/appointments';
import { buildPerson } from '../../support/factories/people';

const people = [buildPerson({ id: 'me' }), buildPerson({ id: 'amira' }), buildPerson({ id: 'daniel', active: false })];

function duplicateAppointment(overrides: Partial<Appointment>, now = '2027-01-11T09:00') {
  return createDuplicateValues(buildAppointment(overrides), {
    people: new Map(people.map((person) => [person.id, person])),
    groups: new Map(),
    userId: 'me',
    now: new Date(now),
  });
}

test('a copy leaves out the user and deactivated people', () => {
  const invitations = people.map(({ id }) => buildInvitation(id));

  expect(duplicateAppointment({ invitations }).inviteeIds).toEqual(['amira']);
});

test('a copy leaves out a group that the user is not in', () => {
  expect(duplicateAppointment({ groupId: 'electronics' }).groupId).toBeNull();
});

test('the copy of a past appointment is dated today', () => {
  expect(duplicateAppointment({}, '2027-02-01T08:00').start).toBe(Date.parse('2027-02-01T10:00'));
});
