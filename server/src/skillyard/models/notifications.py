from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from skillyard.models.base import Base, OwningUserId, PrimaryKey


class NotificationKind(StrEnum):
    REMINDER = "reminder"
    INVITATION = "invitation"
    CHANGED = "changed"
    CANCELLED = "cancelled"
    REMOVED = "removed"
    MEETING = "meeting"
    DELETION_REQUEST = "deletionRequest"
    TEST = "test"
    # Phones derive the kinds below from their cache. The server only stores the user's switch for them.
    MESSAGE = "message"
    GROUP_POST = "groupPost"
    NEWS = "news"


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Notification(Base):
    """`title` and `body` hold no person's name: phones resolve `actor_id`, so deleting a user leaves no trace here."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "mail_due_at", postgresql_where=text("mail_due_at IS NOT NULL")),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[OwningUserId] = mapped_column(index=True)
    key: Mapped[str]
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    link: Mapped[str | None]
    subject_id: Mapped[UUID | None]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    created_at: Mapped[datetime]
    acknowledged_at: Mapped[datetime | None]
    read_at: Mapped[datetime | None]
    mail_due_at: Mapped[datetime | None]  # An acknowledgement clears it.


class NotificationSettings(Base):
    """A user without a row has everything switched on."""

    __tablename__ = "notification_settings"

    user_id: Mapped[OwningUserId] = mapped_column(primary_key=True)
    disabled_kinds: Mapped[list[str]]
    email_enabled: Mapped[bool]


class Device(Base):
    """The phone behind a session. Ending the session removes it."""

    __tablename__ = "devices"

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwningUserId] = mapped_column(index=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("user_sessions.id", ondelete="CASCADE"), unique=True)
    push_token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[Platform]
    updated_at: Mapped[datetime]
