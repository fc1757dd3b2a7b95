from functools import partial
from uuid import UUID

from sqlalchemy import select, update

from skillyard.change_log.changes import record_change, record_deletion
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.meetings.providers.selection import select_provider
from skillyard.models.change_log import Collection, ScopeMember
from skillyard.models.meetings import Meeting, MeetingSourceType, MeetingState
from skillyard.models.notifications import Notification, NotificationKind
from skillyard.models.users import User
from skillyard.notifications.creation import NewNotification, create_notifications
from skillyard.notifications.updates import delete_notifications

SOURCE_LINK_PREFIXES = {MeetingSourceType.APPOINTMENT: "appointments", MeetingSourceType.GROUP: "groups"}


async def start_meeting(
    transaction: SyncedTransaction,
    *,
    source_type: MeetingSourceType,
    source_id: UUID,
    room_id: UUID,
    title: str,
    actor: User,
) -> Meeting:
    meeting = Meeting(
        source_type=source_type,
        source_id=source_id,
        room_id=room_id,
        started_by=actor.id,
        started_at=transaction.now,
        state=MeetingState.RUNNING,
        last_active_at=transaction.now,
    )
    transaction.session.add(meeting)
    await transaction.session.flush()
    record_change(transaction, collection=Collection.MEETINGS, scope_id=source_id, entity_id=meeting.id)
    await _notify_other_members(transaction, meeting=meeting, title=title)
    return meeting


async def end_meeting(transaction: SyncedTransaction, *, meeting: Meeting) -> None:
    """Withdraw the meeting and its notifications, and close its room after the commit. Ending twice is harmless."""
    ended_id = await transaction.session.scalar(
        update(Meeting)
        .where(Meeting.id == meeting.id, Meeting.state == MeetingState.RUNNING)
        .values(state=MeetingState.ENDED)
        .returning(Meeting.id)
    )
    if ended_id is None:
        return
    record_deletion(transaction, collection=Collection.MEETINGS, scope_id=meeting.source_id, entity_id=meeting.id)
    await _withdraw_notifications(transaction, meeting=meeting)
    transaction.after_commit.append(partial(select_provider(transaction.runtime).close_room, meeting=meeting))


async def _notify_other_members(transaction: SyncedTransaction, *, meeting: Meeting, title: str) -> None:
    recipient_ids = await transaction.session.scalars(
        select(User.id)
        .join(ScopeMember)
        .where(ScopeMember.scope_id == meeting.source_id, ScopeMember.is_active)
        .where(User.is_active, User.id != meeting.started_by)
    )
    notifications = [
        NewNotification(
            user_id=recipient_id,
            key=_get_notification_key(meeting),
            kind=NotificationKind.MEETING,
            title=f"Meeting started: {title}",
            body="You can join now.",
            link=f"{SOURCE_LINK_PREFIXES[meeting.source_type]}/{meeting.source_id}",
            subject_id=meeting.source_id,
            actor_id=meeting.started_by,
        )
        for recipient_id in recipient_ids
    ]
    await create_notifications(transaction, notifications=notifications)


async def _withdraw_notifications(transaction: SyncedTransaction, *, meeting: Meeting) -> None:
    # Present and former members. Naming them lets the query use an index.
    member_ids = select(ScopeMember.user_id).where(ScopeMember.scope_id == meeting.source_id)
    condition = Notification.user_id.in_(member_ids) & (Notification.key == _get_notification_key(meeting))
    await delete_notifications(transaction, condition=condition)


def _get_notification_key(meeting: Meeting) -> str:
    return f"meeting:{meeting.id}"
