import { getData } from '../../clients/api';
import type { Appointment, SeriesScope } from '../../entities/appointments/appointment';
import type { AppointmentWrite } from '../../entities/appointments/writes';
import type { Upserts } from '../../entities/collections';
import type { WriteSenders } from '../queue/writeSender';

/** A response holds one occurrence, so the effect on the following ones has to come from a sync. */
function toUpserts(appointment: Appointment, scope: SeriesScope): Upserts | undefined {
  return scope === 'single' ? { appointments: [appointment] } : undefined;
}

export const appointmentWriteSenders: WriteSenders<AppointmentWrite> = {
  createAppointment: async ({ api }, { appointmentId: id, fields }) => {
    const request = api.POST('/appointments', { body: { ...fields, id } });
    return toUpserts(await getData(request), fields.series ? 'following' : 'single');
  },

  updateAppointment: async ({ api }, { appointmentId: id, changes, revision, scope }) => {
    const request = api.PATCH('/appointments/{id}', {
      params: { path: { id } },
      body: { ...changes, revision, scope },
    });
    return toUpserts(await getData(request), scope);
  },

  cancelAppointment: async ({ api }, { appointmentId: id, reason, scope }) => {
    const request = api.POST('/appointments/{id}/cancel', { params: { path: { id } }, body: { reason, scope } });
    return toUpserts(await getData(request), scope);
  },

  respondToAppointment: async ({ api }, { appointmentId: id, response, scope }) => {
    const request = api.POST('/appointments/{id}/response', { params: { path: { id } }, body: { response, scope } });
    return toUpserts(await getData(request), scope);
  },

  setOwnReminder: async ({ api }, { appointmentId: id, reminderMinutes, scope }) => {
    await getData(
      api.PUT('/appointments/{id}/reminder', { params: { path: { id } }, body: { reminderMinutes, scope } }),
    );
  },
};
