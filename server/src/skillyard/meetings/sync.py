from collections.abc import Sequence
from uuid import UUID

from skillyard.auth.sessions import Viewer
from skillyard.core.transaction import Transaction
from skillyard.meetings.schemas import MeetingSchema


async def load_meetings(transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer) -> list[MeetingSchema]:
    return []
