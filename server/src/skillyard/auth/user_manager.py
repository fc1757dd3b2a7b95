from typing import Any
from uuid import UUID

from fastapi_users import BaseUserManager, UUIDIDMixin
from fastapi_users.db import BaseUserDatabase
from fastapi_users.exceptions import UserNotExists
from sqlalchemy import select

from skillyard.auth.passwords import verify_password
from skillyard.core.runtime import Runtime
from skillyard.core.transaction import begin_read
from skillyard.models.users import User


# fastapi-users' user protocol also wants is_superuser and is_verified, which `User.role` and password codes replace.
class UserDatabase(BaseUserDatabase[Any, UUID]):
    """Read-only, because writes belong to the caller's transaction."""

    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime

    async def get_by_email(self, email: str) -> User | None:
        async with begin_read(self.runtime) as transaction:
            return await transaction.session.scalar(select(User).where(User.email == email))


class UserManager(UUIDIDMixin, BaseUserManager[Any, UUID]):
    async def find_user_by_credentials(self, *, email: str, password: str) -> User | None:
        """Replaces `authenticate`, which hashes on the event loop. Returns None for a deactivated user too."""
        try:
            user: User = await self.get_by_email(email)
        except UserNotExists:
            await verify_password(password, hashed_password="")
            return None
        is_correct = await verify_password(password, hashed_password=user.hashed_password)
        return user if is_correct and user.is_active else None
