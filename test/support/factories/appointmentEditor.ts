import { createEmptyValues, type EditorValues } from '../../../src/entities/appointmentEditor/values';

/** Tuesday 12 January 2027, from 10:00 to 11:00. */
export function buildEditorValues(overrides: Partial<EditorValues> = {}): EditorValues {
  return { ...createEmptyValues(Date.parse('2027-01-12T10:00')), title: 'CAD practice', ...overrides };
}
