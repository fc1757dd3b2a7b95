from uuid import uuid4

from sqlalchemy import select

from skillyard.auth.sessions import Viewer
from skillyard.core.errors import ConflictError
from skillyard.core.transaction import Transaction
from skillyard.meetings.providers.interface import MAX_MEETING_DURATION
from skillyard.meetings.queries import require_not_banned, require_open_source
from skillyard.meetings.room.roster import get_roster, lock_meeting, publish_roster, remove_peer
from skillyard.meetings.room.schemas import JoinRoomRequest, JoinRoomResponse
from skillyard.meetings.room.tokens import RoomClaims, encode_room_token
from skillyard.meetings.room.turn import create_ice_servers
from skillyard.models.meetings import Meeting, MeetingPeer

MAX_PEER_COUNT = 8


async def join_room(
    transaction: Transaction, *, request: JoinRoomRequest, claims: RoomClaims, viewer: Viewer, socket_id: str
) -> JoinRoomResponse:
    meeting = await lock_meeting(transaction, room_id=claims.room_id)
    title = await require_open_source(
        transaction, source_type=meeting.source_type, source_id=meeting.source_id, user_id=viewer.user.id
    )
    await require_not_banned(transaction, meeting_id=meeting.id, user_id=viewer.user.id)

    peer = await _find_or_add_peer(transaction, meeting=meeting, claims=claims, viewer=viewer, socket_id=socket_id)
    peer.socket_id = socket_id
    # A peer who was muted while reconnecting stays muted.
    peer.microphone_on = peer.microphone_on and request.microphone_on
    peer.camera_on = request.camera_on
    peer.last_seen_at = meeting.last_active_at = transaction.now
    await publish_roster(transaction, meeting=meeting)

    reconnect_claims = claims.model_copy(
        update={"peer_id": peer.id, "expires_at": meeting.started_at + MAX_MEETING_DURATION}
    )
    return JoinRoomResponse(
        peer_id=peer.id,
        reconnect_token=encode_room_token(transaction.runtime, reconnect_claims),
        title=title,
        elapsed_seconds=(transaction.now - meeting.started_at).total_seconds(),
        roster=await get_roster(transaction, meeting=meeting, recipient=peer),
        ice_servers=create_ice_servers(transaction.runtime.settings, peer_id=peer.id, now=transaction.now),
    )


async def _find_or_add_peer(
    transaction: Transaction, *, meeting: Meeting, claims: RoomClaims, viewer: Viewer, socket_id: str
) -> MeetingPeer:
    """A user is in a room once: a join link replaces their earlier peer, and a reconnecting page continues its own."""
    session = transaction.session
    socket_peer = await session.scalar(select(MeetingPeer).where(MeetingPeer.socket_id == socket_id))
    if socket_peer and socket_peer.id != claims.peer_id:
        raise ConflictError("the socket has already joined a room")

    peers = list(await session.scalars(select(MeetingPeer).where(MeetingPeer.meeting_id == meeting.id)))
    earlier_peer = next((peer for peer in peers if peer.user_id == viewer.user.id), None)
    if earlier_peer is None:
        if len(peers) >= MAX_PEER_COUNT:
            raise ConflictError(f"room {meeting.room_id} already has {MAX_PEER_COUNT} peers", code="room_full")
    elif earlier_peer.id == claims.peer_id:
        return earlier_peer
    elif claims.peer_id:
        raise ConflictError(f"peer {claims.peer_id} was replaced by a later join", code="joined_elsewhere")
    else:
        await remove_peer(transaction, peer=earlier_peer, code="joined_elsewhere")

    peer = MeetingPeer(
        id=uuid4(),
        meeting_id=meeting.id,
        user_id=viewer.user.id,
        session_id=viewer.session_id,
        microphone_on=True,
        joined_revision=meeting.roster_revision,
    )
    session.add(peer)
    return peer
