from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import aliased

from skillyard.auth.sessions import Viewer
from skillyard.change_log.scopes import EDITORS_SCOPE_ID, EVERYONE_SCOPE_ID
from skillyard.core.errors import NotFoundError
from skillyard.core.transaction import Transaction
from skillyard.images.loading import load_images
from skillyard.models.news import Post, PostType
from skillyard.models.users import Role
from skillyard.news.schemas import PostSchema

FEED_PAGE_SIZE = 30

IS_IN_FEED = Post.published & (Post.type == PostType.NEWS)

OlderPost = aliased(Post)
SELECT_PREVIOUS_POST_ID = (
    select(OlderPost.id)
    .where(IS_IN_FEED, OlderPost.published, OlderPost.type == PostType.NEWS, OlderPost.sequence < Post.sequence)
    .order_by(OlderPost.sequence.desc())
    .limit(1)
    .scalar_subquery()
)


def get_scope_id(post: Post) -> UUID:
    return EVERYONE_SCOPE_ID if post.published else EDITORS_SCOPE_ID


async def get_post(transaction: Transaction, *, post_id: UUID, viewer: Viewer) -> PostSchema:
    posts = await list_posts(transaction, Post.id == post_id, viewer=viewer)
    if not posts or not (posts[0].published or viewer.user.role == Role.EDITOR):
        raise NotFoundError(f"post {post_id} does not exist or is not published")
    return posts[0]


async def list_feed_page(transaction: Transaction, *, before: int, viewer: Viewer) -> list[PostSchema]:
    return await list_posts(transaction, IS_IN_FEED & (Post.sequence < before), viewer=viewer, limit=FEED_PAGE_SIZE)


async def list_drafts(transaction: Transaction, *, viewer: Viewer) -> list[PostSchema]:
    drafts = await list_posts(transaction, ~Post.published, viewer=viewer)
    return sorted(drafts, key=lambda draft: draft.updated_at, reverse=True)


async def list_posts(
    transaction: Transaction, condition: ColumnElement[bool], *, viewer: Viewer, limit: int | None = None
) -> list[PostSchema]:
    """Return the posts that match `condition`, most recently published first."""
    statement = select(Post, SELECT_PREVIOUS_POST_ID).where(condition).order_by(Post.sequence.desc()).limit(limit)
    rows = (await transaction.session.execute(statement)).all()
    image_ids = [image_id for post, _ in rows for image_id in post.image_ids]
    images = await load_images(transaction, image_ids=image_ids, session_id=viewer.session_id)
    return [
        PostSchema(
            id=post.id,
            scope_id=get_scope_id(post),
            type=post.type,
            title=post.title,
            body=post.body,
            image_ids=post.image_ids,
            images=[images[image_id] for image_id in post.image_ids],
            menu_week=post.menu_week,
            menu_days=post.menu_days,
            author_id=post.author_id,
            published=post.published,
            published_at=post.published_at,
            sequence=post.sequence,
            revision=post.revision,
            updated_at=post.updated_at,
            previous_post_id=previous_post_id,
        )
        for post, previous_post_id in rows
    ]
