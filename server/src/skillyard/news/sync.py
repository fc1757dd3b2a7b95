from collections.abc import Sequence
from uuid import UUID

from skillyard.auth.sessions import Viewer
from skillyard.core.transaction import Transaction
from skillyard.news.schemas import PostSchema


async def load_posts(transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer) -> list[PostSchema]:
    return []
