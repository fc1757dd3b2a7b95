"""Phones cache published posts only. Drafts never enter the change log."""

from sqlalchemy import select

from skillyard.change_log.changes import record_change, record_deletion
from skillyard.change_log.scopes import EVERYONE_SCOPE_ID
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.models.change_log import Collection
from skillyard.models.news import Post, PostType
from skillyard.news.loading import IS_IN_FEED


def record_post_change(transaction: SyncedTransaction, *, post: Post) -> None:
    # A menu is not history, so a first sync brings it however many news posts are newer.
    history_position = post.sequence if post.type == PostType.NEWS else None
    record_change(
        transaction,
        collection=Collection.POSTS,
        scope_id=EVERYONE_SCOPE_ID,
        entity_id=post.id,
        history_position=history_position,
    )


async def record_post_withdrawal(transaction: SyncedTransaction, *, post: Post) -> None:
    """Make phones drop `post`, and resend the post whose `previousPostId` it was."""
    record_deletion(transaction, collection=Collection.POSTS, scope_id=EVERYONE_SCOPE_ID, entity_id=post.id)
    if post.type == PostType.NEWS:
        statement = select(Post).where(IS_IN_FEED, Post.sequence > post.sequence).order_by(Post.sequence).limit(1)
        if next_post := await transaction.session.scalar(statement):
            record_post_change(transaction, post=next_post)
