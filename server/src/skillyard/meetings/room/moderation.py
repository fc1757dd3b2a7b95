from uuid import UUID

from skillyard.access import require_employee
from skillyard.core.errors import AccessDeniedError
from skillyard.core.transaction import Transaction
from skillyard.meetings.room.roster import NotInRoomError, emit_to_socket, lock_own_peer, publish_roster, remove_peer
from skillyard.models.meetings import Meeting, MeetingBan, MeetingPeer
from skillyard.models.users import User


async def lock_moderated_meeting(transaction: Transaction, *, socket_id: str) -> Meeting:
    """Refuse an attendee. The role is read on every request, so a change applies at once."""
    meeting, peer = await lock_own_peer(transaction, socket_id=socket_id)
    require_employee(await transaction.session.get_one(User, peer.user_id))
    return meeting


async def mute_peer(transaction: Transaction, *, meeting: Meeting, peer_id: UUID) -> None:
    """Every page silences a peer whom the roster lists as muted. Only that peer can switch the microphone on again."""
    peer = await _get_peer(transaction, meeting=meeting, peer_id=peer_id)
    peer.microphone_on = False
    emit_to_socket(transaction, event="muted", data={}, socket_id=peer.socket_id)
    await publish_roster(transaction, meeting=meeting)


async def ban_peer(transaction: Transaction, *, meeting: Meeting, peer_id: UUID) -> None:
    peer = await _get_peer(transaction, meeting=meeting, peer_id=peer_id)
    user = await transaction.session.get_one(User, peer.user_id)
    if user.is_employee:
        raise AccessDeniedError(f"peer {peer_id} is a moderator and cannot be removed")
    transaction.session.add(MeetingBan(meeting_id=meeting.id, user_id=user.id))
    await remove_peer(transaction, peer=peer, code="removed_from_meeting")
    await publish_roster(transaction, meeting=meeting)


async def _get_peer(transaction: Transaction, *, meeting: Meeting, peer_id: UUID) -> MeetingPeer:
    peer = await transaction.session.get(MeetingPeer, peer_id)
    if peer is None or peer.meeting_id != meeting.id or peer.user_id is None:
        raise NotInRoomError(f"peer {peer_id} is not in room {meeting.room_id}")
    return peer
