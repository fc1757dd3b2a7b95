from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from skillyard.core.errors import GoneError
from skillyard.core.transaction import Transaction
from skillyard.meetings.room.roster import PEER_HAS_ACCESS, NotInRoomError, lock_meeting, publish_roster, remove_peer
from skillyard.models.meetings import Meeting, MeetingPeer, MeetingState

PEER_TIMEOUT = timedelta(seconds=30)


async def list_rooms_with_ineligible_peers(transaction: Transaction) -> list[UUID]:
    statement = select(Meeting.room_id).join(MeetingPeer).where(Meeting.state == MeetingState.RUNNING)
    return list(await transaction.session.scalars(statement.where(_match_ineligible_peers(transaction)).distinct()))


async def evict_ineligible_peers(transaction: Transaction, *, room_id: UUID) -> None:
    """Remove the peers who have lost access or have stopped sending heartbeats."""
    try:
        meeting = await lock_meeting(transaction, room_id=room_id)
    except GoneError:
        return
    rows = await transaction.session.execute(
        select(MeetingPeer, PEER_HAS_ACCESS)
        .join(Meeting)
        .where(Meeting.id == meeting.id, _match_ineligible_peers(transaction))
    )
    for peer, has_access in rows:
        await remove_peer(transaction, peer=peer, code=NotInRoomError.code if has_access else "no_access")
    await publish_roster(transaction, meeting=meeting)


def _match_ineligible_peers(transaction: Transaction) -> ColumnElement[bool]:
    return ~PEER_HAS_ACCESS | (MeetingPeer.last_seen_at <= transaction.now - PEER_TIMEOUT)
