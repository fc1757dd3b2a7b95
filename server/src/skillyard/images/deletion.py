"""An image with neither an owner nor an attachment is deleted: nobody can read or attach it.

Its row stays until its files are gone, so a crash between a commit and the purge leaves no file behind for good.
"""

import asyncio
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, update

from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.runtime import Runtime
from skillyard.core.transaction import begin_write
from skillyard.images.files import delete_image_files
from skillyard.models.images import Image, ImageAttachment

IS_UNATTACHED = ~exists().where(ImageAttachment.image_id == Image.id)


async def delete_unattached_images(transaction: SyncedTransaction, condition: ColumnElement[bool]) -> None:
    """Delete the unattached images that match `condition`. Their files are removed after the commit."""
    statement = update(Image).where(condition, IS_UNATTACHED).values(owner_id=None).returning(Image.id)
    if await transaction.session.scalar(statement):
        transaction.after_commit.append(partial(purge_deleted_images, transaction.runtime))


async def delete_user_uploads(transaction: SyncedTransaction, *, user_id: UUID) -> None:
    """Delete what the user uploaded but never attached. Call it before deleting the user's row."""
    await delete_unattached_images(transaction, Image.owner_id == user_id)


async def purge_deleted_images(runtime: Runtime) -> None:
    async with begin_write(runtime) as transaction:
        statement = delete(Image).where(Image.owner_id.is_(None), IS_UNATTACHED).returning(Image.id)
        image_ids = list(await transaction.session.scalars(statement))
        await asyncio.to_thread(delete_image_files, runtime.settings, image_ids=image_ids)
