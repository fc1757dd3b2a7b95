from uuid import UUID

from skillyard.change_log.changes import record_change
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.transaction import Transaction
from skillyard.models.change_log import Collection
from skillyard.models.notifications import NotificationSettings
from skillyard.notifications.schemas import NotificationSettingsSchema


async def get_notification_settings(transaction: Transaction, *, user_id: UUID) -> NotificationSettingsSchema:
    settings = await transaction.session.get(NotificationSettings, user_id)
    if settings is None:
        return NotificationSettingsSchema(disabled_kinds=[], email_enabled=True)
    return NotificationSettingsSchema.model_validate(settings)


async def save_notification_settings(
    transaction: SyncedTransaction, *, user_id: UUID, settings: NotificationSettingsSchema
) -> None:
    await transaction.session.merge(
        NotificationSettings(
            user_id=user_id, disabled_kinds=sorted(set(settings.disabled_kinds)), email_enabled=settings.email_enabled
        )
    )
    record_change(transaction, collection=Collection.ACCOUNTS, scope_id=user_id, entity_id=user_id)
