from uuid import UUID

from skillyard.change_log.transaction import ChangeKey, ChangeValue, SyncedTransaction
from skillyard.models.change_log import Collection


def record_change(
    transaction: SyncedTransaction,
    *,
    collection: Collection,
    scope_id: UUID,
    entity_id: UUID,
    history_position: int | None = None,
    announce: bool = True,
) -> None:
    """Make the members of `scope_id` receive the entity at their next sync.

    `history_position` is for entities that accumulate, such as messages, and is the version that created the entity.
    A phone that is new to the scope receives only the highest positions.

    `announce` sends `sync:available` to the members. Pass False when the caller emits an event of its own.
    """
    key = ChangeKey(scope_id, collection, entity_id)
    transaction.changes[key] = ChangeValue(history_position, is_deleted=False)
    if announce:
        transaction.announced_scope_ids.add(scope_id)


def record_deletion(transaction: SyncedTransaction, *, collection: Collection, scope_id: UUID, entity_id: UUID) -> None:
    """Make the members of `scope_id` drop the entity at their next sync."""
    transaction.changes[ChangeKey(scope_id, collection, entity_id)] = ChangeValue(None, is_deleted=True)
    transaction.announced_scope_ids.add(scope_id)
