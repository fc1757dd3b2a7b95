from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import select

from skillyard.access import require_role
from skillyard.auth.dependencies import CurrentUser
from skillyard.change_log.transaction import SyncedTransaction, begin_synced_write
from skillyard.core.errors import AccessDeniedError, ConflictError
from skillyard.core.runtime import Runtime
from skillyard.core.transaction import Transaction
from skillyard.models.users import Role, User

SELECT_ADMINISTRATORS = select(User).where(User.role == Role.ADMIN, User.is_active).order_by(User.created_at, User.id)


async def get_current_administrator(user: CurrentUser) -> User:
    require_role(user, Role.ADMIN)
    return user


CurrentAdministrator = Annotated[User, Depends(get_current_administrator)]


@asynccontextmanager
async def begin_administrative_write(runtime: Runtime, *, administrator: User) -> AsyncIterator[SyncedTransaction]:
    """Open a synced write, unless `administrator` was demoted or deactivated while waiting for the lock."""
    async with begin_synced_write(runtime) as transaction:
        if await transaction.session.scalar(SELECT_ADMINISTRATORS.where(User.id == administrator.id)) is None:
            raise AccessDeniedError(f"user {administrator.id} is no longer an active administrator")
        yield transaction


async def list_administrators(transaction: Transaction) -> list[User]:
    return list(await transaction.session.scalars(SELECT_ADMINISTRATORS))


async def require_other_administrator(transaction: Transaction, *, user_id: UUID) -> User:
    """Return the longest-standing active administrator other than `user_id`."""
    administrator = await transaction.session.scalar(SELECT_ADMINISTRATORS.where(User.id != user_id).limit(1))
    if administrator is None:
        raise ConflictError(f"user {user_id} is the last active administrator", code="last_administrator")
    return administrator
