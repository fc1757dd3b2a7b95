from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped

from skillyard.models.base import AuthorUserId, Base, PrimaryKey


class DeletionRequestState(StrEnum):
    OPEN = "open"
    DONE = "done"
    REJECTED = "rejected"


class DeletionRequest(Base):
    __tablename__ = "deletion_requests"

    id: Mapped[PrimaryKey]
    user_id: Mapped[AuthorUserId]
    requested_at: Mapped[datetime]
    state: Mapped[DeletionRequestState]
    reason: Mapped[str | None]
