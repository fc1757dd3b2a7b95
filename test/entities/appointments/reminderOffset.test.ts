import { getOwnReminderMinutes } from '../../../src/entities/appointments/reminderOffset';
import { applyUpserts, EMPTY_COLLECTIONS } from '../../../src/entities/collections';
import type { QueuedWrite } from '../../../src/entities/writes';
import { buildSeries } from '../../support/factories/appointments';
import { buildQueuedWrite } from '../../support/factories/sync';

const appointments = buildSeries(['2027-01-12', '2027-01-19', '2027-01-26']);
const reminderPreferences = [{ id: 'occurrence-2', scopeId: 'amira', reminderMinutes: 60 }];
const collections = applyUpserts(EMPTY_COLLECTIONS, { appointments, reminderPreferences });

function listOffsets(...writes: QueuedWrite[]): (number | null)[] {
  return appointments.map((appointment) => getOwnReminderMinutes(appointment, collections, writes));
}

function buildWrite(reminderMinutes: number | null): QueuedWrite {
  return buildQueuedWrite({
    kind: 'setOwnReminder',
    appointmentId: 'occurrence-1',
    scope: 'following',
    reminderMinutes,
  });
}

test('a queued offset applies to the following occurrences', () => {
  expect(listOffsets(buildWrite(0))).toEqual([null, 0, 0]);
});

test('a queued reset hides the synced offset', () => {
  expect(listOffsets(buildWrite(null))).toEqual([null, null, null]);
});

test('a refused offset leaves the synced one in effect', () => {
  expect(listOffsets({ ...buildWrite(5), status: 'failed' })).toEqual([null, null, 60]);
});
