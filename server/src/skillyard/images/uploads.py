import asyncio
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from skillyard.core.errors import ConflictError
from skillyard.core.transaction import Transaction
from skillyard.images.files import write_image_files
from skillyard.images.processing import ProcessedImage, process_image
from skillyard.models.images import Image

# Two threads bound the memory of decoded images and leave CPU time for the event loop.
PROCESSING_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image_processing")


async def process_upload(upload: bytes) -> ProcessedImage:
    return await asyncio.get_running_loop().run_in_executor(PROCESSING_EXECUTOR, process_image, upload)


async def store_image(transaction: Transaction, *, image_id: UUID, owner_id: UUID, processed: ProcessedImage) -> Image:
    """Store an unattached image. A retry with the same `image_id` returns the image of the first attempt."""
    statement = insert(Image).values(
        id=image_id,
        owner_id=owner_id,
        mime=processed.mime,
        width=processed.width,
        height=processed.height,
        bytes=len(processed.content),
        created_at=transaction.now,
    )
    # The uncommitted row makes a concurrent upload of `image_id` wait, so only one request writes the files.
    if image := await transaction.session.scalar(statement.on_conflict_do_nothing().returning(Image)):
        await asyncio.to_thread(write_image_files, transaction.runtime.settings, image_id=image_id, image=processed)
        return image

    existing = await transaction.session.get(Image, image_id)
    if existing is None or existing.owner_id != owner_id:
        raise ConflictError(f"id {image_id} belongs to another image")
    existing.created_at = transaction.now  # Restarts the time that the uploader has to attach it.
    return existing
