from datetime import UTC, date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

from skillyard.core.schemas import RequestSchema
from skillyard.models.appointments import InvitationResponse

DEFAULT_REMINDER_MINUTES = 15
MAX_INVITEE_COUNT = 2000


def normalize_blank_text(text: str) -> str | None:
    return text or None


Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda instant: instant.astimezone(UTC)),
]
Title = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120)]
ShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=200), AfterValidator(normalize_blank_text)
]
LongText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=4000), AfterValidator(normalize_blank_text)
]
ReminderMinutes = Annotated[int, Field(ge=0, le=1440)]
UserIds = Annotated[list[UUID], Field(max_length=MAX_INVITEE_COUNT)]


class SeriesScope(StrEnum):
    SINGLE = "single"
    FOLLOWING = "following"  # The appointment and the occurrences of its series that do not start earlier.


class SeriesRequest(RequestSchema):
    interval_weeks: int = Field(ge=1, le=2)
    weekdays: list[Annotated[int, Field(ge=1, le=7)]] = Field(min_length=1, max_length=7)
    until: date = Field(lt=date(2100, 1, 1))


class CreateAppointmentRequest(RequestSchema):
    id: UUID | None = None
    title: Title
    start: Instant
    end: Instant
    location: ShortText | None = None
    online: bool = False
    description: LongText | None = None
    reminder_minutes: ReminderMinutes = DEFAULT_REMINDER_MINUTES
    invitee_ids: UserIds = Field(default_factory=list)
    group_id: UUID | None = None
    series: SeriesRequest | None = None


class UpdateAppointmentRequest(RequestSchema):
    """An omitted field keeps its value. Null clears `location`, `description` and `groupId`."""

    title: Title | None = None
    start: Instant | None = None
    end: Instant | None = None
    location: ShortText | None = None
    online: bool | None = None
    description: LongText | None = None
    reminder_minutes: ReminderMinutes | None = None
    invitee_ids: UserIds | None = None
    group_id: UUID | None = None
    revision: int | None = Field(default=None, ge=0)  # Of the copy that was edited.
    scope: SeriesScope = SeriesScope.SINGLE


class CancelAppointmentRequest(RequestSchema):
    reason: ShortText | None = None
    scope: SeriesScope = SeriesScope.SINGLE


class InvitationResponseRequest(RequestSchema):
    response: InvitationResponse
    scope: SeriesScope = SeriesScope.SINGLE


class ReminderPreferenceRequest(RequestSchema):
    reminder_minutes: ReminderMinutes | None  # Null returns to the appointment's offset.
    scope: SeriesScope = SeriesScope.SINGLE


class AvailabilityRequest(RequestSchema):
    user_ids: UserIds
    start: Instant
    end: Instant
    series: SeriesRequest | None = None
    ignored_appointment_id: UUID | None = None
