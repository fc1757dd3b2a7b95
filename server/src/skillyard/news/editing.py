from uuid import UUID

from sqlalchemy import select

from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.errors import ConflictError, InvalidInputError
from skillyard.images.attachments import detach_images, replace_images
from skillyard.models.change_log import Collection
from skillyard.models.news import Post
from skillyard.news.changes import record_post_change, record_post_withdrawal
from skillyard.news.loading import get_scope_id
from skillyard.news.schemas import PostContent, SavePostRequest


async def save_post(
    transaction: SyncedTransaction, *, post_id: UUID, request: SavePostRequest, editor_id: UUID
) -> Post:
    """Create or update a post. A request that matches the stored post changes nothing, so a retry is safe."""
    post = await transaction.session.get(Post, post_id)
    if post and all(getattr(post, field) == getattr(request, field) for field in PostContent.model_fields):
        return post
    _require_applicable_request(post, request=request)
    if request.published and request.menu_week:
        await _unpublish_other_menu(transaction, post_id=post_id, request=request, editor_id=editor_id)

    if post is None:
        post = Post(id=post_id, author_id=editor_id, published=False, sequence=0, revision=0)
        transaction.session.add(post)
    post.type = request.type
    post.title = request.title
    post.body = request.body
    post.image_ids = request.image_ids
    post.menu_week = request.menu_week
    post.menu_days = request.menu_days
    await _apply_revision(transaction, post=post, published=request.published, editor_id=editor_id)
    return post


async def delete_post(transaction: SyncedTransaction, *, post_id: UUID) -> None:
    """Deleting a post that does not exist changes nothing, so a retry is safe."""
    post = await transaction.session.get(Post, post_id)
    if post is None:
        return
    if post.published:
        await record_post_withdrawal(transaction, post=post)
    await detach_images(transaction, collection=Collection.POSTS, holder_ids=[post_id])
    await transaction.session.delete(post)


def _require_applicable_request(post: Post | None, *, request: SavePostRequest) -> None:
    revision = post.revision if post else 0
    if request.base_revision not in (None, revision):
        message = f"baseRevision is {request.base_revision}, but the stored revision is {revision}"
        raise ConflictError(message, code="post_changed")
    # The change log keeps a post's history position, which only news has.
    if post and post.sequence > 0 and post.type != request.type:
        raise InvalidInputError("type cannot change once the post has been published")


async def _unpublish_other_menu(
    transaction: SyncedTransaction, *, post_id: UUID, request: SavePostRequest, editor_id: UUID
) -> None:
    statement = select(Post).where(Post.published, Post.menu_week == request.menu_week, Post.id != post_id)
    other_menu = await transaction.session.scalar(statement)
    if other_menu is None:
        return
    if not request.replace_menu:
        raise ConflictError(f"menuWeek {request.menu_week} has a published menu; set replaceMenu", code="menu_exists")
    await _apply_revision(transaction, post=other_menu, published=False, editor_id=editor_id)


async def _apply_revision(transaction: SyncedTransaction, *, post: Post, published: bool, editor_id: UUID) -> None:
    """Store the post's new content and state, and give its images the same audience."""
    was_published = post.published
    post.published = published
    post.revision += 1
    post.updated_at = transaction.now
    if published and not was_published:
        post.published_at = transaction.now
        post.sequence = transaction.version

    if published:
        record_post_change(transaction, post=post)
    elif was_published:
        post.published_at = None
        await record_post_withdrawal(transaction, post=post)

    await transaction.session.flush()
    await replace_images(
        transaction,
        image_ids=post.image_ids,
        collection=Collection.POSTS,
        holder_id=post.id,
        scope_id=get_scope_id(post),
        actor_id=editor_id,
    )
