from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, update

from skillyard.change_log.changes import record_change, record_deletion
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.transaction import Transaction
from skillyard.models.change_log import Collection
from skillyard.models.notifications import Notification
from skillyard.realtime import emit_after_commit


async def acknowledge_notifications(transaction: Transaction, *, user_id: UUID, ids: Sequence[UUID]) -> None:
    """Record that a phone received the notifications, which cancels their mail. Other phones are not told."""
    await transaction.session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, Notification.id.in_(ids), Notification.acknowledged_at.is_(None))
        .values(acknowledged_at=transaction.now, mail_due_at=None)
    )


async def mark_notifications_read(transaction: SyncedTransaction, *, user_id: UUID, ids: Sequence[UUID]) -> None:
    read_ids = await transaction.session.scalars(
        update(Notification)
        .where(Notification.user_id == user_id, Notification.id.in_(ids), Notification.read_at.is_(None))
        .values(
            read_at=transaction.now,
            acknowledged_at=func.coalesce(Notification.acknowledged_at, transaction.now),
            mail_due_at=None,
        )
        .returning(Notification.id)
    )
    for read_id in read_ids:
        record_change(
            transaction, collection=Collection.NOTIFICATIONS, scope_id=user_id, entity_id=read_id, announce=False
        )
    emit_after_commit(transaction, event="badge:update", user_ids=[user_id])


async def delete_notifications(transaction: SyncedTransaction, *, condition: ColumnElement[bool]) -> None:
    statement = delete(Notification).where(condition).returning(Notification.id, Notification.user_id)
    for notification_id, user_id in await transaction.session.execute(statement):
        record_deletion(transaction, collection=Collection.NOTIFICATIONS, scope_id=user_id, entity_id=notification_id)
