from collections.abc import Sequence
from uuid import UUID

from skillyard.auth.sessions import Viewer
from skillyard.core.queries import match_any_id
from skillyard.core.transaction import Transaction
from skillyard.models.news import Post
from skillyard.news.loading import list_posts
from skillyard.news.schemas import PostSchema


async def load_posts(transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer) -> list[PostSchema]:
    return await list_posts(transaction, match_any_id(Post.id, ids) & Post.published, viewer=viewer)
