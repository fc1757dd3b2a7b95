import type { Collections } from '../collections';
import type { Snapshot } from '../snapshot';
import { filterWrites } from '../writes';
import { isInScope, type Appointment, type LocalAppointment } from './appointment';
import { predictCancellation, predictCreation, predictUpdate, type EditContext } from './queuedEdits';
import { APPOINTMENT_WRITE_KINDS, type QueuedAppointmentWrite } from './writes';

export type LocalAppointments = ReadonlyMap<string, LocalAppointment>;

function predictEffect(
  occurrence: Appointment,
  target: Appointment,
  write: QueuedAppointmentWrite,
  context: EditContext,
): Appointment {
  switch (write.kind) {
    case 'updateAppointment':
      // The server will refuse to edit an appointment that another device has cancelled.
      return target.status === 'cancelled' ? occurrence : predictUpdate(occurrence, target, write.changes, context);
    case 'cancelAppointment':
      return predictCancellation(occurrence, write.reason, context);
    case 'respondToAppointment': {
      const { response } = write;
      const invitations = occurrence.invitations.map((invitation) =>
        invitation.userId === context.userId ? { ...invitation, response } : invitation,
      );
      return { ...occurrence, invitations };
    }
    default:
      return occurrence;
  }
}

function markWriteStatus(appointment: LocalAppointment, { status }: QueuedAppointmentWrite): LocalAppointment {
  if (status === 'sent' || appointment.writeStatus === 'failed') return appointment;
  return { ...appointment, writeStatus: status };
}

/** Returns the appointments that `write` adds or replaces. */
function applyWrite(
  appointments: LocalAppointments,
  write: QueuedAppointmentWrite,
  context: EditContext,
): LocalAppointment[] {
  const target = appointments.get(write.appointmentId);
  if (write.kind === 'createAppointment') {
    return target ? [] : [markWriteStatus(predictCreation(write.appointmentId, write.fields, context), write)];
  }
  if (!target) return [];
  // Everyone else sees the server's state, so a refused change is flagged but not shown as done.
  if (write.status === 'failed') return [markWriteStatus(target, write)];

  return [...appointments.values()]
    .filter((appointment) => isInScope(appointment, target, write.scope))
    .map((occurrence) => markWriteStatus(predictEffect(occurrence, target, write, context), write));
}

/** Returns the cached appointments with the effects of `writes`, which are applied in order. */
export function applyAppointmentWrites(
  { appointments, groups }: Pick<Collections, 'appointments' | 'groups'>,
  writes: readonly QueuedAppointmentWrite[],
  userId: string,
): LocalAppointments {
  if (writes.length === 0) return appointments;

  const localAppointments = new Map<string, LocalAppointment>(appointments);
  for (const write of writes) {
    for (const appointment of applyWrite(localAppointments, write, { userId, groups, queuedAt: write.queuedAt })) {
      localAppointments.set(appointment.id, appointment);
    }
  }
  return localAppointments;
}

export function getLocalAppointments({ collections, writes, account }: Snapshot): LocalAppointments {
  return applyAppointmentWrites(collections, filterWrites(writes, ...APPOINTMENT_WRITE_KINDS), account.id);
}
