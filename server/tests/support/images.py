from io import BytesIO
from uuid import uuid4

from PIL import Image

from skillyard.core.transaction import begin_write
from skillyard.images.files import ImageVariant, get_image_path
from skillyard.images.processing import process_image
from skillyard.images.uploads import store_image


def encode_image(image_format="JPEG", *, size=(64, 48), mode="RGB", color="teal", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


async def create_image(runtime, *, owner):
    """Store an unattached upload of the user `owner` and return its id."""
    processed = process_image(encode_image())
    async with begin_write(runtime) as transaction:
        image = await store_image(transaction, image_id=uuid4(), owner_id=owner.id, processed=processed)
    return image.id


def count_image_files(runtime, image_id):
    """Return 2 for a stored image with its thumbnail and 0 for a deleted one."""
    return sum(get_image_path(runtime.settings, image_id=image_id, variant=item).exists() for item in ImageVariant)
