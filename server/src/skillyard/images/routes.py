import asyncio
from http import HTTPStatus
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from skillyard.auth.dependencies import CurrentViewer
from skillyard.core.errors import NotFoundError
from skillyard.core.runtime import CurrentRuntime
from skillyard.core.transaction import begin_read, begin_write
from skillyard.images.files import ImageVariant, get_image_path
from skillyard.images.loading import build_image_schema
from skillyard.images.schemas import ImageSchema
from skillyard.images.signed_urls import authorize_download
from skillyard.images.uploads import process_upload, store_image

router = APIRouter(tags=["images"])

DOWNLOAD_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable", "X-Content-Type-Options": "nosniff"}


@router.post("/images", status_code=HTTPStatus.CREATED)
async def upload_image(
    file: UploadFile,
    runtime: CurrentRuntime,
    viewer: CurrentViewer,
    image_id: Annotated[UUID | None, Form(alias="id")] = None,
) -> ImageSchema:
    """Store an image. A retry with the same `id` returns the image of the first attempt."""
    processed = await process_upload(await file.read())
    async with begin_write(runtime) as transaction:
        image = await store_image(
            transaction, image_id=image_id or uuid4(), owner_id=viewer.user.id, processed=processed
        )
    return build_image_schema(runtime.settings, image=image, session_id=viewer.session_id)


@router.get(
    "/images/{image_id}/{variant}",
    response_class=FileResponse,
    responses={HTTPStatus.OK: {"content": {"image/jpeg": {}, "image/png": {}}}},
)
async def download_image(
    image_id: UUID, variant: ImageVariant, session: UUID, signature: str, runtime: CurrentRuntime
) -> FileResponse:
    """Serve the `url` or `thumbnailUrl` of an image."""
    async with begin_read(runtime) as transaction:
        mime = await authorize_download(transaction, image_id=image_id, session_id=session, signature=signature)
    path = get_image_path(runtime.settings, image_id=image_id, variant=variant)
    try:
        stat_result = await asyncio.to_thread(path.stat)
    except FileNotFoundError as error:
        raise NotFoundError(f"the file of image {image_id} is missing") from error
    return FileResponse(path, media_type=mime, headers=DOWNLOAD_HEADERS, stat_result=stat_result)
