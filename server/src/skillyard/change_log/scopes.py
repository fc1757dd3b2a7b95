"""A scope is a set of entities with one audience. Its id is that of its user, appointment, group or conversation."""

from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, exists, select, text

from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.errors import ConflictError
from skillyard.core.transaction import Transaction
from skillyard.models.change_log import Change, ScopeMember

EVERYONE_SCOPE_ID = UUID(int=0)
EDITORS_SCOPE_ID = UUID(int=1)
ADMINISTRATORS_SCOPE_ID = UUID(int=2)

ADD_MEMBERS = text("""
    INSERT INTO scope_members (scope_id, user_id, is_active, version)
    SELECT *, true, :version FROM unnest(CAST(:scope_ids AS uuid[]), CAST(:user_ids AS uuid[]))
    ON CONFLICT (scope_id, user_id) DO UPDATE SET is_active = true, version = excluded.version
    WHERE NOT scope_members.is_active
""")

REMOVE_MEMBERS = text("""
    UPDATE scope_members SET is_active = false, version = :version
    WHERE is_active
        AND (scope_id, user_id) IN (SELECT * FROM unnest(CAST(:scope_ids AS uuid[]), CAST(:user_ids AS uuid[])))
""")


class Membership(NamedTuple):
    scope_id: UUID
    user_id: UUID


async def require_unused_scope_id(transaction: SyncedTransaction, *, scope_id: UUID) -> None:
    """Check an id from a client before it names a new scope. Joining an existing scope would reveal its entities."""
    is_reserved = scope_id in (EVERYONE_SCOPE_ID, EDITORS_SCOPE_ID, ADMINISTRATORS_SCOPE_ID)
    is_used = exists().where(ScopeMember.scope_id == scope_id) | exists().where(Change.scope_id == scope_id)
    if is_reserved or await transaction.session.scalar(select(is_used)):
        raise ConflictError(f"id {scope_id} is already in use", code="id_taken")


async def add_scope_members(transaction: SyncedTransaction, *, memberships: Iterable[Membership]) -> None:
    """Each user's phones receive the scope's existing entities. An existing membership stays unchanged."""
    if parameters := _prepare_membership_update(transaction, set(memberships)):
        await transaction.session.execute(ADD_MEMBERS, parameters)


async def remove_scope_members(transaction: SyncedTransaction, *, memberships: Iterable[Membership]) -> None:
    """Each user's phones drop the scope's entities."""
    if parameters := _prepare_membership_update(transaction, set(memberships)):
        await transaction.session.execute(REMOVE_MEMBERS, parameters)


async def delete_scope(transaction: SyncedTransaction, *, scope_id: UUID) -> None:
    member_ids = await list_scope_member_ids(transaction, scope_id=scope_id)
    await remove_scope_members(transaction, memberships=[Membership(scope_id, user_id) for user_id in member_ids])
    await transaction.session.execute(delete(Change).where(Change.scope_id == scope_id))
    transaction.changes = {key: value for key, value in transaction.changes.items() if key.scope_id != scope_id}


async def list_scope_member_ids(transaction: Transaction, *, scope_id: UUID) -> list[UUID]:
    statement = select(ScopeMember.user_id).where(ScopeMember.scope_id == scope_id, ScopeMember.is_active)
    return list(await transaction.session.scalars(statement))


def _prepare_membership_update(transaction: SyncedTransaction, memberships: set[Membership]) -> dict[str, object]:
    """Announce the update to its users and return the statement's parameters, which are empty for no membership."""
    if not memberships:
        return {}
    scope_ids, user_ids = zip(*memberships, strict=True)
    transaction.announced_user_ids.update(user_ids)
    return {"scope_ids": scope_ids, "user_ids": user_ids, "version": transaction.version}
