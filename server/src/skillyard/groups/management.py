"""Creation, editing and deletion of groups. The caller checks the actor's permission."""

from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import delete

from skillyard.appointments.group_invitations import detach_group, record_group_rename
from skillyard.change_log.scopes import delete_scope, list_scope_member_ids, require_unused_scope_id
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.errors import InvalidInputError
from skillyard.groups.members import add_group_members
from skillyard.groups.permissions import list_manager_ids
from skillyard.groups.schemas import UpdateGroupRequest
from skillyard.groups.sync import record_group_change
from skillyard.images.attachments import detach_scope_images
from skillyard.models.groups import Group
from skillyard.read_markers.updates import delete_read_markers


async def create_group(
    transaction: SyncedTransaction,
    *,
    name: str,
    owner_id: UUID,
    member_ids: Iterable[UUID],
    description: str | None = None,
    group_id: UUID | None = None,
) -> Group:
    """A `group_id` that the owner has used before returns that group unchanged."""
    group_id = group_id or uuid4()
    existing = await transaction.session.get(Group, group_id)
    if existing and existing.owner_id == owner_id:
        return existing
    await require_unused_scope_id(transaction, scope_id=group_id)

    group = Group(
        id=group_id, name=name, description=description or None, owner_id=owner_id, created_at=transaction.now
    )
    transaction.session.add(group)
    await transaction.session.flush()
    await add_group_members(transaction, group=group, user_ids=[owner_id, *member_ids], actor_id=owner_id)
    return group


async def update_group(transaction: SyncedTransaction, *, group: Group, changes: UpdateGroupRequest) -> None:
    if changes.name is not None and changes.name != group.name:
        group.name = changes.name
        await record_group_rename(transaction, group_id=group.id)
    if "description" in changes.model_fields_set:
        group.description = changes.description or None
    record_group_change(transaction, group_id=group.id)


async def transfer_group(transaction: SyncedTransaction, *, group: Group, owner_id: UUID) -> None:
    if owner_id not in await list_manager_ids(transaction, group_id=group.id):
        raise InvalidInputError(
            f"ownerId {owner_id} is not an active employee of group {group.id}", code="invalid_group_owner"
        )
    group.owner_id = owner_id
    record_group_change(transaction, group_id=group.id)


async def delete_group(transaction: SyncedTransaction, *, group: Group) -> None:
    """Delete the group with its posts and their images. Its appointments stay with their invitees."""
    member_ids = await list_scope_member_ids(transaction, scope_id=group.id)
    await detach_group(transaction, group_id=group.id)
    await detach_scope_images(transaction, scope_id=group.id)
    await delete_read_markers(transaction, thread_id=group.id, user_ids=member_ids)
    await delete_scope(transaction, scope_id=group.id)
    await transaction.session.execute(delete(Group).where(Group.id == group.id))
