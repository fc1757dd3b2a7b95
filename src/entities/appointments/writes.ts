import type { components } from '../../generated/api';
import type { QueuedWrite } from '../writes';
import type { Appointment, SeriesScope } from './appointment';

/** The content of a new appointment. */
export type AppointmentFields = Required<Omit<components['schemas']['CreateAppointmentRequest'], 'id'>>;

/** An omitted field keeps its value. */
export type AppointmentChanges = Partial<Omit<AppointmentFields, 'series'>>;

/** What the detail screen and a notification's buttons can do to an appointment. */
export type AppointmentAction =
  | { kind: 'cancelAppointment'; reason: string | null }
  | { kind: 'respondToAppointment'; response: 'accepted' | 'declined' }
  /** Null returns to the organiser's offset. */
  | { kind: 'setOwnReminder'; reminderMinutes: number | null };

type Target = { appointmentId: string; scope: SeriesScope };

export type AppointmentWrite =
  | { kind: 'createAppointment'; appointmentId: string; fields: AppointmentFields }
  | (Target & { kind: 'updateAppointment'; revision: number; changes: AppointmentChanges })
  | (Target & AppointmentAction);

export type QueuedAppointmentWrite = QueuedWrite<AppointmentWrite>;

export const APPOINTMENT_WRITE_KINDS = [
  'createAppointment',
  'updateAppointment',
  'cancelAppointment',
  'respondToAppointment',
  'setOwnReminder',
] as const;

/** The occurrences of a series share a thread, because a write to one can reach the others. */
export function getThreadKey({ id, seriesId }: Pick<Appointment, 'id' | 'seriesId'>): string {
  return `appointments/${seriesId ?? id}`;
}
