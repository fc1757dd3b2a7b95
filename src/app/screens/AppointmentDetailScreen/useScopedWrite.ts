import { useState } from 'react';

import type { Appointment, SeriesScope } from '../../../entities/appointments/appointment';
import type { AppointmentAction } from '../../../entities/appointments/writes';
import { getErrorMessage } from '../../../entities/errorMessages';
import { enqueueAppointmentAction } from '../../../usecases/appointments/appointmentWrites';
import { useToast } from '../../components/Toast';
import { useSession } from '../../contexts/SessionContext';

/** Queues an action on `appointment`. For a series it first asks for the scope, through a `SeriesScopeSheet`. */
export function useScopedWrite(appointment: Appointment) {
  const session = useSession();
  const showToast = useToast();
  const [unscopedAction, setUnscopedAction] = useState<AppointmentAction | null>(null);

  function enqueueAction(action: AppointmentAction, scope: SeriesScope): void {
    enqueueAppointmentAction(session, appointment, action, scope).catch((error) => showToast(getErrorMessage(error)));
  }

  return {
    unscopedAction,
    requestWrite: (action: AppointmentAction) =>
      appointment.seriesId ? setUnscopedAction(action) : enqueueAction(action, 'single'),
    scopeSheetProps: {
      visible: unscopedAction !== null,
      onSelect: (scope: SeriesScope) => unscopedAction && enqueueAction(unscopedAction, scope),
      onClose: () => setUnscopedAction(null),
    },
  };
}
