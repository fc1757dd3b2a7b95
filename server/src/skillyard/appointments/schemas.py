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
    weekdays: list[int]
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
    history: list[HistoryEntrySchema]


class ReminderPreferenceSchema(SyncedSchema):
    """The viewer's own offset for the appointment `id`."""

    reminder_minutes: int
