from datetime import timedelta

from skillyard.change_log.transaction import begin_synced_write
from skillyard.core.runtime import Job, Runtime
from skillyard.images.deletion import delete_unattached_images, purge_deleted_images
from skillyard.models.images import Image

UNATTACHED_UPLOAD_RETENTION = timedelta(days=2)


async def delete_expired_uploads(runtime: Runtime) -> None:
    # The write lock keeps an image from being attached and deleted at once.
    async with begin_synced_write(runtime) as transaction:
        await delete_unattached_images(transaction, Image.created_at < transaction.now - UNATTACHED_UPLOAD_RETENTION)


JOBS = [Job(delete_expired_uploads, timedelta(hours=6)), Job(purge_deleted_images, timedelta(minutes=15))]
