import { http, HttpResponse } from 'msw';

import { filterWrites } from '../../../src/entities/writes';
import {
  createAppointment,
  overwriteNewerRevision,
  updateAppointment,
} from '../../../src/usecases/appointments/appointmentWrites';
import { flushWriteQueue } from '../../../src/usecases/queue/flushWriteQueue';
import { buildAppointment, buildAppointmentFields } from '../../support/factories/appointments';
import { apiUrl, mockApi, respondWithError } from '../../support/mockApi';
import { startSession, type RunningApp } from '../../support/startSession';

const appointment = buildAppointment();
const update = { changes: { location: 'Lab 3' }, scope: 'single', revision: 1 } as const;

async function writeOfflineAndFlush({ device, session }: RunningApp, write: () => Promise<unknown>) {
  device.setState({ isOnline: false });
  await write();
  device.setState({ isOnline: true });
  await flushWriteQueue(session);
}

test('a creation is sent with its client id and its response is cached', async () => {
  const { session } = await startSession();
  mockApi.use(
    http.post<never, { id: string }>(`${apiUrl}/appointments`, async ({ request }) =>
      HttpResponse.json(buildAppointment({ id: (await request.json()).id })),
    ),
  );

  await createAppointment(session, appointment.id, buildAppointmentFields());

  expect([...session.cache.store.getState().collections.appointments.keys()]).toEqual([appointment.id]);
});

test('editing a refused creation sends the corrected creation', async () => {
  const app = await startSession();
  mockApi.use(
    http.post<never, { location: string }>(`${apiUrl}/appointments`, async ({ request }) =>
      (await request.json()).location === 'Lab 3' ? HttpResponse.json(appointment) : respondWithError(422, 'invalid'),
    ),
  );
  await writeOfflineAndFlush(app, () => createAppointment(app.session, appointment.id, buildAppointmentFields()));

  await updateAppointment(app.session, appointment, update);
  await flushWriteQueue(app.session);

  expect(app.session.queue.store.getState().writes).toEqual([]);
  expect(app.session.cache.store.getState().collections.appointments.has(appointment.id)).toBe(true);
});

test('overwriting sends a stale update again with the newest revision', async () => {
  const app = await startSession({ upserts: { appointments: [{ ...appointment, revision: 4 }] } });
  const revisions: number[] = [];
  mockApi.use(
    http.patch<never, { revision: number }>(`${apiUrl}/appointments/:id`, async ({ request }) => {
      revisions.push((await request.json()).revision);
      return respondWithError(409, 'stale_revision');
    }),
  );
  await writeOfflineAndFlush(app, () => updateAppointment(app.session, appointment, update));

  for (const write of filterWrites(app.session.queue.store.getState().writes, 'updateAppointment')) {
    await overwriteNewerRevision(app.session, write);
  }
  await flushWriteQueue(app.session);

  expect(revisions).toEqual([1, 4]);
});
