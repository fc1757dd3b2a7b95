"""What messages and group posts share. The caller checks the actor's permission."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Row, delete, select
from sqlalchemy.orm import InstrumentedAttribute

from skillyard.auth.sessions import Viewer
from skillyard.change_log.changes import record_change, record_deletion
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.errors import ConflictError
from skillyard.core.transaction import Transaction
from skillyard.images.attachments import detach_images
from skillyard.images.loading import load_images
from skillyard.models.change_log import Collection
from skillyard.models.chat import Message
from skillyard.models.groups import GroupPost
from skillyard.threads.history import ItemModel, match_history_page
from skillyard.threads.schemas import ThreadItemSchema

ItemSchema = TypeVar("ItemSchema", bound=ThreadItemSchema)


@dataclass(frozen=True, kw_only=True)
class ItemKind(Generic[ItemSchema]):
    """Names the table, columns and collections of either messages or group posts."""

    model: ItemModel
    schema: type[ItemSchema]
    collection: Collection
    thread_collection: Collection
    thread_id_column: InstrumentedAttribute[UUID]
    author_id_column: InstrumentedAttribute[UUID]


async def serialize_items(
    transaction: Transaction, kind: ItemKind[ItemSchema], *, rows: Iterable[Row[*tuple[Any, ...]]], viewer: Viewer
) -> list[ItemSchema]:
    items = [row._asdict() for row in rows]
    image_ids = [image_id for item in items for image_id in item["image_ids"]]
    images = await load_images(transaction, image_ids=image_ids, session_id=viewer.session_id)
    thread_id_key = kind.thread_id_column.key
    return [
        kind.schema(**item, scope_id=item[thread_id_key], images=[images[image_id] for image_id in item["image_ids"]])
        for item in items
    ]


async def list_items(
    transaction: Transaction, kind: ItemKind[ItemSchema], *, condition: ColumnElement[bool], viewer: Viewer
) -> list[ItemSchema]:
    """Return the items that match `condition`, oldest first."""
    statement = select(kind.model.__table__).where(condition).order_by(kind.model.sequence)
    return await serialize_items(transaction, kind, rows=await transaction.session.execute(statement), viewer=viewer)


async def list_history_page(
    transaction: Transaction, kind: ItemKind[ItemSchema], *, thread_id: UUID, before: int, viewer: Viewer
) -> list[ItemSchema]:
    condition = match_history_page(kind.model, is_in_thread=kind.thread_id_column == thread_id, before=before)
    return await list_items(transaction, kind, condition=condition, viewer=viewer)


async def get_resent_item(
    transaction: Transaction, kind: ItemKind[ItemSchema], *, item_id: UUID, thread_id: UUID, author: Viewer
) -> ItemSchema:
    """Return the stored item `item_id`, provided that `author` wrote it in the thread `thread_id`."""
    is_same_item = (
        (kind.model.id == item_id) & (kind.thread_id_column == thread_id) & (kind.author_id_column == author.user.id)
    )
    items = await list_items(transaction, kind, condition=is_same_item, viewer=author)
    if not items:
        raise ConflictError(f"id {item_id} belongs to another author or thread", code="id_taken")
    return items[0]


def record_item_change(
    transaction: SyncedTransaction,
    kind: ItemKind[Any],
    *,
    item: ThreadItemSchema | Message | GroupPost,
    thread_id: UUID,
    announce: bool = True,
) -> None:
    record_change(
        transaction,
        collection=kind.collection,
        scope_id=thread_id,
        entity_id=item.id,
        history_position=item.sequence,
        announce=announce,
    )
    _record_thread_change(transaction, kind, thread_id=thread_id)


async def mark_item_deleted(
    transaction: SyncedTransaction, kind: ItemKind[Any], *, item: Message | GroupPost, thread_id: UUID
) -> None:
    """Erase the text and the images. The row stays, so that a late retry of the creation does not restore them."""
    item.text = ""
    item.image_ids = []
    item.deleted = True
    await detach_images(transaction, collection=kind.collection, holder_ids=[item.id])
    record_item_change(transaction, kind, item=item, thread_id=thread_id)


async def erase_authored_items(transaction: SyncedTransaction, kind: ItemKind[Any], *, author_id: UUID) -> None:
    """Delete the rows and the images of everything that `author_id` wrote."""
    statement = delete(kind.model).where(kind.author_id_column == author_id)
    rows = (await transaction.session.execute(statement.returning(kind.model.id, kind.thread_id_column))).all()
    await detach_images(transaction, collection=kind.collection, holder_ids=[item_id for item_id, _ in rows])
    for item_id, thread_id in rows:
        record_deletion(transaction, collection=kind.collection, scope_id=thread_id, entity_id=item_id)
        _record_thread_change(transaction, kind, thread_id=thread_id)


def _record_thread_change(transaction: SyncedTransaction, kind: ItemKind[Any], *, thread_id: UUID) -> None:
    """Resend the thread, whose `first_sequence` depends on its items. The item's change is what is announced."""
    record_change(
        transaction, collection=kind.thread_collection, scope_id=thread_id, entity_id=thread_id, announce=False
    )
