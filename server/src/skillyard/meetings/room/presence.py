from sqlalchemy import select
from sqlalchemy.orm import aliased

from skillyard.core.transaction import Transaction
from skillyard.meetings.room.roster import (
    PEER_HAS_ACCESS,
    NotInRoomError,
    emit_to_socket,
    get_roster,
    lock_own_peer,
    publish_roster,
)
from skillyard.meetings.room.schemas import HeartbeatResponse, MediaRequest, SignalSchema
from skillyard.meetings.room.turn import create_ice_servers
from skillyard.models.meetings import Meeting, MeetingPeer


async def record_heartbeat(transaction: Transaction, *, socket_id: str) -> HeartbeatResponse:
    """Keep the peer and its room alive. The response makes up for lost events and renews the TURN credentials."""
    meeting, peer = await lock_own_peer(transaction, socket_id=socket_id)
    peer.last_seen_at = meeting.last_active_at = transaction.now
    return HeartbeatResponse(
        roster=await get_roster(transaction, meeting=meeting, recipient=peer),
        ice_servers=create_ice_servers(transaction.runtime.settings, peer_id=peer.id, now=transaction.now),
    )


async def update_media(transaction: Transaction, *, request: MediaRequest, socket_id: str) -> None:
    meeting, peer = await lock_own_peer(transaction, socket_id=socket_id)
    if request.microphone_on is not None:
        peer.microphone_on = request.microphone_on
    if request.camera_on is not None:
        peer.camera_on = request.camera_on
    await publish_roster(transaction, meeting=meeting)


async def relay_signal(transaction: Transaction, *, signal: SignalSchema, socket_id: str) -> None:
    """Pass a WebRTC offer, answer or candidate to another peer of the sender's room."""
    recipient = aliased(MeetingPeer)
    statement = (
        select(MeetingPeer.id, recipient.socket_id)
        .join(Meeting, Meeting.id == MeetingPeer.meeting_id)
        .join(recipient, recipient.meeting_id == Meeting.id)
        .where(MeetingPeer.socket_id == socket_id, PEER_HAS_ACCESS, recipient.id == signal.peer_id)
    )
    row = (await transaction.session.execute(statement)).one_or_none()
    if row is None:
        raise NotInRoomError(f"the socket shares no room with peer {signal.peer_id}")
    sender_id, recipient_socket_id = row
    data = SignalSchema(peer_id=sender_id, payload=signal.payload).model_dump(mode="json")
    emit_to_socket(transaction, event="signal", data=data, socket_id=recipient_socket_id)


async def leave_room(transaction: Transaction, *, socket_id: str) -> None:
    meeting, peer = await lock_own_peer(transaction, socket_id=socket_id)
    await transaction.session.delete(peer)
    meeting.last_active_at = transaction.now
    await publish_roster(transaction, meeting=meeting)


async def mark_peer_disconnected(transaction: Transaction, *, socket_id: str) -> None:
    """The peer stays in the roster until it times out, so its media continues if only the socket was lost."""
    meeting, peer = await lock_own_peer(transaction, socket_id=socket_id)
    peer.socket_id = None
    await publish_roster(transaction, meeting=meeting)
