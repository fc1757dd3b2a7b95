from sqlalchemy import select

from skillyard.change_log.transaction import SyncedTransaction
from skillyard.groups.members import add_group_members, delete_memberships
from skillyard.groups.permissions import list_manager_ids
from skillyard.groups.sync import POST_KIND
from skillyard.models.groups import Group, GroupMember
from skillyard.models.users import User
from skillyard.threads.items import erase_authored_items


async def erase_user_from_groups(transaction: SyncedTransaction, *, user: User, administrator: User) -> None:
    """Delete the posts, their images and the memberships of `user`.

    Each group that `user` owns passes to another of its employees, or else to `administrator`, who joins it.
    """
    await erase_authored_items(transaction, POST_KIND, author_id=user.id)
    groups = await transaction.session.scalars(select(Group).join(GroupMember).where(GroupMember.user_id == user.id))
    for group in groups.all():
        await delete_memberships(transaction, group_id=group.id, user_ids={user.id})
        if group.owner_id == user.id:
            await _replace_owner(transaction, group=group, administrator=administrator)
    await transaction.session.flush()


async def _replace_owner(transaction: SyncedTransaction, *, group: Group, administrator: User) -> None:
    if manager_ids := await list_manager_ids(transaction, group_id=group.id):
        group.owner_id = manager_ids[0]
    else:
        await add_group_members(transaction, group=group, user_ids=[administrator.id], actor_id=administrator.id)
        group.owner_id = administrator.id
