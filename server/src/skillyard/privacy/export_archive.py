import tempfile
from collections.abc import Iterator
from contextlib import suppress
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from pydantic_core import to_json

from skillyard.core.settings import Settings
from skillyard.images.files import get_image_path
from skillyard.privacy.export_records import PersonalRecords

ZIP_MEDIA_TYPE = "application/zip"
CHUNK_BYTES = 256 * 1024
FILE_EXTENSIONS = {"image/jpeg": "jpg", "image/png": "png"}

README = """Your Skillyard data

Each .json file lists one kind of record and opens in any text editor. Times are in UTC.
The folder "images" holds the photos that you uploaded. A record names its photos under "imageIds".
Other people's messages and posts are their data, so they are not included.
"""


def write_archive(settings: Settings, *, records: PersonalRecords) -> IO[bytes]:
    """Return a temporary zip file, which has no name on disk and vanishes when closed. Call it in a thread."""
    file = tempfile.TemporaryFile()  # noqa: SIM115
    with ZipFile(file, "w", ZIP_DEFLATED) as archive:
        archive.writestr("README.txt", README)
        for name, rows in records.items():
            archive.writestr(f"{name}.json", to_json(rows, indent=2))
        for image in records["images"]:
            archive_path = f"images/{image['id']}.{FILE_EXTENSIONS[image['mime']]}"
            # The user may have deleted the image since `records` was read.
            with suppress(FileNotFoundError):
                archive.write(get_image_path(settings, image_id=image["id"]), archive_path, ZIP_STORED)
    file.seek(0)
    return file


def read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        while chunk := file.read(CHUNK_BYTES):
            yield chunk
