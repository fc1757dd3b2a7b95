from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from skillyard.models.base import Base, OwningUserId, PrimaryKey, SyncVersion


class Group(Base):
    __tablename__ = "groups"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    description: Mapped[str | None]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="RESTRICT"), index=True)
    created_at: Mapped[datetime]


class GroupMember(Base):
    __tablename__ = "group_members"

    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[OwningUserId] = mapped_column(primary_key=True, index=True)


class GroupPost(Base):
    __tablename__ = "group_posts"
    __table_args__ = (Index(None, "group_id", "sequence"),)

    id: Mapped[PrimaryKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"))
    author_id: Mapped[OwningUserId] = mapped_column(index=True)
    text: Mapped[str]
    image_ids: Mapped[list[UUID]]
    sequence: Mapped[SyncVersion]
    deleted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
