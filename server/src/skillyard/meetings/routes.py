from uuid import uuid4

from fastapi import APIRouter

from skillyard.auth.dependencies import CurrentViewer
from skillyard.change_log.transaction import begin_synced_write
from skillyard.core.runtime import CurrentRuntime, Runtime
from skillyard.core.transaction import Transaction, begin_read
from skillyard.meetings.lifecycle import end_meeting, start_meeting
from skillyard.meetings.providers.selection import select_provider
from skillyard.meetings.queries import find_running_meeting, require_not_banned, require_open_source
from skillyard.meetings.room.page import router as room_page_router
from skillyard.meetings.schemas import JoinMeetingRequest, JoinMeetingResponse, MeetingSchema
from skillyard.models.meetings import Meeting
from skillyard.models.users import User

router = APIRouter(tags=["meetings"])
router.include_router(room_page_router)


@router.post("/meetings")
async def join_meeting(body: JoinMeetingRequest, viewer: CurrentViewer, runtime: CurrentRuntime) -> JoinMeetingResponse:
    """Return the source's running meeting with a personal join link. The meeting is started if none is running."""
    meeting = await _find_or_start_meeting(runtime, body=body, user=viewer.user)
    async with begin_read(runtime) as transaction:
        await require_not_banned(transaction, meeting_id=meeting.id, user_id=viewer.user.id)
    provider = select_provider(runtime)
    join_url = await provider.create_join_url(meeting=meeting, viewer=viewer, audio_only=body.audio_only)
    return JoinMeetingResponse(**dict(MeetingSchema.model_validate(meeting)), join_url=join_url)


async def _find_or_start_meeting(runtime: Runtime, *, body: JoinMeetingRequest, user: User) -> Meeting:
    """The provider is called between transactions, because it may be slow and synced writes run one at a time."""

    async def require_access(transaction: Transaction) -> str:
        return await require_open_source(
            transaction, source_type=body.source_type, source_id=body.source_id, user_id=user.id
        )

    provider = select_provider(runtime)
    async with begin_read(runtime) as transaction:
        title = await require_access(transaction)
        previous_meeting = await find_running_meeting(transaction, source_id=body.source_id)
    if previous_meeting and not await provider.has_room_ended(meeting=previous_meeting):
        return previous_meeting

    # When another request starts the meeting first, this room stays unused and expires.
    room_id = uuid4()
    await provider.open_room(room_id=room_id, title=title)
    async with begin_synced_write(runtime) as transaction:
        await require_access(transaction)
        if previous_meeting:
            await end_meeting(transaction, meeting=previous_meeting)
        return await find_running_meeting(transaction, source_id=body.source_id) or await start_meeting(
            transaction,
            source_type=body.source_type,
            source_id=body.source_id,
            room_id=room_id,
            title=title,
            actor=user,
        )
