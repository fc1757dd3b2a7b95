import secrets
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from skillyard.models.base import Base, PrimaryKey


class Role(StrEnum):
    PARTICIPANT = "participant"
    EMPLOYEE = "employee"
    EDITOR = "editor"
    ADMIN = "admin"


def generate_calendar_token() -> str:
    return secrets.token_urlsafe(32)


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)  # Lower case.
    display_name: Mapped[str]
    role: Mapped[Role]
    hashed_password: Mapped[str] = mapped_column(default="")  # Empty until the user sets a password.
    is_active: Mapped[bool] = mapped_column(default=True)
    photo_id: Mapped[UUID | None]
    calendar_token: Mapped[str] = mapped_column(unique=True, default=generate_calendar_token)
    created_at: Mapped[datetime]

    @property
    def is_employee(self) -> bool:
        """Editors and administrators are employees too."""
        return self.role != Role.PARTICIPANT

    @hybrid_property
    def has_password(self) -> bool:
        return self.hashed_password != ""
