from sqlalchemy import delete, select

from skillyard.change_log.changes import record_deletion
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.groups.members import add_group_members, delete_memberships
from skillyard.groups.permissions import list_manager_ids
from skillyard.groups.sync import record_group_change
from skillyard.images.attachments import detach_images
from skillyard.models.change_log import Collection
from skillyard.models.groups import Group, GroupMember, GroupPost
from skillyard.models.users import User


async def erase_user_from_groups(transaction: SyncedTransaction, *, user: User, administrator: User) -> None:
    """Delete the posts, their images and the memberships of `user`.

    Each group that `user` owns passes to another of its employees, or else to `administrator`, who joins it.
    """
    await _erase_posts(transaction, user=user)
    groups = await transaction.session.scalars(select(Group).join(GroupMember).where(GroupMember.user_id == user.id))
    for group in groups.all():
        await delete_memberships(transaction, group_id=group.id, user_ids={user.id})
        if group.owner_id == user.id:
            await _replace_owner(transaction, group=group, administrator=administrator)
    await transaction.session.flush()


async def _erase_posts(transaction: SyncedTransaction, *, user: User) -> None:
    statement = delete(GroupPost).where(GroupPost.author_id == user.id).returning(GroupPost.id, GroupPost.group_id)
    posts = (await transaction.session.execute(statement)).all()
    await detach_images(transaction, collection=Collection.GROUP_POSTS, holder_ids=[post.id for post in posts])
    for post in posts:
        record_deletion(transaction, collection=Collection.GROUP_POSTS, scope_id=post.group_id, entity_id=post.id)
        record_group_change(transaction, group_id=post.group_id)


async def _replace_owner(transaction: SyncedTransaction, *, group: Group, administrator: User) -> None:
    if manager_ids := await list_manager_ids(transaction, group_id=group.id):
        group.owner_id = manager_ids[0]
    else:
        await add_group_members(transaction, group=group, user_ids=[administrator.id], actor_id=administrator.id)
        group.owner_id = administrator.id
