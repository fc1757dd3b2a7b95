import type { EditorValues } from '../../../entities/appointmentEditor/values';
import type { FormErrors } from './useAppointmentForm';

export type SectionProps = {
  values: EditorValues;
  errors: FormErrors;
  onChange: (changes: Partial<EditorValues>) => void;
};
