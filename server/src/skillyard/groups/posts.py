from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from skillyard.access import require_employee
from skillyard.auth.sessions import Viewer
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.errors import NotFoundError
from skillyard.core.transaction import Transaction
from skillyard.groups.permissions import get_joined_group
from skillyard.groups.schemas import GroupPostSchema
from skillyard.groups.sync import POST_KIND
from skillyard.images.attachments import attach_images
from skillyard.models.change_log import Collection
from skillyard.models.groups import GroupPost
from skillyard.models.users import User
from skillyard.threads.items import (
    get_resent_item,
    list_history_page,
    mark_item_deleted,
    record_item_change,
    serialize_items,
)
from skillyard.threads.schemas import NewThreadItemRequest

POSTS_TABLE = GroupPost.metadata.tables[GroupPost.__tablename__]
INSERT_POST = insert(POSTS_TABLE).on_conflict_do_nothing().returning(POSTS_TABLE)


async def create_post(
    transaction: SyncedTransaction, *, group_id: UUID, request: NewThreadItemRequest, author: Viewer
) -> GroupPostSchema:
    """A `request.id` that the author has used before in this group returns the stored post."""
    await get_joined_group(transaction, group_id=group_id, actor=author.user)
    values = dict(
        request, group_id=group_id, author_id=author.user.id, sequence=transaction.version, created_at=transaction.now
    )
    row = (await transaction.session.execute(INSERT_POST, values)).one_or_none()
    if row is None:
        return await get_resent_item(transaction, POST_KIND, item_id=request.id, thread_id=group_id, author=author)

    await attach_images(
        transaction,
        image_ids=request.image_ids,
        collection=Collection.GROUP_POSTS,
        holder_id=request.id,
        scope_id=group_id,
        actor_id=author.user.id,
    )
    [post] = await serialize_items(transaction, POST_KIND, rows=[row], viewer=author)
    record_item_change(transaction, POST_KIND, item=post, thread_id=group_id)
    return post


async def delete_post(transaction: SyncedTransaction, *, group_id: UUID, post_id: UUID, actor: User) -> None:
    await get_joined_group(transaction, group_id=group_id, actor=actor)
    post = await transaction.session.get(GroupPost, post_id)
    if post is None or post.group_id != group_id:
        raise NotFoundError(f"group {group_id} has no post {post_id}")
    if post.author_id != actor.id:
        require_employee(actor)
    await mark_item_deleted(transaction, POST_KIND, item=post, thread_id=group_id)


async def list_older_posts(
    transaction: Transaction, *, group_id: UUID, before: int, viewer: Viewer
) -> list[GroupPostSchema]:
    await get_joined_group(transaction, group_id=group_id, actor=viewer.user)
    return await list_history_page(transaction, POST_KIND, thread_id=group_id, before=before, viewer=viewer)
