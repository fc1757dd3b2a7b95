from collections.abc import Sequence
from uuid import UUID

from skillyard.auth.sessions import Viewer
from skillyard.core.transaction import Transaction
from skillyard.read_markers.schemas import ReadMarkerSchema


async def load_read_markers(transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer) -> list[ReadMarkerSchema]:
    return []
