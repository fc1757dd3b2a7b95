from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from skillyard.models.base import Base, OwningUserId, PrimaryKey


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwningUserId] = mapped_column(index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class SessionSocket(Base):
    """An open socket, stored so that any server process can close it when its session is revoked."""

    __tablename__ = "session_sockets"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True)


class PasswordCode(Base):
    __tablename__ = "password_codes"

    user_id: Mapped[OwningUserId] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class CredentialAttempt(Base):
    """A recent attempt that counts towards throttling. E-mail and network addresses are stored as keyed hashes."""

    __tablename__ = "credential_attempts"

    id: Mapped[PrimaryKey]
    account_hash: Mapped[str] = mapped_column(index=True)
    address_hash: Mapped[str] = mapped_column(index=True)
    created_at: Mapped[datetime]
