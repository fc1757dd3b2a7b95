import type { Appointment, Invitation, InvitationResponse } from '../../../src/entities/appointments/appointment';
import { createId } from '../../../src/entities/ids';

/** Times without an offset are in the tests' time zone, Europe/Berlin. */
export function buildAppointment(overrides: Partial<Appointment> = {}): Appointment {
  const id = overrides.id ?? createId();
  return {
    id,
    scopeId: id,
    title: 'CAD practice',
    start: '2027-01-12T10:00',
    end: '2027-01-12T11:30',
    location: 'Room B 114',
    online: false,
    description: null,
    organizerId: createId(),
    groupId: null,
    groupName: null,
    seriesId: null,
    series: null,
    reminderMinutes: 15,
    status: 'scheduled',
    cancellationReason: null,
    version: 1,
    revision: 1,
    updatedAt: '2027-01-04T08:00',
    invitations: [],
    history: [],
    ...overrides,
  };
}

export function buildInvitation(userId: string, response: InvitationResponse = 'pending'): Invitation {
  return { userId, response, personal: true };
}

/** Builds occurrences from 10:00 to 11:30 on `days`, with the ids `occurrence-0`, `occurrence-1` and so on. */
export function buildSeries(days: string[], overrides: Partial<Appointment> = {}): Appointment[] {
  return days.map((day, index) =>
    buildAppointment({
      id: `occurrence-${index}`,
      start: `${day}T10:00`,
      end: `${day}T11:30`,
      seriesId: 'occurrence-0',
      series: { intervalWeeks: 1, weekdays: [2], until: days.at(-1) ?? day },
      ...overrides,
    }),
  );
}
