from datetime import timedelta

from sqlalchemy import delete, func, select

from skillyard.change_log.transaction import begin_synced_write
from skillyard.core.runtime import Job, Runtime
from skillyard.models.change_log import Change, ScopeMember, SyncCheckpoint

CHANGE_LOG_RETENTION = timedelta(days=60)


async def prune_change_log(runtime: Runtime) -> None:
    """Delete old tombstones with their checkpoints. A phone whose cursor names one of those syncs from empty."""
    async with begin_synced_write(runtime) as transaction:
        session = transaction.session
        is_expired = SyncCheckpoint.created_at < transaction.now - CHANGE_LOG_RETENTION
        last_expired_version = await session.scalar(select(func.max(SyncCheckpoint.version)).where(is_expired))
        if last_expired_version is None:
            return
        await session.execute(delete(SyncCheckpoint).where(SyncCheckpoint.version <= last_expired_version))
        await session.execute(delete(Change).where(Change.is_deleted, Change.version <= last_expired_version))
        await session.execute(
            delete(ScopeMember).where(~ScopeMember.is_active, ScopeMember.version <= last_expired_version)
        )


JOBS = [Job(prune_change_log, timedelta(hours=6))]
