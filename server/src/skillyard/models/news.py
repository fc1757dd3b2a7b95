from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped

from skillyard.models.base import AuthorUserId, Base, PrimaryKey


class PostType(StrEnum):
    NEWS = "news"
    MENU = "menu"


class Post(Base):
    __tablename__ = "posts"

    id: Mapped[PrimaryKey]
    type: Mapped[PostType]
    title: Mapped[str]
    body: Mapped[str]
    image_ids: Mapped[list[UUID]]
    menu_week: Mapped[str | None]
    author_id: Mapped[AuthorUserId]
    published: Mapped[bool]
    published_at: Mapped[datetime | None]
