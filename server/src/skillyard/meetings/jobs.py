from datetime import timedelta

import structlog
from sqlalchemy import delete

from skillyard.change_log.transaction import begin_synced_write
from skillyard.core.errors import UnavailableError
from skillyard.core.runtime import Job, Runtime
from skillyard.core.transaction import begin_read, begin_write
from skillyard.meetings.lifecycle import end_meeting
from skillyard.meetings.providers.interface import MAX_MEETING_DURATION
from skillyard.meetings.providers.selection import select_provider
from skillyard.meetings.queries import HAS_OPEN_SOURCE, SELECT_RUNNING_MEETINGS
from skillyard.meetings.room.eviction import evict_ineligible_peers, list_rooms_with_ineligible_peers
from skillyard.models.meetings import Meeting, MeetingState

logger = structlog.get_logger()

MEETING_RETENTION = timedelta(days=1)


async def enforce_meeting_access(runtime: Runtime) -> None:
    """End the meetings that have lost their source or are overdue, and evict the peers who may no longer take part."""
    async with begin_read(runtime) as transaction:
        is_overdue = Meeting.started_at <= transaction.now - MAX_MEETING_DURATION
        meetings = list(await transaction.session.scalars(SELECT_RUNNING_MEETINGS.where(~HAS_OPEN_SOURCE | is_overdue)))
        room_ids = await list_rooms_with_ineligible_peers(transaction)
    for meeting in meetings:
        async with begin_synced_write(runtime) as transaction:
            await end_meeting(transaction, meeting=meeting)
    for room_id in room_ids:
        async with begin_write(runtime) as transaction:
            await evict_ineligible_peers(transaction, room_id=room_id)


async def poll_meeting_rooms(runtime: Runtime) -> None:
    """End the meetings whose room has ended. While the provider is unavailable they stay running."""
    provider = select_provider(runtime)
    async with begin_read(runtime) as transaction:
        meetings = list(await transaction.session.scalars(SELECT_RUNNING_MEETINGS))
    try:
        for meeting in meetings:
            if await provider.has_room_ended(meeting=meeting):
                async with begin_synced_write(runtime) as transaction:
                    await end_meeting(transaction, meeting=meeting)
    except UnavailableError as error:
        logger.warning("meeting_provider_unavailable", reason=error.message)


async def delete_old_meetings(runtime: Runtime) -> None:
    async with begin_write(runtime) as transaction:
        is_old = Meeting.started_at < transaction.now - MEETING_RETENTION
        await transaction.session.execute(delete(Meeting).where(Meeting.state == MeetingState.ENDED, is_old))


JOBS = [
    Job(enforce_meeting_access, timedelta(seconds=2)),
    Job(poll_meeting_rooms, timedelta(seconds=5)),
    Job(delete_old_meetings, timedelta(hours=1)),
]
