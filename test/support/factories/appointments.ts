import type {
  Appointment,
  HistoryEntry,
  Invitation,
  InvitationResponse,
} from '../../../src/entities/appointments/appointment';
import { type CalendarEntry, createCalendarEntries } from '../../../src/entities/appointments/calendarEntries';
import type { AppointmentFields } from '../../../src/entities/appointments/writes';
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

/** Builds the calendar entries that `userId` sees for one appointment per element of `overrides`. */
export function buildEntries(overrides: Partial<Appointment>[], userId = createId()): CalendarEntry[] {
  return createCalendarEntries(overrides.map(buildAppointment), userId);
}

export function buildAppointmentFields(overrides: Partial<AppointmentFields> = {}): AppointmentFields {
  const { title, start, end, location, online, description, reminderMinutes, groupId, series } = buildAppointment();
  return {
    title,
    start,
    end,
    location,
    online,
    description,
    reminderMinutes,
    groupId,
    series,
    inviteeIds: [],
    ...overrides,
  };
}

/** Builds the entry for applying `changes` to the default appointment. */
export function buildHistoryEntry(changes: Partial<HistoryEntry['after']>, actorId = createId()): HistoryEntry {
  const { title, start, end, location, online } = buildAppointment();
  const before = { title, start, end, location, online, cancelled: false };
  return { actorId, changedAt: '2027-01-12T08:12', before, after: { ...before, ...changes } };
}
