"""A holder is the item that shows an image: a post, a message or, for a profile photo, a user."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, insert, select

from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.errors import InvalidInputError
from skillyard.core.queries import match_any_id
from skillyard.images.deletion import delete_unattached_images
from skillyard.models.images import Image, ImageAttachment


async def attach_images(
    transaction: SyncedTransaction, *, image_ids: Collection[UUID], holder_id: UUID, scope_id: UUID, actor_id: UUID
) -> None:
    """Let the members of `scope_id` read the images of a new holder. Each must be an upload of `actor_id`."""
    if not image_ids:
        return
    await _require_images(transaction, image_ids=image_ids, condition=Image.owner_id == actor_id)
    await _insert_attachments(transaction, image_ids=image_ids, holder_id=holder_id, scope_id=scope_id)


async def replace_images(
    transaction: SyncedTransaction, *, image_ids: Collection[UUID], holder_id: UUID, scope_id: UUID, actor_id: UUID
) -> None:
    """Make `image_ids` the holder's only images, readable in `scope_id`, and delete those that it no longer holds.

    An image that the holder already has may belong to another user.
    """
    is_held = exists().where(ImageAttachment.image_id == Image.id, ImageAttachment.holder_id == holder_id)
    await _require_images(transaction, image_ids=image_ids, condition=(Image.owner_id == actor_id) | is_held)
    previous_ids = await _delete_attachments(transaction, ImageAttachment.holder_id == holder_id)
    await _insert_attachments(transaction, image_ids=image_ids, holder_id=holder_id, scope_id=scope_id)
    await delete_unattached_images(transaction, match_any_id(Image.id, previous_ids))


async def detach_images(transaction: SyncedTransaction, *, holder_ids: Collection[UUID]) -> None:
    """Detach the holders' images and delete those that nothing else holds."""
    if image_ids := await _delete_attachments(transaction, match_any_id(ImageAttachment.holder_id, holder_ids)):
        await delete_unattached_images(transaction, match_any_id(Image.id, image_ids))


async def detach_scope_images(transaction: SyncedTransaction, *, scope_id: UUID) -> None:
    """Like `detach_images`, for every holder in a group or conversation."""
    if image_ids := await _delete_attachments(transaction, ImageAttachment.scope_id == scope_id):
        await delete_unattached_images(transaction, match_any_id(Image.id, image_ids))


async def _require_images(
    transaction: SyncedTransaction, *, image_ids: Collection[UUID], condition: ColumnElement[bool]
) -> None:
    found_ids = await transaction.session.scalars(select(Image.id).where(match_any_id(Image.id, image_ids), condition))
    if missing_ids := set(image_ids) - set(found_ids):
        raise InvalidInputError(f"image {min(missing_ids)} is unknown or another user's upload", code="unknown_image")


async def _insert_attachments(
    transaction: SyncedTransaction, *, image_ids: Collection[UUID], holder_id: UUID, scope_id: UUID
) -> None:
    if rows := [{"image_id": image_id, "holder_id": holder_id, "scope_id": scope_id} for image_id in set(image_ids)]:
        await transaction.session.execute(insert(ImageAttachment), rows)


async def _delete_attachments(transaction: SyncedTransaction, condition: ColumnElement[bool]) -> list[UUID]:
    statement = delete(ImageAttachment).where(condition).returning(ImageAttachment.image_id)
    return list(await transaction.session.scalars(statement))
