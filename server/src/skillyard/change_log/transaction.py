from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text

from skillyard.core.runtime import Runtime
from skillyard.core.transaction import Transaction, begin_write
from skillyard.models.change_log import Collection
from skillyard.realtime import emit_after_commit

# The function in FROM runs before the identity column takes its next value, so versions commit in order.
TAKE_LOCK_AND_VERSION = text("""
    INSERT INTO sync_checkpoints (created_at) SELECT :now FROM pg_advisory_xact_lock(1) RETURNING version
""")

STORE_CHANGES_AND_LIST_RECIPIENTS = text("""
    WITH stored AS (
        INSERT INTO changes (scope_id, collection, entity_id, history_position, is_deleted, version)
        SELECT *, :version FROM unnest(
            CAST(:scope_ids AS uuid[]), CAST(:collections AS text[]), CAST(:entity_ids AS uuid[]),
            CAST(:history_positions AS bigint[]), CAST(:deleted_flags AS boolean[])
        )
        ON CONFLICT (scope_id, collection, entity_id) DO UPDATE SET
            version = excluded.version,
            is_deleted = excluded.is_deleted,
            history_position = coalesce(excluded.history_position, changes.history_position)
    )
    SELECT DISTINCT user_id FROM scope_members WHERE is_active AND scope_id = ANY(:announced_scope_ids)
""")


class ChangeKey(NamedTuple):
    scope_id: UUID
    collection: Collection
    entity_id: UUID


class ChangeValue(NamedTuple):
    history_position: int | None
    is_deleted: bool


@dataclass(kw_only=True)
class SyncedTransaction(Transaction):
    """A transaction that holds the global write lock. Its changes reach the change log just before the commit."""

    version: int
    changes: dict[ChangeKey, ChangeValue] = field(default_factory=dict)
    announced_scope_ids: set[UUID] = field(default_factory=set)
    announced_user_ids: set[UUID] = field(default_factory=set)


@asynccontextmanager
async def begin_synced_write(runtime: Runtime) -> AsyncIterator[SyncedTransaction]:
    """Open a transaction for data that phones cache. These run one at a time: keep slow work outside."""
    async with begin_write(runtime) as write:
        version = (await write.session.execute(TAKE_LOCK_AND_VERSION, {"now": write.now})).scalar_one()
        transaction = SyncedTransaction(
            runtime=runtime,
            session=write.session,
            now=runtime.gateways.clock(),
            after_commit=write.after_commit,
            version=version,
        )
        yield transaction
        recipient_ids = await _store_changes(transaction)
        emit_after_commit(transaction, event="sync:available", user_ids=recipient_ids | transaction.announced_user_ids)


async def _store_changes(transaction: SyncedTransaction) -> set[UUID]:
    """Write the recorded changes and return the members of the announced scopes."""
    changes = transaction.changes
    if not changes:
        return set()
    parameters = {
        "version": transaction.version,
        "scope_ids": [key.scope_id for key in changes],
        "collections": [key.collection for key in changes],
        "entity_ids": [key.entity_id for key in changes],
        "history_positions": [value.history_position for value in changes.values()],
        "deleted_flags": [value.is_deleted for value in changes.values()],
        "announced_scope_ids": list(transaction.announced_scope_ids),
    }
    return set(await transaction.session.scalars(STORE_CHANGES_AND_LIST_RECIPIENTS, parameters))
