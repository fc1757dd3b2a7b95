import type { Collections } from '../collections';
import { addDays, countDaysBetween, getInstantOnDay, getMinuteOfDay, toDayKey } from '../dates';
import type { Appointment, HistoryEntry, Invitation, LocalAppointment } from './appointment';
import type { AppointmentChanges, AppointmentFields } from './writes';

/** Who made a queued write and when, and the groups that it may invite. */
export type EditContext = { userId: string; queuedAt: string; groups: Collections['groups'] };

const COPIED_FIELDS = ['title', 'location', 'online', 'description', 'reminderMinutes', 'groupId'] as const;

function listPersonalInviteeIds({ invitations }: Appointment): string[] {
  return invitations.filter(({ personal }) => personal).map(({ userId }) => userId);
}

/** Invites `personalIds` and the members of the appointment's group. Existing responses are kept. */
function inviteUsers(
  appointment: Appointment,
  personalIds: readonly string[],
  { groups, userId }: EditContext,
): Appointment {
  const group = groups.get(appointment.groupId ?? '');
  const responses = new Map(appointment.invitations.map((invitation) => [invitation.userId, invitation.response]));
  const invitations = [...new Set([...personalIds, ...(group?.memberIds ?? [])])]
    .filter((inviteeId) => inviteeId !== userId)
    .map((inviteeId): Invitation => ({
      userId: inviteeId,
      response: responses.get(inviteeId) ?? 'pending',
      personal: personalIds.includes(inviteeId),
    }));
  return { ...appointment, invitations, groupName: group?.name ?? null };
}

/** Of a series, only the first occurrence exists until the server has created the others. */
export function predictCreation(
  id: string,
  { inviteeIds, ...fields }: AppointmentFields,
  context: EditContext,
): LocalAppointment {
  const appointment: Appointment = {
    ...fields,
    id,
    scopeId: id,
    organizerId: context.userId,
    groupName: null,
    seriesId: fields.series ? id : null,
    status: 'scheduled',
    cancellationReason: null,
    version: 1,
    revision: 1,
    updatedAt: context.queuedAt,
    invitations: [],
    history: [],
  };
  return { ...inviteUsers(appointment, inviteeIds, context), isOnlyQueued: true };
}

function getState({ title, start, end, location, online, status }: Appointment): HistoryEntry['after'] {
  return { title, start, end, location, online, cancelled: status === 'cancelled' };
}

/** Raises `revision` as the server will, so that a second queued edit is not refused as stale. */
function recordRevision(before: Appointment, after: Appointment, { userId, queuedAt }: EditContext): Appointment {
  const historyEntry = { actorId: userId, changedAt: queuedAt, before: getState(before), after: getState(after) };
  const isListed = JSON.stringify(historyEntry.before) !== JSON.stringify(historyEntry.after);
  return {
    ...after,
    revision: before.revision + 1,
    history: isListed ? [...before.history, historyEntry] : before.history,
  };
}

export function predictCancellation(
  appointment: Appointment,
  reason: string | null,
  context: EditContext,
): Appointment {
  if (appointment.status === 'cancelled') return appointment;
  return recordRevision(appointment, { ...appointment, status: 'cancelled', cancellationReason: reason }, context);
}

/**
 * Gives `occurrence` the new wall-clock times of `target`, moved by as many days as `target` moves. When only the end
 * changes, an occurrence with a start time of its own keeps it.
 */
function moveOccurrence(
  occurrence: Appointment,
  target: Appointment,
  { start = target.start, end = target.end }: AppointmentChanges,
) {
  const isStartKept = Date.parse(start) === Date.parse(target.start);
  if (isStartKept && Date.parse(end) === Date.parse(target.end)) return undefined;

  if (isStartKept && getMinuteOfDay(occurrence.start) !== getMinuteOfDay(start)) {
    const durationMs = Date.parse(end) - Date.parse(start);
    return { end: new Date(Date.parse(occurrence.start) + durationMs).toISOString() };
  }

  const dayOffset = countDaysBetween(target.start, occurrence.start);
  const shiftInstant = (instant: string) =>
    getInstantOnDay(addDays(toDayKey(instant), dayOffset), getMinuteOfDay(instant)).toISOString();
  return { start: shiftInstant(start), end: shiftInstant(end) };
}

/** Applies to `occurrence` what `changes` alters in `target`; the occurrence keeps its own values for the rest. */
export function predictUpdate(
  occurrence: Appointment,
  target: Appointment,
  changes: AppointmentChanges,
  context: EditContext,
): Appointment {
  const changedFields = COPIED_FIELDS.filter(
    (field) => changes[field] !== undefined && changes[field] !== target[field],
  );
  const period = moveOccurrence(occurrence, target, changes);
  let updated: Appointment = {
    ...occurrence,
    ...Object.fromEntries(changedFields.map((field) => [field, changes[field]])),
    ...period,
  };

  if (changes.inviteeIds || changedFields.includes('groupId')) {
    const oldIds = listPersonalInviteeIds(target);
    const newIds = changes.inviteeIds ?? oldIds;
    const keptIds = listPersonalInviteeIds(occurrence).filter((id) => newIds.includes(id) || !oldIds.includes(id));
    updated = inviteUsers(updated, [...keptIds, ...newIds.filter((id) => !oldIds.includes(id))], context);
  }
  if (period || updated.location !== occurrence.location || updated.online !== occurrence.online) {
    updated = { ...updated, status: 'changed', version: occurrence.version + 1 };
  }
  return recordRevision(occurrence, updated, context);
}
