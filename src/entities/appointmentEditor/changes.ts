import type { AppointmentChanges } from '../appointments/writes';
import { toAppointmentFields, type EditorValues } from './values';

export type EditableField = Exclude<keyof EditorValues, 'series'>;

/** The fields of one group change together: a start of one copy with an end of another could be invalid. */
const FIELD_GROUPS: EditableField[][] = [
  ['title'],
  ['start', 'end'],
  ['location'],
  ['online'],
  ['inviteeIds'],
  ['groupId'],
  ['reminderMinutes'],
  ['description'],
];

function normalizeValues(values: EditorValues) {
  return { ...toAppointmentFields(values), inviteeIds: [...values.inviteeIds].sort().join() };
}

function pickFields<Values extends Record<EditableField, unknown>>(values: Values, fields: EditableField[]) {
  return Object.fromEntries(fields.map((field) => [field, values[field]])) as Partial<Pick<Values, EditableField>>;
}

export function listChangedFields(original: EditorValues, edited: EditorValues): EditableField[] {
  const [before, after] = [normalizeValues(original), normalizeValues(edited)];
  return FIELD_GROUPS.filter((fields) => fields.some((field) => before[field] !== after[field])).flat();
}

export function getChanges(original: EditorValues, edited: EditorValues): AppointmentChanges {
  return pickFields(toAppointmentFields(edited), listChangedFields(original, edited));
}

/** Returns `newer` with whatever the user changed from `original` to `edited`. */
export function reapplyEdits(original: EditorValues, edited: EditorValues, newer: EditorValues): EditorValues {
  return { ...newer, ...pickFields(edited, listChangedFields(original, edited)) };
}
