from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from skillyard.models.base import Base, OwningUserId, SyncVersion


class Collection(StrEnum):
    ACCOUNTS = "accounts"
    APPOINTMENTS = "appointments"
    CONVERSATIONS = "conversations"
    DELETION_REQUESTS = "deletionRequests"
    GROUP_POSTS = "groupPosts"
    GROUPS = "groups"
    MEETINGS = "meetings"
    MESSAGES = "messages"
    NOTIFICATIONS = "notifications"
    PEOPLE = "people"
    POSTS = "posts"
    READ_MARKERS = "readMarkers"
    REMINDER_PREFERENCES = "reminderPreferences"


class SyncCheckpoint(Base):
    """One committed synced write. `nonce` tells it from a write that reuses its `version` after a restore."""

    __tablename__ = "sync_checkpoints"

    version: Mapped[SyncVersion] = mapped_column(Identity(), primary_key=True)
    nonce: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    created_at: Mapped[datetime]


class Change(Base):
    """The latest change to one entity in one scope. It holds no content."""

    __tablename__ = "changes"
    __table_args__ = (Index(None, "scope_id", "version"), Index(None, "scope_id", "history_position"))

    scope_id: Mapped[UUID] = mapped_column(primary_key=True)
    collection: Mapped[Collection] = mapped_column(primary_key=True)
    entity_id: Mapped[UUID] = mapped_column(primary_key=True)
    version: Mapped[SyncVersion] = mapped_column(index=True)
    history_position: Mapped[int | None] = mapped_column(BigInteger)
    is_deleted: Mapped[bool]


class ScopeMember(Base):
    """Says who sees a scope. An inactive row makes the user's phones drop the scope."""

    __tablename__ = "scope_members"
    __table_args__ = (Index(None, "user_id", "version"),)

    scope_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[OwningUserId] = mapped_column(primary_key=True)
    is_active: Mapped[bool]
    version: Mapped[SyncVersion]
