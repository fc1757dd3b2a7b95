import type { Appointment, SeriesScope } from '../../entities/appointments/appointment';
import {
  getThreadKey,
  type AppointmentAction,
  type AppointmentChanges,
  type AppointmentFields,
} from '../../entities/appointments/writes';
import { filterWrites, type QueuedWrite, type WriteOfKind } from '../../entities/writes';
import { enqueueWrite, retryWrite, submitWrite, type WriteOutcome } from '../queue/enqueueWrite';
import type { Session } from '../session/session';

type Update = { changes: AppointmentChanges; scope: SeriesScope; revision: number };

/** `appointmentId` is made by the caller with `createId`; saving again with the same id creates no duplicate. */
export function createAppointment(
  session: Session,
  appointmentId: string,
  fields: AppointmentFields,
): Promise<WriteOutcome> {
  const threadKey = getThreadKey({ id: appointmentId, seriesId: null });
  return submitWrite(session, { kind: 'createAppointment', appointmentId, fields }, { threadKey, label: fields.title });
}

/** Editing an appointment whose creation was refused corrects that write and sends it again. */
export async function updateAppointment(
  session: Session,
  appointment: Appointment,
  update: Update,
): Promise<WriteOutcome> {
  const refusedCreation = filterWrites(session.queue.store.getState().writes, 'createAppointment').find(
    ({ appointmentId, status }) => appointmentId === appointment.id && status === 'failed',
  );
  if (refusedCreation) {
    await session.queue.updateWrite(refusedCreation.writeId, {
      fields: { ...refusedCreation.fields, ...update.changes },
    });
    await retryWrite(session, refusedCreation);
    return { status: 'queued' };
  }

  return submitWrite(
    session,
    { kind: 'updateAppointment', appointmentId: appointment.id, ...update },
    { threadKey: getThreadKey(appointment), label: update.changes.title ?? appointment.title },
  );
}

/** Resolves when the action is stored. A refusal appears later, as a failed write. */
export async function enqueueAppointmentAction(
  session: Session,
  appointment: Appointment,
  action: AppointmentAction,
  scope: SeriesScope,
): Promise<void> {
  await enqueueWrite(
    session,
    { ...action, appointmentId: appointment.id, scope },
    { threadKey: getThreadKey(appointment), label: appointment.title },
  );
}

/** Sends an update that was refused as stale again, based on the newest revision, so that it overwrites that one. */
export async function overwriteNewerRevision(
  session: Session,
  write: QueuedWrite<WriteOfKind<'updateAppointment'>>,
): Promise<void> {
  await session.synchronize();
  const appointment = session.cache.store.getState().collections.appointments.get(write.appointmentId);
  await session.queue.updateWrite(write.writeId, { revision: appointment?.revision ?? write.revision });
  await retryWrite(session, write);
}
