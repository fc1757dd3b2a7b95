"""A holder is the entity that shows an image: a post, a group post, a message or, for a profile photo, a person."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.errors import InvalidInputError
from skillyard.core.queries import match_any_id
from skillyard.images.deletion import delete_unattached_images
from skillyard.models.change_log import Collection
from skillyard.models.images import Image, ImageAttachment


async def attach_images(
    transaction: SyncedTransaction,
    *,
    image_ids: Sequence[UUID],
    collection: Collection,
    holder_id: UUID,
    scope_id: UUID,
    actor_id: UUID,
) -> None:
    """Let the members of `scope_id` read `image_ids`. Each is an upload of `actor_id` or already the holder's."""
    if not image_ids:
        return
    is_held = exists().where(ImageAttachment.image_id == Image.id, _match_holders(collection, [holder_id]))
    attachable_ids = await transaction.session.scalars(
        select(Image.id).where(match_any_id(Image.id, image_ids), (Image.owner_id == actor_id) | is_held)
    )
    if refused_ids := set(image_ids) - set(attachable_ids):
        raise InvalidInputError(f"image {min(refused_ids)} is unknown or another user's upload", code="unknown_image")

    holder = {"collection": collection, "holder_id": holder_id, "scope_id": scope_id}
    statement = insert(ImageAttachment).values([{"image_id": image_id, **holder} for image_id in set(image_ids)])
    await transaction.session.execute(
        statement.on_conflict_do_update(constraint="pk_image_attachments", set_={"scope_id": scope_id})
    )


async def replace_images(
    transaction: SyncedTransaction,
    *,
    image_ids: Sequence[UUID],
    collection: Collection,
    holder_id: UUID,
    scope_id: UUID,
    actor_id: UUID,
) -> None:
    """Like `attach_images`, and detach the holder's other images."""
    await attach_images(
        transaction,
        image_ids=image_ids,
        collection=collection,
        holder_id=holder_id,
        scope_id=scope_id,
        actor_id=actor_id,
    )
    await _delete_attachments(
        transaction, _match_holders(collection, [holder_id]) & ImageAttachment.image_id.not_in(image_ids)
    )


async def detach_images(transaction: SyncedTransaction, *, collection: Collection, holder_ids: Iterable[UUID]) -> None:
    """Detach the holders' images and delete those that nothing else holds."""
    await _delete_attachments(transaction, _match_holders(collection, holder_ids))


async def detach_scope_images(transaction: SyncedTransaction, *, scope_id: UUID) -> None:
    """Like `detach_images`, for every holder in a group or conversation."""
    await _delete_attachments(transaction, ImageAttachment.scope_id == scope_id)


def _match_holders(collection: Collection, holder_ids: Iterable[UUID]) -> ColumnElement[bool]:
    return (ImageAttachment.collection == collection) & match_any_id(ImageAttachment.holder_id, holder_ids)


async def _delete_attachments(transaction: SyncedTransaction, condition: ColumnElement[bool]) -> None:
    statement = delete(ImageAttachment).where(condition).returning(ImageAttachment.image_id)
    if image_ids := list(await transaction.session.scalars(statement)):
        await delete_unattached_images(transaction, match_any_id(Image.id, image_ids))
