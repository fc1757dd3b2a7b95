import { getResponse, type Appointment } from '../../../src/entities/appointments/appointment';
import { applyAppointmentWrites } from '../../../src/entities/appointments/localAppointments';
import type { AppointmentChanges, QueuedAppointmentWrite } from '../../../src/entities/appointments/writes';
import { applyUpserts, EMPTY_COLLECTIONS } from '../../../src/entities/collections';
import {
  buildAppointment,
  buildAppointmentFields,
  buildInvitation,
  buildSeries,
} from '../../support/factories/appointments';
import { buildGroup } from '../../support/factories/groups';
import { buildQueuedWrite } from '../../support/factories/sync';

const userId = 'michael';
const group = buildGroup({ memberIds: [userId, 'amira'] });
const appointment = buildAppointment({ id: 'single', organizerId: userId });
const tuesdays = ['2027-03-16', '2027-03-23', '2027-03-30'];
const fromSecond = { appointmentId: 'occurrence-1', scope: 'following' } as const;

function applyWrites(appointments: Appointment[], ...writes: QueuedAppointmentWrite[]) {
  return [
    ...applyAppointmentWrites(
      applyUpserts(EMPTY_COLLECTIONS, { appointments, groups: [group] }),
      writes,
      userId,
    ).values(),
  ];
}

function buildCreation(fields = buildAppointmentFields()) {
  return buildQueuedWrite({ kind: 'createAppointment', appointmentId: 'single', fields });
}

function buildUpdate(changes: AppointmentChanges, target: object = {}) {
  return buildQueuedWrite({
    kind: 'updateAppointment',
    appointmentId: 'single',
    scope: 'single',
    revision: 1,
    changes,
    ...target,
  });
}

test('a queued creation appears as pending', () => {
  expect(applyWrites([], buildCreation())).toMatchObject([
    { id: 'single', organizerId: userId, writeStatus: 'pending', isOnlyQueued: true },
  ]);
});

test('a queued creation invites the group’s members except the organiser', () => {
  const [created] = applyWrites([], buildCreation(buildAppointmentFields({ groupId: group.id, inviteeIds: ['sara'] })));

  expect(created?.invitations.map((invitation) => invitation.userId)).toEqual(['sara', 'amira']);
});

test('a creation that has already synced appears once, as the server has it', () => {
  expect(applyWrites([appointment], buildCreation())).toEqual([appointment]);
});

test('a refused creation stays visible', () => {
  expect(applyWrites([], { ...buildCreation(), status: 'failed' })).toMatchObject([{ writeStatus: 'failed' }]);
});

test('a queued change of place marks the appointment as changed and enters its history', () => {
  expect(applyWrites([appointment], buildUpdate({ location: 'Lab 3' }))).toMatchObject([
    {
      location: 'Lab 3',
      status: 'changed',
      history: [{ before: { location: 'Room B 114' }, after: { location: 'Lab 3' } }],
    },
  ]);
});

test('a queued change of title does not mark the appointment as changed', () => {
  expect(applyWrites([appointment], buildUpdate({ title: 'CAD exam' }))).toMatchObject([
    { title: 'CAD exam', status: 'scheduled' },
  ]);
});

test('each queued update raises the revision', () => {
  expect(applyWrites([appointment], buildUpdate({ title: 'First' }), buildUpdate({ title: 'Second' }))).toMatchObject([
    { revision: 3 },
  ]);
});

test('a refused update is flagged and not applied', () => {
  expect(applyWrites([appointment], { ...buildUpdate({ location: 'Lab 3' }), status: 'failed' })).toEqual([
    { ...appointment, writeStatus: 'failed' },
  ]);
});

test('a write to an appointment that is gone shows nothing', () => {
  expect(applyWrites([], buildUpdate({ title: 'CAD exam' }))).toEqual([]);
});

test('changing the invitees keeps the responses of those who stay', () => {
  const invitations = [buildInvitation('amira', 'accepted'), buildInvitation('jonas')];

  expect(
    applyWrites([{ ...appointment, invitations }], buildUpdate({ inviteeIds: ['amira', 'priya'] }))[0]?.invitations,
  ).toEqual([buildInvitation('amira', 'accepted'), buildInvitation('priya')]);
});

test('moving following occurrences keeps their wall-clock time across a clock change', () => {
  const update = buildUpdate({ start: '2027-03-24T08:00', end: '2027-03-24T09:00' }, fromSecond);

  expect(applyWrites(buildSeries(tuesdays), update).map(({ start }) => new Date(start).toISOString())).toEqual([
    '2027-03-16T09:00:00.000Z',
    '2027-03-24T07:00:00.000Z',
    '2027-03-31T06:00:00.000Z',
  ]);
});

test('renaming following occurrences keeps their own locations', () => {
  const series = buildSeries(tuesdays).map((occurrence, index) => ({ ...occurrence, location: `Lab ${index}` }));

  expect(applyWrites(series, buildUpdate({ title: 'CAD exam', location: 'Lab 1' }, fromSecond))[2]).toMatchObject({
    title: 'CAD exam',
    location: 'Lab 2',
  });
});

test('cancelling following occurrences leaves the earlier ones', () => {
  const cancellation = buildQueuedWrite({ kind: 'cancelAppointment', reason: null, ...fromSecond });

  expect(applyWrites(buildSeries(tuesdays), cancellation).map(({ status }) => status)).toEqual([
    'scheduled',
    'cancelled',
    'cancelled',
  ]);
});

test('a later response to one occurrence overrides an earlier one to the series', () => {
  const occurrences = applyWrites(
    buildSeries(tuesdays, { invitations: [buildInvitation(userId)] }),
    buildQueuedWrite({ kind: 'respondToAppointment', response: 'accepted', ...fromSecond }),
    buildQueuedWrite({
      kind: 'respondToAppointment',
      response: 'declined',
      appointmentId: 'occurrence-2',
      scope: 'single',
    }),
  );

  expect(occurrences.map((occurrence) => getResponse(occurrence, userId))).toEqual(['pending', 'accepted', 'declined']);
});

test('a queued series has the id that the server will give it', () => {
  const series = { intervalWeeks: 1, weekdays: [2], until: '2027-03-30' };

  expect(applyWrites([], buildCreation(buildAppointmentFields({ series })))).toMatchObject([{ seriesId: 'single' }]);
});

test('a queued update does not revive an appointment that another device cancelled', () => {
  expect(applyWrites([{ ...appointment, status: 'cancelled' }], buildUpdate({ location: 'Lab 3' }))).toMatchObject([
    { status: 'cancelled' },
  ]);
});

test('a new end for following occurrences keeps a start that was moved for one week', () => {
  const series = buildSeries(tuesdays).map((occurrence, index) =>
    index === 2 ? { ...occurrence, start: '2027-03-30T14:00', end: '2027-03-30T15:30' } : occurrence,
  );

  expect(applyWrites(series, buildUpdate({ end: '2027-03-23T12:00' }, fromSecond))[2]).toMatchObject({
    start: '2027-03-30T14:00',
    end: new Date('2027-03-30T16:00').toISOString(),
  });
});
