"""Membership changes. The caller checks the actor's permission."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete, insert

from skillyard.access import require_active_users
from skillyard.appointments.group_invitations import invite_group_members, uninvite_group_members
from skillyard.change_log.scopes import Membership, add_scope_members, list_scope_member_ids, remove_scope_members
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.errors import ConflictError, InvalidInputError
from skillyard.core.queries import match_any_id
from skillyard.groups.schemas import MAX_MEMBER_COUNT
from skillyard.groups.sync import record_group_change
from skillyard.models.groups import Group, GroupMember
from skillyard.read_markers.updates import delete_read_markers


async def add_group_members(
    transaction: SyncedTransaction, *, group: Group, user_ids: Iterable[UUID], actor_id: UUID
) -> None:
    """Add those of `user_ids` who are not members yet, and invite them to the group's unfinished appointments."""
    current_ids = await list_scope_member_ids(transaction, scope_id=group.id)
    added_ids = set(user_ids).difference(current_ids)
    if not added_ids:
        return
    if len(current_ids) + len(added_ids) > MAX_MEMBER_COUNT:
        raise InvalidInputError(f"a group has at most {MAX_MEMBER_COUNT} members", code="too_many_group_members")
    await require_active_users(transaction, user_ids=added_ids)

    rows = [{"group_id": group.id, "user_id": user_id} for user_id in added_ids]
    await transaction.session.execute(insert(GroupMember), rows)
    await add_scope_members(transaction, memberships=[Membership(group.id, user_id) for user_id in added_ids])
    await invite_group_members(transaction, group_id=group.id, user_ids=added_ids, actor_id=actor_id)
    record_group_change(transaction, group_id=group.id)


async def remove_group_members(
    transaction: SyncedTransaction, *, group: Group, user_ids: Iterable[UUID], actor_id: UUID
) -> None:
    """Remove `user_ids` from the group and from its unfinished appointments. Their posts stay."""
    removed_ids = set(user_ids)
    if not removed_ids:
        return
    if group.owner_id in removed_ids:
        raise ConflictError(f"owner {group.owner_id} must hand the group over first", code="group_owner_must_stay")
    await delete_memberships(transaction, group_id=group.id, user_ids=removed_ids)
    await uninvite_group_members(transaction, group_id=group.id, user_ids=removed_ids, actor_id=actor_id)


async def delete_memberships(transaction: SyncedTransaction, *, group_id: UUID, user_ids: set[UUID]) -> None:
    await transaction.session.execute(
        delete(GroupMember).where(GroupMember.group_id == group_id, match_any_id(GroupMember.user_id, user_ids))
    )
    await remove_scope_members(transaction, memberships=[Membership(group_id, user_id) for user_id in user_ids])
    await delete_read_markers(transaction, thread_id=group_id, user_ids=user_ids)
    record_group_change(transaction, group_id=group_id)
