from datetime import timedelta
from typing import Protocol
from uuid import UUID

from skillyard.auth.sessions import Viewer
from skillyard.models.meetings import Meeting

MAX_MEETING_DURATION = timedelta(hours=12)


class MeetingProvider(Protocol):
    """Hosts the rooms. Its methods are called outside transactions and raise UnavailableError when it fails."""

    async def open_room(self, *, room_id: UUID, title: str) -> None: ...

    async def create_join_url(self, *, meeting: Meeting, viewer: Viewer, audio_only: bool) -> str: ...

    async def has_room_ended(self, *, meeting: Meeting) -> bool: ...

    async def close_room(self, *, meeting: Meeting) -> None: ...
