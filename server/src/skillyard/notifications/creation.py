from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid5

from sqlalchemy.dialects.postgresql import insert

from skillyard.change_log.changes import record_change
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.models.change_log import Collection
from skillyard.models.notifications import Notification, NotificationKind
from skillyard.notifications.schemas import NotificationSchema
from skillyard.realtime import emit_after_commit

INSERT_NEW_NOTIFICATIONS = insert(Notification).on_conflict_do_nothing().returning(*Notification.__table__.columns)


@dataclass(frozen=True, kw_only=True)
class NewNotification:
    user_id: UUID
    key: str  # A user gets one notification for a key. Phones use it as the system notification's id.
    kind: NotificationKind
    title: str
    body: str
    link: str | None = None  # A deep-link path such as "appointments/<id>".
    subject_id: UUID | None = None
    actor_id: UUID | None = None
    mail_due_at: datetime | None = None


async def create_notifications(transaction: SyncedTransaction, *, notifications: Iterable[NewNotification]) -> None:
    """Store the notifications whose key is new to their user, and push them after the commit.

    A kind that the user switched off is stored and pushed too: the phone lists it without showing a banner.
    """
    values = [
        {**vars(notification), "id": uuid5(notification.user_id, notification.key), "created_at": transaction.now}
        for notification in notifications
    ]
    if not values:
        return
    connection = await transaction.session.connection()
    for row in await connection.execute(INSERT_NEW_NOTIFICATIONS, values):
        record_change(
            transaction,
            collection=Collection.NOTIFICATIONS,
            scope_id=row.user_id,
            entity_id=row.id,
            history_position=transaction.version,
            announce=False,
        )
        payload = NotificationSchema.model_validate(row)
        emit_after_commit(transaction, event="notification:new", user_ids=[row.user_id], payload=payload)
