from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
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


class Series(Base):
    __tablename__ = "series"

    id: Mapped[PrimaryKey]
    interval_weeks: Mapped[int]
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))  # ISO: 1 is Monday.
    until: Mapped[date]


class Appointment(Base):
    __tablename__ = "appointments"
    __table_args__ = (CheckConstraint('"end" > start', name="end_after_start"),)

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    start: Mapped[datetime] = mapped_column(index=True)
    end: Mapped[datetime]
    location: Mapped[str | None]
    online: Mapped[bool]
    description: Mapped[str | None]
    organizer_id: Mapped[AuthorUserId]
    group_id: Mapped[UUID | None] = mapped_column(ForeignKey("groups.id", ondelete="SET NULL"), index=True)
    series_id: Mapped[UUID | None] = mapped_column(ForeignKey("series.id"), index=True)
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
