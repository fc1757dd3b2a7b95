from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from skillyard.models.base import AuthorUserId, Base, PrimaryKey
from skillyard.models.change_log import Collection


class Image(Base):
    __tablename__ = "images"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[AuthorUserId]
    mime: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    bytes: Mapped[int]
    created_at: Mapped[datetime]


class ImageAttachment(Base):
    """Links an image to the item that holds it. The members of `scope_id` may read the image."""

    __tablename__ = "image_attachments"

    image_id: Mapped[UUID] = mapped_column(ForeignKey("images.id", ondelete="CASCADE"), primary_key=True)
    # Clients choose holder ids, so an id is unique only within its collection.
    collection: Mapped[Collection] = mapped_column(primary_key=True)
    holder_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    scope_id: Mapped[UUID] = mapped_column(index=True)
