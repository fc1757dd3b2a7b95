import type { components } from '../../generated/api';
import type { Entity } from '../collections';

export type Appointment = Entity<'appointments'>;
export type Invitation = Appointment['invitations'][number];
export type InvitationResponse = Invitation['response'];
export type Series = NonNullable<Appointment['series']>;
export type SeriesScope = components['schemas']['SeriesScope'];
export type HistoryEntry = Appointment['history'][number];

/** An appointment as the user sees it: the cached one with the effects of their queued writes. */
export type LocalAppointment = Appointment & {
  /** Set while the server lacks one of the user's changes. */
  writeStatus?: 'pending' | 'failed';
  /** Set while the server lacks the appointment itself. */
  isOnlyQueued?: boolean;
};

/** Returns undefined when the user is not invited, which is the case for the organiser. */
export function getResponse(appointment: Appointment, userId: string): InvitationResponse | undefined {
  return appointment.invitations.find((invitation) => invitation.userId === userId)?.response;
}

/** Whether the appointment will still take place or is running. */
export function isOpen(appointment: Appointment, nowMs: number): boolean {
  return appointment.status !== 'cancelled' && Date.parse(appointment.end) > nowMs;
}

/** Whether an action on `target` with this scope reaches `appointment`. Cancelled occurrences are left alone. */
export function isInScope(appointment: Appointment, target: Appointment, scope: SeriesScope): boolean {
  if (appointment.id === target.id) return true;
  return (
    scope === 'following' &&
    target.seriesId !== null &&
    appointment.seriesId === target.seriesId &&
    appointment.status !== 'cancelled' &&
    Date.parse(appointment.start) >= Date.parse(target.start)
  );
}
