import { useState } from 'react';

import { createDuplicateValues } from '../../../entities/appointmentEditor/duplication';
import {
  createEmptyValues,
  getDefaultStart,
  toEditorValues,
  type EditorValues,
} from '../../../entities/appointmentEditor/values';
import type { Appointment } from '../../../entities/appointments/appointment';
import { getLocalAppointments } from '../../../entities/appointments/localAppointments';
import { toDayKey } from '../../../entities/dates';
import type { Snapshot } from '../../../entities/snapshot';
import { getSnapshot } from '../../../usecases/session/session';
import { Screen } from '../../components/Screen';
import { UnavailableState } from '../../components/UnavailableState';
import { useSession } from '../../contexts/SessionContext';
import type { ScreenProps, StackParams } from '../../navigation/types';
import { AppointmentForm } from './AppointmentForm';

type InitialState = { values: EditorValues; appointment?: Appointment };

/** Returns undefined when the appointment that `params` names is gone. */
function createInitialState(params: StackParams['AppointmentEditor'], snapshot: Snapshot): InitialState | undefined {
  const now = new Date();
  const { appointmentId, duplicateOfId, start, day = toDayKey(now) } = params ?? {};
  const sourceId = appointmentId ?? duplicateOfId;
  if (!sourceId) return { values: createEmptyValues(start ? Date.parse(start) : getDefaultStart(day, now)) };

  const source = getLocalAppointments(snapshot).get(sourceId);
  if (!source) return undefined;
  if (appointmentId) return { values: toEditorValues(source), appointment: source };
  return { values: createDuplicateValues(source, { ...snapshot.collections, userId: snapshot.account.id, now }) };
}

export function AppointmentEditorScreen({ route, navigation }: ScreenProps<'AppointmentEditor'>) {
  const session = useSession();
  // Read once: a sync must not replace what the user is typing.
  const [initialState] = useState(() => createInitialState(route.params, getSnapshot(session)));

  return (
    <Screen grouped>
      {initialState ? (
        <AppointmentForm initialValues={initialState.values} appointment={initialState.appointment} />
      ) : (
        <UnavailableState reason="removed" onBack={() => navigation.goBack()} />
      )}
    </Screen>
  );
}
