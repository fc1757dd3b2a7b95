"""Every right starts with membership, also for administrators. An unknown group is refused like a foreign one."""

from uuid import UUID

from sqlalchemy import select

from skillyard.access import require_employee
from skillyard.core.errors import AccessDeniedError
from skillyard.core.transaction import Transaction
from skillyard.models.groups import Group, GroupMember
from skillyard.models.users import Role, User


async def get_joined_group(transaction: Transaction, *, group_id: UUID, actor: User) -> Group:
    statement = select(Group).join(GroupMember).where(Group.id == group_id, GroupMember.user_id == actor.id)
    group = await transaction.session.scalar(statement)
    if group is None:
        raise AccessDeniedError(f"user {actor.id} is not a member of group {group_id}")
    return group


async def get_managed_group(transaction: Transaction, *, group_id: UUID, actor: User) -> Group:
    require_employee(actor)
    return await get_joined_group(transaction, group_id=group_id, actor=actor)


async def get_owned_group(transaction: Transaction, *, group_id: UUID, actor: User) -> Group:
    """While the owner is deactivated or a participant, each employee of the group has the owner's rights."""
    group = await get_managed_group(transaction, group_id=group_id, actor=actor)
    if group.owner_id != actor.id and group.owner_id in await list_manager_ids(transaction, group_id=group_id):
        raise AccessDeniedError(f"user {actor.id} does not own group {group_id}")
    return group


async def list_manager_ids(transaction: Transaction, *, group_id: UUID) -> list[UUID]:
    """List the group's active employees, oldest account first."""
    statement = (
        select(User.id)
        .join(GroupMember)
        .where(GroupMember.group_id == group_id, User.is_active, User.role != Role.PARTICIPANT)
        .order_by(User.created_at, User.id)
    )
    return list(await transaction.session.scalars(statement))
