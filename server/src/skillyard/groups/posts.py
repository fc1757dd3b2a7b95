from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from skillyard.access import require_employee
from skillyard.auth.sessions import Viewer
from skillyard.change_log.changes import record_change
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.errors import ConflictError, NotFoundError
from skillyard.core.transaction import Transaction
from skillyard.groups.permissions import get_joined_group
from skillyard.groups.schemas import GroupPostSchema
from skillyard.groups.sync import list_posts, load_group_posts, record_group_change, serialize_posts
from skillyard.images.attachments import attach_images, detach_images
from skillyard.models.change_log import Collection
from skillyard.models.groups import GroupPost
from skillyard.models.users import User
from skillyard.threads.history import match_history_page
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
        return await _get_resent_post(transaction, group_id=group_id, post_id=request.id, author=author)

    await attach_images(
        transaction,
        image_ids=request.image_ids,
        collection=Collection.GROUP_POSTS,
        holder_id=request.id,
        scope_id=group_id,
        actor_id=author.user.id,
    )
    _record_post_change(transaction, group_id=group_id, post_id=request.id, sequence=transaction.version)
    [post] = await serialize_posts(transaction, rows=[row], viewer=author)
    return post


async def delete_post(transaction: SyncedTransaction, *, group_id: UUID, post_id: UUID, actor: User) -> None:
    """Erase the text and the images. The row stays, so that a late retry of the creation does not restore them."""
    await get_joined_group(transaction, group_id=group_id, actor=actor)
    post = await transaction.session.get(GroupPost, post_id)
    if post is None or post.group_id != group_id:
        raise NotFoundError(f"group {group_id} has no post {post_id}")
    if post.author_id != actor.id:
        require_employee(actor)

    post.text = ""
    post.image_ids = []
    post.deleted = True
    await detach_images(transaction, collection=Collection.GROUP_POSTS, holder_ids=[post_id])
    _record_post_change(transaction, group_id=group_id, post_id=post_id, sequence=post.sequence)


async def list_older_posts(
    transaction: Transaction, *, group_id: UUID, before: int, viewer: Viewer
) -> list[GroupPostSchema]:
    await get_joined_group(transaction, group_id=group_id, actor=viewer.user)
    condition = match_history_page(GroupPost, is_in_thread=GroupPost.group_id == group_id, before=before)
    return await list_posts(transaction, condition=condition, viewer=viewer)


async def _get_resent_post(
    transaction: Transaction, *, group_id: UUID, post_id: UUID, author: Viewer
) -> GroupPostSchema:
    [post] = await load_group_posts(transaction, ids=[post_id], viewer=author)
    if (post.author_id, post.group_id) != (author.user.id, group_id):
        raise ConflictError(f"id {post_id} belongs to another post", code="id_taken")
    return post


def _record_post_change(transaction: SyncedTransaction, *, group_id: UUID, post_id: UUID, sequence: int) -> None:
    record_change(
        transaction, collection=Collection.GROUP_POSTS, scope_id=group_id, entity_id=post_id, history_position=sequence
    )
    # The post may change the group's `first_sequence`.
    record_group_change(transaction, group_id=group_id)
