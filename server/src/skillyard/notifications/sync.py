from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from skillyard.auth.sessions import Viewer
from skillyard.core.queries import match_any_id
from skillyard.core.transaction import Transaction
from skillyard.models.notifications import Notification
from skillyard.notifications.schemas import NotificationSchema


async def load_notifications(
    transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer
) -> list[NotificationSchema]:
    statement = select(Notification.__table__).where(
        match_any_id(Notification.id, ids), Notification.user_id == viewer.user.id
    )
    return [NotificationSchema.model_validate(row._asdict()) for row in await transaction.session.execute(statement)]
