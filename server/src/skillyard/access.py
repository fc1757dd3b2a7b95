from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from skillyard.core.errors import AccessDeniedError, InvalidInputError
from skillyard.core.transaction import Transaction
from skillyard.models.change_log import ScopeMember
from skillyard.models.users import Role, User


def require_employee(user: User) -> None:
    if not user.is_employee:
        raise AccessDeniedError(f"role {user.role} is not an employee role")


def require_role(user: User, role: Role) -> None:
    if user.role != role:
        raise AccessDeniedError(f"role {role} is required, but the user has role {user.role}")


async def is_scope_member(transaction: Transaction, *, scope_id: UUID, user_id: UUID) -> bool:
    statement = select(ScopeMember.is_active).where(ScopeMember.scope_id == scope_id, ScopeMember.user_id == user_id)
    return bool(await transaction.session.scalar(statement))


async def require_scope_member(transaction: Transaction, *, scope_id: UUID, user_id: UUID) -> None:
    """Refuse a user who cannot see the appointment, group or conversation `scope_id`, or when it does not exist."""
    if not await is_scope_member(transaction, scope_id=scope_id, user_id=user_id):
        raise AccessDeniedError(f"user {user_id} has no access to {scope_id}")


async def require_active_users(transaction: Transaction, *, user_ids: Collection[UUID]) -> None:
    if not user_ids:
        return
    active_ids = await transaction.session.scalars(select(User.id).where(User.id.in_(user_ids), User.is_active))
    if missing_ids := set(user_ids) - set(active_ids):
        raise InvalidInputError(f"user {min(missing_ids)} is unknown or deactivated", code="unknown_user")
