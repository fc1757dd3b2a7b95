import type { Appointment } from '../appointments/appointment';
import type { Collections } from '../collections';
import { toDayKey } from '../dates';
import { moveStart, replaceDay, toEditorValues, type EditorValues } from './values';

type Context = Pick<Collections, 'people' | 'groups'> & { userId: string; now: Date };

/** Copies `appointment` without the invitees that `userId` cannot invite. The copy of a past one is dated today. */
export function createDuplicateValues(
  appointment: Appointment,
  { people, groups, userId, now }: Context,
): EditorValues {
  const original = toEditorValues(appointment);
  const values = {
    ...original,
    inviteeIds: original.inviteeIds.filter((id) => id !== userId && people.get(id)?.active),
    groupId: groups.get(original.groupId ?? '')?.id ?? null,
  };
  return values.start < now.getTime() ? moveStart(values, replaceDay(values.start, toDayKey(now))) : values;
}
