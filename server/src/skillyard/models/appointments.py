from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from skillyard.models.base import AuthorUserId, Base, OwningUserId, PrimaryKey


class AppointmentStatus(StrEnum):
    SCHEDULED = "scheduled"
    CHANGED = "changed"
    CANCELLED = "cancelled"


class InvitationResponse(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class Appointment(Base):
    __tablename__ = "appointments"
    __table_args__ = (
        CheckConstraint('"end" > start', name="end_after_start"),
        Index("ix_appointments_period", text('tstzrange(start, "end")'), postgresql_using="gist"),
    )

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    start: Mapped[datetime]
    end: Mapped[datetime]
    location: Mapped[str | None]
    online: Mapped[bool]
    description: Mapped[str | None]
    organizer_id: Mapped[AuthorUserId]
    group_id: Mapped[UUID | None] = mapped_column(ForeignKey("groups.id", ondelete="SET NULL"), index=True)
    series_id: Mapped[UUID | None] = mapped_column(index=True)  # The id of the first occurrence.
    # The repeat rule is stored with each occurrence, because moving "this and following" to another day changes it.
    series: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    reminder_minutes: Mapped[int]
    status: Mapped[AppointmentStatus]
    cancellation_reason: Mapped[str | None]
    version: Mapped[int]  # Rises when time or place changes.
    revision: Mapped[int]  # Rises on every edit.
    updated_at: Mapped[datetime]


class Invitation(Base):
    __tablename__ = "invitations"

    appointment_id: Mapped[UUID] = mapped_column(ForeignKey("appointments.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[OwningUserId] = mapped_column(primary_key=True, index=True)
    response: Mapped[InvitationResponse]
    personal: Mapped[bool]  # False when the user is invited only through the appointment's group.


class HistoryEntry(Base):
    __tablename__ = "appointment_history"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    appointment_id: Mapped[UUID] = mapped_column(ForeignKey("appointments.id", ondelete="CASCADE"), index=True)
    actor_id: Mapped[AuthorUserId]
    changed_at: Mapped[datetime]
    before: Mapped[dict[str, Any]] = mapped_column(JSONB)
    after: Mapped[dict[str, Any]] = mapped_column(JSONB)


class ReminderPreference(Base):
    """An attendee's own offset, which replaces the appointment's `reminder_minutes` for them."""

    __tablename__ = "reminder_preferences"

    appointment_id: Mapped[UUID] = mapped_column(ForeignKey("appointments.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[OwningUserId] = mapped_column(primary_key=True, index=True)
    reminder_minutes: Mapped[int]


class PendingReminder(Base):
    """One offset in use on one appointment. Its recipients are determined when it is due."""

    __tablename__ = "pending_reminders"

    appointment_id: Mapped[UUID] = mapped_column(ForeignKey("appointments.id", ondelete="CASCADE"), primary_key=True)
    reminder_minutes: Mapped[int] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(index=True)
    claimed_until: Mapped[datetime | None]
