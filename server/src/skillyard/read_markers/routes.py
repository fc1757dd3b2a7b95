from uuid import UUID

from fastapi import APIRouter

from skillyard.auth.dependencies import CurrentUser
from skillyard.change_log.transaction import begin_synced_write
from skillyard.core.runtime import CurrentRuntime
from skillyard.read_markers.schemas import ReadMarkerRequest, ReadMarkerSchema
from skillyard.read_markers.sync import serialize_read_marker
from skillyard.read_markers.updates import save_read_marker

router = APIRouter(tags=["read_markers"])


@router.patch("/read-markers/{thread_id}")
async def update_read_marker(
    thread_id: UUID, body: ReadMarkerRequest, runtime: CurrentRuntime, user: CurrentUser
) -> ReadMarkerSchema:
    """`thread_id` is that of a conversation or a group, or the nil UUID for the news."""
    async with begin_synced_write(runtime) as transaction:
        marker = await save_read_marker(
            transaction, user_id=user.id, thread_id=thread_id, read_sequence=body.read_sequence, muted=body.muted
        )
    return serialize_read_marker(marker)
