import { appointmentSchema } from '../../../src/entities/appointmentEditor/schema';
import type { EditorValues } from '../../../src/entities/appointmentEditor/values';
import { validateForm } from '../../../src/entities/validateForm';
import { buildEditorValues } from '../../support/factories/appointmentEditor';

const workingDays = { intervalWeeks: 1, weekdays: [1, 2, 3, 4, 5] };

test.each<[string, Partial<EditorValues>]>([
  ['a title alone', {}],
  ['a title of 120 characters', { title: 'x'.repeat(120) }],
  ['a reminder at the start', { reminderMinutes: 0 }],
  ['a series of 260 appointments', { series: { ...workingDays, until: '2028-01-10' } }],
])('%s is valid', (_, overrides) => {
  expect(validateForm(appointmentSchema, buildEditorValues(overrides))).toEqual({});
});

test.each<[Partial<EditorValues>, string]>([
  [{ title: '  ' }, 'Enter a title'],
  [{ title: 'x'.repeat(121) }, 'Use at most 120 characters'],
  [{ end: Date.parse('2027-01-12T10:00') }, 'End must be after start'],
  [{ reminderMinutes: 1441 }, 'Enter a whole number from 0 to 1440'],
  [{ series: { intervalWeeks: 1, weekdays: [], until: '2027-03-30' } }, 'Choose at least one weekday'],
  [{ series: { ...workingDays, until: '2027-01-11' } }, 'The series ends before its first appointment'],
  [{ series: { ...workingDays, until: '2028-01-11' } }, 'A series can have at most 260 appointments'],
])('case %# is refused at its field', (overrides, message) => {
  const [field = ''] = Object.keys(overrides);

  expect(validateForm(appointmentSchema, buildEditorValues(overrides))).toEqual({ [field]: message });
});
