from sqlalchemy import text

from skillyard.change_log.transaction import SyncedTransaction

TAKE_FURTHER_VERSIONS = text("""
    INSERT INTO sync_checkpoints (created_at) SELECT :now FROM generate_series(2, :count) RETURNING version
""")


async def take_versions(transaction: SyncedTransaction, *, count: int) -> list[int]:
    """Return `count` ascending versions, from `transaction.version` on, for items that each need their own sequence."""
    if count == 1:
        return [transaction.version]
    versions = await transaction.session.scalars(TAKE_FURTHER_VERSIONS, {"now": transaction.now, "count": count})
    return [transaction.version, *sorted(versions)]
