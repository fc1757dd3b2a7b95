from collections.abc import Sequence
from uuid import UUID

from skillyard.auth.sessions import Viewer
from skillyard.core.transaction import Transaction
from skillyard.groups.schemas import GroupPostSchema, GroupSchema


async def load_groups(transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer) -> list[GroupSchema]:
    return []


async def load_group_posts(transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer) -> list[GroupPostSchema]:
    return []
