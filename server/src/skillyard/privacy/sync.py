from collections.abc import Sequence
from uuid import UUID

from skillyard.auth.sessions import Viewer
from skillyard.core.transaction import Transaction
from skillyard.privacy.schemas import DeletionRequestSchema


async def load_deletion_requests(
    transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer
) -> list[DeletionRequestSchema]:
    return []
