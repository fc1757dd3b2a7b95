from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from skillyard.auth.sessions import Viewer
from skillyard.core.runtime import Runtime
from skillyard.core.schemas import SyncedSchema
from skillyard.core.transaction import Transaction, begin_read, begin_snapshot
from skillyard.models.change_log import Collection
from skillyard.sync.cursor import ChangePosition, Cursor, StaleCursorError, encode_cursor
from skillyard.sync.loaders import LOADERS
from skillyard.sync.queries import SELECT_CHANGES, SELECT_RESET_SCOPE_IDS, SELECT_STATE
from skillyard.sync.schemas import DeletionSchema, SyncPageSchema, UpsertsSchema

PAGE_SIZE = 1000
HISTORY_SIZE = 50
BEFORE_FIRST_CHANGE = ChangePosition(-1, UUID(int=0), Collection.ACCOUNTS, UUID(int=0))

Upserts = dict[Collection, Sequence[SyncedSchema]]
NO_UPSERTS: Upserts = {collection: [] for collection in Collection}


class Changes(NamedTuple):
    ids_by_collection: dict[Collection, list[UUID]]
    last_position: ChangePosition | None  # Set when the page is full, so that another follows.


async def read_sync_page(runtime: Runtime, *, viewer: Viewer, cursor: Cursor | None) -> SyncPageSchema:
    """Return the next page after `cursor`, or the first page of a full sync when `cursor` is None."""
    async with begin_read(runtime) as transaction:
        cursor, has_changes = await _resolve_cursor(transaction, user_id=viewer.user.id, cursor=cursor)
    if not has_changes:
        return _build_page(cursor, reset_scope_ids=[], changes=Changes({}, None), upserts={})

    async with begin_snapshot(runtime) as transaction:
        reset_scope_ids = await _list_reset_scope_ids(transaction, cursor=cursor)
        changes = await _list_changes(transaction, cursor=cursor)
        upserts = {
            collection: await LOADERS[collection](transaction, ids=ids, viewer=viewer)
            for collection, ids in changes.ids_by_collection.items()
        }
    return _build_page(cursor, reset_scope_ids=reset_scope_ids, changes=changes, upserts=upserts)


async def _resolve_cursor(transaction: Transaction, *, user_id: UUID, cursor: Cursor | None) -> tuple[Cursor, bool]:
    """Return the cursor whose `until` this sync will reach, and whether there is anything to send."""
    known = cursor or Cursor(user_id=user_id, since=0, until=0, nonce=UUID(int=0))
    state = (await transaction.session.execute(SELECT_STATE, dict(known))).one()
    if cursor and not (state.is_cursor_known and cursor.user_id == user_id):
        raise StaleCursorError("since is too old, from another user or from before a database restore")
    if known.after:
        return known, True
    return Cursor(user_id=user_id, since=known.since, until=state.version, nonce=state.nonce), state.has_changes


async def _list_reset_scope_ids(transaction: Transaction, *, cursor: Cursor) -> list[UUID]:
    """A joined scope is reset too: the phone may hold entities from an earlier membership that are deleted by now."""
    if cursor.since == 0 or cursor.after:
        return []
    return list(await transaction.session.scalars(SELECT_RESET_SCOPE_IDS, dict(cursor)))


async def _list_changes(transaction: Transaction, *, cursor: Cursor) -> Changes:
    after = cursor.after or BEFORE_FIRST_CHANGE
    parameters = {**dict(cursor), **after._asdict(), "history_size": HISTORY_SIZE, "page_size": PAGE_SIZE}
    rows = (await transaction.session.execute(SELECT_CHANGES, parameters)).all()
    ids_by_name: dict[str, list[UUID]] = defaultdict(list)
    for _history_position, _scope_id, collection_name, entity_id in rows:
        ids_by_name[collection_name].append(entity_id)
    return Changes(
        ids_by_collection={Collection(name): ids for name, ids in ids_by_name.items()},
        last_position=ChangePosition(*rows[-1]) if len(rows) == PAGE_SIZE else None,
    )


def _list_deletions(changes: Changes, upserts: Upserts) -> list[DeletionSchema]:
    return [
        DeletionSchema(collection=collection, id=entity_id)
        for collection, ids in changes.ids_by_collection.items()
        for entity_id in set(ids) - {entity.id for entity in upserts[collection]}
    ]


def _build_page(cursor: Cursor, *, reset_scope_ids: list[UUID], changes: Changes, upserts: Upserts) -> SyncPageSchema:
    since = cursor.since if changes.last_position else cursor.until
    next_cursor = Cursor(**dict(cursor) | {"since": since, "after": changes.last_position})
    return SyncPageSchema(
        cursor=encode_cursor(next_cursor),
        has_more=changes.last_position is not None,
        version=cursor.until,
        reset_scope_ids=reset_scope_ids,
        deletions=_list_deletions(changes, upserts),
        upserts=UpsertsSchema.model_validate(NO_UPSERTS | upserts),
    )
