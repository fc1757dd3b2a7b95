"""The files under IMAGE_DIRECTORY. Writing and deleting block: call them in a thread."""

import os
from collections.abc import Iterable
from enum import StrEnum
from pathlib import Path
from uuid import UUID

from skillyard.core.settings import Settings
from skillyard.images.processing import ProcessedImage


class ImageVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def get_image_path(settings: Settings, *, image_id: UUID, variant: ImageVariant = ImageVariant.FULL) -> Path:
    return settings.image_directory / image_id.hex[:2] / f"{image_id}-{variant}"


def write_image_files(settings: Settings, *, image_id: UUID, image: ProcessedImage) -> None:
    """Write both variants to disk, or neither."""
    contents = {ImageVariant.FULL: image.content, ImageVariant.THUMBNAIL: image.thumbnail_content}
    get_image_path(settings, image_id=image_id).parent.mkdir(parents=True, exist_ok=True)
    try:
        for variant, content in contents.items():
            with get_image_path(settings, image_id=image_id, variant=variant).open("wb") as file:
                file.write(content)
                file.flush()
                os.fsync(file.fileno())
    except OSError:
        delete_image_files(settings, image_ids=[image_id])
        raise


def delete_image_files(settings: Settings, *, image_ids: Iterable[UUID]) -> None:
    for image_id in image_ids:
        for variant in ImageVariant:
            get_image_path(settings, image_id=image_id, variant=variant).unlink(missing_ok=True)
