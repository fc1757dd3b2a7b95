from uuid import UUID

from sqlalchemy import any_, delete, exists, select

from skillyard.change_log.transaction import SyncedTransaction
from skillyard.images.attachments import detach_images
from skillyard.models.change_log import Collection
from skillyard.models.images import Image
from skillyard.models.news import Post
from skillyard.news.changes import record_post_change


async def erase_user_drafts(transaction: SyncedTransaction, *, user_id: UUID) -> None:
    """Delete the user's drafts with their images. Call it before deleting the user's row.

    Published posts stay with their images. Deleting the row clears their `authorId` and `ownerId`, so they are resent.
    """
    session = transaction.session
    draft_ids = await session.scalars(delete(Post).where(Post.author_id == user_id, ~Post.published).returning(Post.id))
    await detach_images(transaction, collection=Collection.POSTS, holder_ids=draft_ids)

    holds_user_image = exists().where(Image.owner_id == user_id, Image.id == any_(Post.image_ids))
    for post in await session.scalars(
        select(Post).where(Post.published, (Post.author_id == user_id) | holds_user_image)
    ):
        record_post_change(transaction, post=post)
