from dataclasses import dataclass
from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy import select, update

from skillyard.auth.sessions import Viewer
from skillyard.core.runtime import Runtime
from skillyard.core.transaction import begin_write
from skillyard.meetings.room.roster import remove_peer
from skillyard.meetings.room.tokens import RoomClaims, encode_room_token
from skillyard.models.meetings import Meeting, MeetingPeer

EMPTY_ROOM_TIMEOUT = timedelta(minutes=1)
JOIN_LINK_LIFETIME = timedelta(minutes=2)


@dataclass(frozen=True)
class BuiltInProvider:
    runtime: Runtime

    async def open_room(self, *, room_id: UUID, title: str) -> None:
        """The meeting's row is all that a built-in room needs."""

    async def create_join_url(self, *, meeting: Meeting, viewer: Viewer, audio_only: bool) -> str:
        async with begin_write(self.runtime) as transaction:
            # An empty room must not end while the page is loading.
            statement = update(Meeting).where(Meeting.id == meeting.id).values(last_active_at=transaction.now)
            await transaction.session.execute(statement)
        claims = RoomClaims(
            room_id=meeting.room_id, session_id=viewer.session_id, expires_at=transaction.now + JOIN_LINK_LIFETIME
        )
        token = encode_room_token(self.runtime, claims)
        # Browsers send no fragment, which keeps the token out of access logs and Referer headers.
        fragment = urlencode({"token": token, "camera": "off" if audio_only else "on"})
        return f"{self.runtime.settings.public_url}/rooms/{meeting.room_id}#{fragment}"

    async def has_room_ended(self, *, meeting: Meeting) -> bool:
        """Every heartbeat advances `last_active_at`, so a room also ends after a phone or a server has crashed."""
        return meeting.last_active_at <= self.runtime.gateways.clock() - EMPTY_ROOM_TIMEOUT

    async def close_room(self, *, meeting: Meeting) -> None:
        async with begin_write(self.runtime) as transaction:
            statement = select(MeetingPeer).where(MeetingPeer.meeting_id == meeting.id).with_for_update()
            for peer in await transaction.session.scalars(statement):
                await remove_peer(transaction, peer=peer, code="meeting_ended")
