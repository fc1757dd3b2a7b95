from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from skillyard.models.base import AuthorUserId, Base, PrimaryKey, SyncVersion


class PostType(StrEnum):
    NEWS = "news"
    MENU = "menu"


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (
        Index(None, "menu_week", unique=True, postgresql_where=text("published")),
        CheckConstraint("(type = 'menu') = (menu_week IS NOT NULL)", name="menu_has_week"),
    )

    id: Mapped[PrimaryKey]
    type: Mapped[PostType]
    title: Mapped[str]
    body: Mapped[str]
    image_ids: Mapped[list[UUID]]
    menu_week: Mapped[str | None]  # An ISO week, such as "2027-W02".
    menu_days: Mapped[list[str]]  # Monday to Friday, or empty.
    author_id: Mapped[AuthorUserId]
    published: Mapped[bool]
    published_at: Mapped[datetime | None]
    sequence: Mapped[SyncVersion] = mapped_column(index=True)  # The latest publishing write, or 0 before the first.
    revision: Mapped[int]
    updated_at: Mapped[datetime]
