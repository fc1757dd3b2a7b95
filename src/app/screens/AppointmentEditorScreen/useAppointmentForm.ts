import { useFormik } from 'formik';
import { useState } from 'react';

import { getChanges, listChangedFields, reapplyEdits } from '../../../entities/appointmentEditor/changes';
import { appointmentSchema } from '../../../entities/appointmentEditor/schema';
import { toCreationFields, toEditorValues, type EditorValues } from '../../../entities/appointmentEditor/values';
import type { Appointment, SeriesScope } from '../../../entities/appointments/appointment';
import { createId } from '../../../entities/ids';
import { validateForm } from '../../../entities/validateForm';
import { createAppointment, updateAppointment } from '../../../usecases/appointments/appointmentWrites';
import type { WriteOutcome } from '../../../usecases/queue/enqueueWrite';
import { useSession } from '../../contexts/SessionContext';
import { useEntity } from '../../hooks/useCache';

export type FormErrors = Partial<Record<keyof EditorValues, string>>;

/** The copy that the user edited, and the one that another device saved meanwhile. */
export type Conflict = { older: Appointment; newer: Appointment };

type SaveState =
  | { status: 'editing' | 'choosingScope' | 'saving' | 'unchanged' | 'sent' | 'queued' }
  | { status: 'failed'; error: unknown }
  | { status: 'conflict'; conflict: Conflict };

type Options = { initialValues: EditorValues; appointment: Appointment | undefined };

export function useAppointmentForm({ initialValues, appointment }: Options) {
  const session = useSession();
  const timeZone = useEntity('accounts', session.userId)?.timeZone;
  const [newId] = useState(createId);
  const [original, setOriginal] = useState(appointment);
  const [saveState, setSaveState] = useState<SaveState>({ status: 'editing' });
  const formik = useFormik<EditorValues>({
    initialValues,
    validate: (editedValues) => validateForm(appointmentSchema, editedValues),
    validateOnChange: false,
    onSubmit: submitValidValues,
  });
  const { values } = formik;
  const hasChanges = original ? listChangedFields(toEditorValues(original), values).length > 0 : formik.dirty;

  async function submitValidValues(): Promise<void> {
    if (original && !hasChanges) setSaveState({ status: 'unchanged' });
    else if (original?.series) setSaveState({ status: 'choosingScope' });
    else await saveValues('single');
  }

  function sendValues(scope: SeriesScope): Promise<WriteOutcome> {
    if (!original) return createAppointment(session, newId, toCreationFields(values, timeZone));
    const changes = getChanges(toEditorValues(original), values);
    return updateAppointment(session, original, { changes, scope, revision: original.revision });
  }

  async function saveValues(scope: SeriesScope): Promise<void> {
    setSaveState({ status: 'saving' });
    try {
      const outcome = await sendValues(scope);
      if (outcome.status !== 'refused') setSaveState(outcome);
      else if (original && outcome.error.code === 'stale_revision') await adoptNewerCopy(original, outcome.error);
      else setSaveState({ status: 'failed', error: outcome.error });
    } catch (error) {
      setSaveState({ status: 'failed', error });
    }
  }

  async function adoptNewerCopy(older: Appointment, error: unknown): Promise<void> {
    await session.synchronize();
    const newer = session.cache.store.getState().collections.appointments.get(older.id);
    if (!newer || newer.revision <= older.revision) return setSaveState({ status: 'failed', error });

    setOriginal(newer);
    void formik.setValues((edited) => reapplyEdits(toEditorValues(older), edited, toEditorValues(newer)));
    setSaveState({ status: 'conflict', conflict: { older, newer } });
  }

  // Formik's own errors lag one render behind, in which the clash check would request an invalid period.
  const errors: FormErrors = validateForm(appointmentSchema, values);
  return {
    values,
    // An empty title is not an error until the first attempt to save.
    errors: formik.submitCount > 0 ? errors : { ...errors, title: undefined },
    original,
    hasChanges,
    saveState,
    changeValues: (changes: Partial<EditorValues>) => void formik.setValues((current) => ({ ...current, ...changes })),
    submit: () => {
      if (!formik.isSubmitting) void formik.submitForm();
    },
    selectScope: (scope: SeriesScope) => void saveValues(scope),
    closeScopeSheet: () => setSaveState({ status: 'editing' }),
  };
}
