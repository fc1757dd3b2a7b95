from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from skillyard.models.base import Base, OwningUserId, PrimaryKey, SyncVersion


class Conversation(Base):
    __tablename__ = "conversations"

    id: Mapped[PrimaryKey]
    title: Mapped[str | None]
    created_at: Mapped[datetime]


class ConversationMember(Base):
    __tablename__ = "conversation_members"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[OwningUserId] = mapped_column(primary_key=True, index=True)


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (Index(None, "conversation_id", "sequence"),)

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"))
    sender_id: Mapped[OwningUserId] = mapped_column(index=True)
    text: Mapped[str]
    image_ids: Mapped[list[UUID]]
    sequence: Mapped[SyncVersion]
    deleted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
