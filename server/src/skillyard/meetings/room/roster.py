"""A room's peers are rows and events go to their socket ids, so any server process can serve any peer."""

from functools import partial
from uuid import UUID

from sqlalchemy import exists, select

from skillyard.core.errors import GoneError, NotFoundError
from skillyard.core.transaction import Transaction
from skillyard.images.files import ImageVariant
from skillyard.images.signed_urls import build_image_url
from skillyard.meetings.queries import SELECT_RUNNING_MEETINGS
from skillyard.meetings.room.schemas import PeerSchema, RosterSchema
from skillyard.models.change_log import ScopeMember
from skillyard.models.meetings import Meeting, MeetingPeer
from skillyard.models.users import User

ROOM_NAMESPACE = "/room"

# Signing out, deactivation and erasure all delete the session.
PEER_HAS_ACCESS = MeetingPeer.session_id.is_not(None) & exists().where(
    ScopeMember.scope_id == Meeting.source_id, ScopeMember.user_id == MeetingPeer.user_id, ScopeMember.is_active
)

RosterEntry = tuple[MeetingPeer, User]


class NotInRoomError(NotFoundError):
    code = "not_in_room"


async def lock_meeting(transaction: Transaction, *, room_id: UUID) -> Meeting:
    """Every change to a room's peers takes this lock first."""
    statement = SELECT_RUNNING_MEETINGS.where(Meeting.room_id == room_id).with_for_update()
    meeting = await transaction.session.scalar(statement)
    if meeting is None:
        raise GoneError(f"room {room_id} has ended", code="meeting_ended")
    return meeting


async def lock_own_peer(transaction: Transaction, *, socket_id: str) -> tuple[Meeting, MeetingPeer]:
    """Lock the meeting that `socket_id` has joined, and return it with the socket's peer."""
    session = transaction.session
    is_own_peer = (MeetingPeer.socket_id == socket_id) & PEER_HAS_ACCESS
    if room_id := await session.scalar(select(Meeting.room_id).join(MeetingPeer).where(is_own_peer)):
        meeting = await lock_meeting(transaction, room_id=room_id)
        if peer := await session.scalar(select(MeetingPeer).where(MeetingPeer.socket_id == socket_id)):
            return meeting, peer
    raise NotInRoomError("the socket has not joined a room")


async def get_roster(transaction: Transaction, *, meeting: Meeting, recipient: MeetingPeer) -> RosterSchema:
    entries = await _list_roster_entries(transaction, meeting=meeting)
    return _build_roster(transaction, meeting=meeting, entries=entries, recipient=recipient)


async def publish_roster(transaction: Transaction, *, meeting: Meeting) -> None:
    """Send the changed roster to the room after the commit. A page hangs up on every peer that it no longer lists."""
    meeting.roster_revision += 1
    entries = await _list_roster_entries(transaction, meeting=meeting)
    for recipient, _user in entries:
        roster = _build_roster(transaction, meeting=meeting, entries=entries, recipient=recipient)
        emit_to_socket(transaction, event="roster", data=roster.model_dump(mode="json"), socket_id=recipient.socket_id)


async def remove_peer(transaction: Transaction, *, peer: MeetingPeer, code: str) -> None:
    """Delete the peer and tell its page why. Its socket can do nothing more until it joins again."""
    await transaction.session.delete(peer)
    emit_to_socket(transaction, event="closed", data={"code": code}, socket_id=peer.socket_id)


def emit_to_socket(transaction: Transaction, *, event: str, data: object, socket_id: str | None) -> None:
    # Socket.IO treats a missing recipient as a broadcast.
    if socket_id:
        emit = transaction.runtime.socket_server.emit
        transaction.after_commit.append(partial(emit, event, data, to=socket_id, namespace=ROOM_NAMESPACE))


async def _list_roster_entries(transaction: Transaction, *, meeting: Meeting) -> list[RosterEntry]:
    rows = await transaction.session.execute(
        select(MeetingPeer, User)
        .join(User, User.id == MeetingPeer.user_id)
        .join(Meeting, Meeting.id == MeetingPeer.meeting_id)
        .where(Meeting.id == meeting.id, PEER_HAS_ACCESS)
        .order_by(MeetingPeer.joined_revision)
    )
    return [(peer, user) for peer, user in rows]


def _build_roster(
    transaction: Transaction, *, meeting: Meeting, entries: list[RosterEntry], recipient: MeetingPeer
) -> RosterSchema:
    def build_photo_url(user: User) -> str | None:
        """An image URL is signed for one session, so each recipient gets a roster of its own."""
        if user.photo_id is None or recipient.session_id is None:
            return None
        return build_image_url(
            transaction.runtime.settings,
            image_id=user.photo_id,
            session_id=recipient.session_id,
            variant=ImageVariant.THUMBNAIL,
        )

    peers = [
        PeerSchema(
            id=peer.id,
            user_id=user.id,
            name=user.display_name,
            photo_url=build_photo_url(user),
            is_moderator=user.is_employee,
            is_connected=peer.socket_id is not None,
            microphone_on=peer.microphone_on,
            camera_on=peer.camera_on,
        )
        for peer, user in entries
    ]
    return RosterSchema(revision=meeting.roster_revision, peers=peers)
