from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from functools import partial
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from skillyard.appointments.changes import AppointmentChange
from skillyard.appointments.formatting import format_difference, format_period, format_summary, join_parts
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.models.notifications import NotificationKind
from skillyard.notifications.creation import NewNotification, create_notifications
from skillyard.realtime import emit_after_commit

URGENCY_WINDOW = timedelta(hours=48)
ACKNOWLEDGEMENT_TIMEOUT = timedelta(minutes=10)

TITLE_PREFIXES = {
    NotificationKind.INVITATION: "Invitation",
    NotificationKind.CHANGED: "Changed",
    NotificationKind.CANCELLED: "Cancelled",
    NotificationKind.REMOVED: "No longer invited",
}


class Notice(NamedTuple):
    kind: NotificationKind
    first_change: AppointmentChange
    following_count: int


async def notify_attendees(
    transaction: SyncedTransaction, *, changes: Sequence[AppointmentChange], actor_id: UUID | None
) -> None:
    """Send each user except the actor one notice for each kind and series. Finished appointments cause none."""
    notifications = [
        notification
        for notice, user_ids in _group_recipients(changes, actor_id=actor_id, now=transaction.now).items()
        for notification in _build_notifications(transaction, notice=notice, user_ids=user_ids, actor_id=actor_id)
    ]
    await create_notifications(transaction, notifications=notifications)
    emit_after_commit(transaction, event="badge:update", user_ids={item.user_id for item in notifications})


def _group_recipients(
    changes: Sequence[AppointmentChange], *, actor_id: UUID | None, now: datetime
) -> dict[Notice, list[UUID]]:
    changes_by_recipient: dict[tuple[UUID, NotificationKind, UUID], list[AppointmentChange]] = defaultdict(list)
    for change in changes:
        if all(state.end <= now for state in change.states):
            continue
        for kind, user_ids in _list_recipients(change):
            for user_id in user_ids - {actor_id}:
                changes_by_recipient[user_id, kind, change.after.series_id or change.after.id].append(change)

    recipients: dict[Notice, list[UUID]] = defaultdict(list)
    for (user_id, kind, _), user_changes in changes_by_recipient.items():
        recipients[Notice(kind, user_changes[0], len(user_changes) - 1)].append(user_id)
    return recipients


def _list_recipients(change: AppointmentChange) -> Iterator[tuple[NotificationKind, set[UUID]]]:
    before, after = change.before, change.after
    if before and before.cancelled:
        return
    yield NotificationKind.INVITATION, change.added_user_ids
    yield NotificationKind.REMOVED, change.removed_user_ids
    if after.cancelled:
        yield NotificationKind.CANCELLED, after.invitee_ids
    elif before and before.version != after.version:
        yield NotificationKind.CHANGED, after.invitee_ids - change.added_user_ids


def _build_notifications(
    transaction: SyncedTransaction, *, notice: Notice, user_ids: list[UUID], actor_id: UUID | None
) -> list[NewNotification]:
    kind, change, following_count = notice
    is_removal = kind == NotificationKind.REMOVED
    # A removed invitee learns nothing about the rest of the edit.
    appointment = change.before if is_removal and change.before else change.after
    body = _format_body(kind, change, transaction.runtime.settings.time_zone)
    build_notification = partial(
        NewNotification,
        key=f"{kind}:{appointment.id}:{transaction.version}",
        kind=kind,
        title=f"{TITLE_PREFIXES[kind]}: {appointment.title}",
        body=join_parts(body, f"this and {following_count} following" if following_count else None),
        link=None if is_removal else f"appointments/{appointment.id}",
        subject_id=appointment.id,
        actor_id=actor_id,
        mail_due_at=transaction.now + ACKNOWLEDGEMENT_TIMEOUT if _is_urgent(change, transaction.now) else None,
    )
    return [build_notification(user_id=user_id) for user_id in user_ids]


def _format_body(kind: NotificationKind, change: AppointmentChange, time_zone: ZoneInfo) -> str:
    if change.before is None or kind == NotificationKind.INVITATION:
        return format_summary(change.after, time_zone)
    if kind == NotificationKind.CHANGED:
        return format_difference(change.before, change.after, time_zone)
    return join_parts(format_period(change.before, time_zone), change.after.cancellation_reason)


def _is_urgent(change: AppointmentChange, now: datetime) -> bool:
    """A move away from the next 48 hours is as urgent as a move into them."""
    return any(state.start < now + URGENCY_WINDOW and state.end > now for state in change.states)
