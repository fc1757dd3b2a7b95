import asyncio
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, fields
from datetime import datetime
from functools import partial
from uuid import UUID, uuid5

from sqlalchemy import select, text

from skillyard.change_log.changes import record_change
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.queries import match_any_id
from skillyard.core.runtime import Runtime
from skillyard.core.transaction import Transaction
from skillyard.models.change_log import Collection
from skillyard.models.notifications import Notification, NotificationKind
from skillyard.notifications.schemas import NotificationSchema
from skillyard.realtime import get_user_room

# Each takes one of the 100 connections in the Redis pool.
CONCURRENT_PUSH_COUNT = 50

# One array for each column, so that one prepared statement serves any number of rows.
INSERT_NEW_NOTIFICATIONS = text("""
    INSERT INTO notifications (id, user_id, key, kind, title, body, link, subject_id, actor_id, mail_due_at, created_at)
    SELECT *, :created_at FROM unnest(
        CAST(:id AS uuid[]), CAST(:user_id AS uuid[]), CAST(:key AS text[]), CAST(:kind AS text[]),
        CAST(:title AS text[]), CAST(:body AS text[]), CAST(:link AS text[]), CAST(:subject_id AS uuid[]),
        CAST(:actor_id AS uuid[]), CAST(:mail_due_at AS timestamptz[])
    )
    ON CONFLICT DO NOTHING
    RETURNING *
""")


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

    @property
    def id(self) -> UUID:
        return uuid5(self.user_id, self.key)


async def create_notifications(transaction: SyncedTransaction, *, notifications: Iterable[NewNotification]) -> None:
    """Store the notifications whose key is new to their user, and push them after the commit.

    A kind that the user switched off is stored and pushed too: the phone lists it without showing a banner.
    """
    by_id = {notification.id: notification for notification in notifications}
    if not by_id:
        return
    columns = {field.name: [getattr(item, field.name) for item in by_id.values()] for field in fields(NewNotification)}
    parameters = {**columns, "id": list(by_id), "created_at": transaction.now}
    rows = await transaction.session.execute(INSERT_NEW_NOTIFICATIONS, parameters)
    created = [NotificationSchema.model_validate(row._asdict()) for row in rows]
    for notification in created:
        record_change(
            transaction,
            collection=Collection.NOTIFICATIONS,
            scope_id=notification.scope_id,
            entity_id=notification.id,
            history_position=transaction.version,
            announce=False,
        )
    transaction.after_commit.append(partial(_push_notifications, transaction.runtime, created))


async def repeat_pushes(transaction: Transaction, *, ids: Sequence[UUID]) -> None:
    """Push the stored notifications `ids` again after the commit. A phone ignores those that it already has."""
    rows = await transaction.session.execute(select(Notification.__table__).where(match_any_id(Notification.id, ids)))
    stored = [NotificationSchema.model_validate(row._asdict()) for row in rows]
    transaction.after_commit.append(partial(_push_notifications, transaction.runtime, stored))


async def _push_notifications(runtime: Runtime, notifications: Sequence[NotificationSchema]) -> None:
    """With Redis each push is a round trip. One at a time, they would wait behind every request of a busy process."""
    for index in range(0, len(notifications), CONCURRENT_PUSH_COUNT):
        pushes = [
            runtime.socket_server.emit(
                "notification:new", item.model_dump(mode="json"), to=get_user_room(item.scope_id)
            )
            for item in notifications[index : index + CONCURRENT_PUSH_COUNT]
        ]
        await asyncio.gather(*pushes)
