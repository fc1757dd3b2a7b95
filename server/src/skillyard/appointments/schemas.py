from datetime import date, datetime
from uuid import UUID

from skillyard.core.schemas import Schema, SyncedSchema
from skillyard.models.appointments import AppointmentStatus, InvitationResponse


class InvitationSchema(Schema):
    user_id: UUID
    response: InvitationResponse
    personal: bool


class SeriesSchema(Schema):
    interval_weeks: int
    weekdays: list[int]  # ISO: 1 is Monday.
    until: date


class AppointmentStateSchema(Schema):
    title: str
    start: datetime
    end: datetime
    location: str | None
    online: bool
    cancelled: bool


class HistoryEntrySchema(Schema):
    actor_id: UUID | None
    changed_at: datetime
    before: AppointmentStateSchema
    after: AppointmentStateSchema


class AppointmentSchema(SyncedSchema):
    title: str
    start: datetime
    end: datetime
    location: str | None
    online: bool
    description: str | None
    organizer_id: UUID | None
    group_id: UUID | None
    group_name: str | None
    series_id: UUID | None
    series: SeriesSchema | None
    reminder_minutes: int
    status: AppointmentStatus
    cancellation_reason: str | None
    version: int
    revision: int
    updated_at: datetime
    invitations: list[InvitationSchema]
    history: list[HistoryEntrySchema]  # Oldest first.

    @property
    def cancelled(self) -> bool:
        return self.status == AppointmentStatus.CANCELLED

    @property
    def invitee_ids(self) -> set[UUID]:
        return {invitation.user_id for invitation in self.invitations}

    @property
    def personal_invitee_ids(self) -> set[UUID]:
        return {invitation.user_id for invitation in self.invitations if invitation.personal}

    @property
    def attendee_ids(self) -> set[UUID]:
        """The invitees and the organizer."""
        return self.invitee_ids | {self.organizer_id} if self.organizer_id else self.invitee_ids


class ReminderPreferenceSchema(SyncedSchema):
    """The viewer's own offset for the appointment `id`."""

    reminder_minutes: int


class BusyTimeSchema(Schema):
    start: datetime
    end: datetime


class BusyUserSchema(Schema):
    user_id: UUID
    busy_times: list[BusyTimeSchema]  # The earliest few of `busy_time_count`.
    busy_time_count: int


class AppointmentChangedEvent(Schema):
    appointment_id: UUID
