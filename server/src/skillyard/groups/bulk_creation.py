"""Creates many groups with a fixed number of statements. The caller checks the permission and the members."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy import insert

from skillyard.change_log.scopes import Membership, add_scope_members
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.groups.sync import record_group_change
from skillyard.models.groups import Group, GroupMember


@dataclass(frozen=True, kw_only=True)
class NewGroup:
    name: str
    owner_id: UUID
    member_ids: Sequence[UUID]  # The owner is a member even when not listed.
    id: UUID = field(default_factory=uuid4)


async def create_groups(transaction: SyncedTransaction, *, new_groups: Sequence[NewGroup]) -> None:
    if not new_groups:
        return
    group_rows = [
        {"id": group.id, "name": group.name, "owner_id": group.owner_id, "created_at": transaction.now}
        for group in new_groups
    ]
    memberships = {
        Membership(group.id, user_id) for group in new_groups for user_id in (group.owner_id, *group.member_ids)
    }
    member_rows = [{"group_id": group_id, "user_id": user_id} for group_id, user_id in memberships]
    await transaction.session.execute(insert(Group), group_rows)
    await transaction.session.execute(insert(GroupMember), member_rows)
    await add_scope_members(transaction, memberships=memberships)
    for group in new_groups:
        record_group_change(transaction, group_id=group.id)
