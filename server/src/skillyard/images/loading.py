from collections.abc import Iterable
from functools import partial
from uuid import UUID

from sqlalchemy import select

from skillyard.core.queries import match_any_id
from skillyard.core.settings import Settings
from skillyard.core.transaction import Transaction
from skillyard.images.files import ImageVariant
from skillyard.images.schemas import ImageSchema
from skillyard.images.signed_urls import build_image_url
from skillyard.models.images import Image


async def load_images(
    transaction: Transaction, *, image_ids: Iterable[UUID], session_id: UUID
) -> dict[UUID, ImageSchema]:
    """Load images by id with at most one query. Their URLs are signed for `session_id`."""
    unique_ids = set(image_ids)
    if not unique_ids:
        return {}
    images = await transaction.session.scalars(select(Image).where(match_any_id(Image.id, unique_ids)))
    settings = transaction.runtime.settings
    return {image.id: build_image_schema(settings, image=image, session_id=session_id) for image in images}


def build_image_schema(settings: Settings, *, image: Image, session_id: UUID) -> ImageSchema:
    build_url = partial(build_image_url, settings, image_id=image.id, session_id=session_id)
    return ImageSchema(
        id=image.id,
        owner_id=image.owner_id,
        url=build_url(variant=ImageVariant.FULL),
        thumbnail_url=build_url(variant=ImageVariant.THUMBNAIL),
        mime=image.mime,
        width=image.width,
        height=image.height,
        bytes=image.bytes,
    )
