from datetime import timedelta

from skillyard.change_log.transaction import begin_synced_write
from skillyard.core.runtime import Job, Runtime
from skillyard.models.notifications import Notification
from skillyard.notifications.updates import delete_notifications

NOTIFICATION_RETENTION = timedelta(days=30)


async def delete_old_notifications(runtime: Runtime) -> None:
    async with begin_synced_write(runtime) as transaction:
        oldest_kept = transaction.now - NOTIFICATION_RETENTION
        await delete_notifications(transaction, condition=Notification.created_at < oldest_kept)
        transaction.announced_scope_ids.clear()  # The next regular sync is soon enough.


JOBS = [Job(delete_old_notifications, timedelta(hours=1))]
