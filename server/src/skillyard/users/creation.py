from collections.abc import Sequence
from dataclasses import dataclass
from uuid import uuid4

from sqlalchemy import insert, select

from skillyard.change_log.changes import record_change
from skillyard.change_log.scopes import (
    ADMINISTRATORS_SCOPE_ID,
    EDITORS_SCOPE_ID,
    EVERYONE_SCOPE_ID,
    Membership,
    add_scope_members,
)
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.errors import ConflictError
from skillyard.core.transaction import Transaction
from skillyard.models.change_log import Collection
from skillyard.models.users import Role, User

ROLE_SCOPE_IDS = {Role.EDITOR: EDITORS_SCOPE_ID, Role.ADMIN: ADMINISTRATORS_SCOPE_ID}


@dataclass(frozen=True, kw_only=True)
class NewUser:
    email: str  # Lower case.
    display_name: str
    role: Role
    hashed_password: str = ""


async def create_users(transaction: SyncedTransaction, *, new_users: Sequence[NewUser]) -> list[User]:
    if not new_users:
        return []
    await require_unused_emails(transaction, emails=[new_user.email for new_user in new_users])
    rows = [{"id": uuid4(), "created_at": transaction.now, **vars(new_user)} for new_user in new_users]
    users = list(await transaction.session.scalars(insert(User).returning(User, sort_by_parameter_order=True), rows))
    await add_scope_members(transaction, memberships=[item for user in users for item in list_memberships(user)])
    for user in users:
        record_user_change(transaction, user=user)
    return users


async def require_unused_emails(transaction: Transaction, *, emails: Sequence[str]) -> None:
    if existing_email := await transaction.session.scalar(select(User.email).where(User.email.in_(emails))):
        raise ConflictError(f"email {existing_email} belongs to another user", code="email_taken")


def record_user_change(transaction: SyncedTransaction, *, user: User) -> None:
    record_change(transaction, collection=Collection.ACCOUNTS, scope_id=user.id, entity_id=user.id)
    record_change(transaction, collection=Collection.PEOPLE, scope_id=EVERYONE_SCOPE_ID, entity_id=user.id)


def list_memberships(user: User) -> list[Membership]:
    """Return the memberships that follow from the account and its role."""
    scope_ids = [user.id, EVERYONE_SCOPE_ID, ROLE_SCOPE_IDS.get(user.role)]
    return [Membership(scope_id, user.id) for scope_id in scope_ids if scope_id is not None]
