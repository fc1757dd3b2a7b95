from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from skillyard.auth.sessions import Viewer
from skillyard.core.queries import match_any_id
from skillyard.core.transaction import Transaction
from skillyard.models.read_markers import ReadMarker
from skillyard.read_markers.schemas import ReadMarkerSchema


def serialize_read_marker(marker: ReadMarker) -> ReadMarkerSchema:
    return ReadMarkerSchema(
        id=marker.thread_id, scope_id=marker.user_id, read_sequence=marker.read_sequence, muted=marker.muted
    )


async def load_read_markers(transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer) -> list[ReadMarkerSchema]:
    statement = select(ReadMarker).where(ReadMarker.user_id == viewer.user.id, match_any_id(ReadMarker.thread_id, ids))
    return [serialize_read_marker(marker) for marker in await transaction.session.scalars(statement)]
