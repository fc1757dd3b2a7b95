import { useMemo } from 'react';

import { createCalendarEntries, type CalendarEntry } from '../../entities/appointments/calendarEntries';
import { applyAppointmentWrites, type LocalAppointments } from '../../entities/appointments/localAppointments';
import { APPOINTMENT_WRITE_KINDS, type QueuedAppointmentWrite } from '../../entities/appointments/writes';
import { useSession } from '../contexts/SessionContext';
import { useCollection } from './useCache';
import { useQueuedWrites } from './useQueuedWrites';

export function useAppointmentWrites(): QueuedAppointmentWrite[] {
  return useQueuedWrites(...APPOINTMENT_WRITE_KINDS);
}

/** Returns the cached appointments by id, with the effects of the user's queued writes. */
export function useAppointments(): LocalAppointments {
  const { userId } = useSession();
  const appointments = useCollection('appointments');
  const groups = useCollection('groups');
  const writes = useAppointmentWrites();
  return useMemo(
    () => applyAppointmentWrites({ appointments, groups }, writes, userId),
    [appointments, groups, writes, userId],
  );
}

/** Returns the result of `useAppointments` as entries, ordered by start. */
export function useCalendarEntries(): CalendarEntry[] {
  const { userId } = useSession();
  const appointments = useAppointments();
  return useMemo(() => createCalendarEntries(appointments.values(), userId), [appointments, userId]);
}
