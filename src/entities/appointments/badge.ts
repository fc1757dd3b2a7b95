import type { NotificationKind } from '../notifications/notice';
import { listUnreadNotifications } from '../notifications/notifications';
import type { Snapshot } from '../snapshot';
import { getResponse, isOpen } from './appointment';
import { getLocalAppointments } from './localAppointments';

const CHANGE_KINDS: NotificationKind[] = ['changed', 'cancelled', 'removed'];

/** Counts unanswered future invitations and unseen changes. A series, or an appointment that is both, counts once. */
export function countCalendarBadge(snapshot: Snapshot): number {
  const appointments = getLocalAppointments(snapshot);
  const unansweredKeys = [...appointments.values()]
    .filter(
      (appointment) => isOpen(appointment, snapshot.now) && getResponse(appointment, snapshot.account.id) === 'pending',
    )
    .map(({ id, seriesId }) => seriesId ?? id);
  const changedKeys = listUnreadNotifications(snapshot)
    .filter(({ kind }) => CHANGE_KINDS.includes(kind))
    .map(({ id, subjectId }) => appointments.get(subjectId ?? '')?.seriesId ?? subjectId ?? id);
  return new Set([...unansweredKeys, ...changedKeys]).size;
}
