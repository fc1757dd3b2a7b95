import asyncio
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import StreamingResponse

from skillyard.auth.dependencies import CurrentUser
from skillyard.change_log.transaction import begin_synced_write
from skillyard.core.runtime import CurrentRuntime
from skillyard.core.transaction import begin_snapshot
from skillyard.models.privacy import DeletionRequestState
from skillyard.privacy.deletion_requests import (
    complete_deletion_request,
    open_deletion_request,
    reject_deletion_request,
)
from skillyard.privacy.export_archive import ZIP_MEDIA_TYPE, read_chunks, write_archive
from skillyard.privacy.export_records import load_personal_records
from skillyard.privacy.schemas import DecisionRequest, DeletionRequestSchema, build_request_schema
from skillyard.users.administrators import CurrentAdministrator, begin_administrative_write

router = APIRouter(tags=["privacy"])


@router.post("/deletion-requests", status_code=HTTPStatus.CREATED)
async def request_deletion(runtime: CurrentRuntime, user: CurrentUser) -> DeletionRequestSchema:
    async with begin_synced_write(runtime) as transaction:
        request = await open_deletion_request(transaction, user_id=user.id)
    return build_request_schema(request, viewer_id=user.id)


@router.patch("/deletion-requests/{request_id}")
async def decide_deletion_request(
    request_id: UUID, body: DecisionRequest, runtime: CurrentRuntime, administrator: CurrentAdministrator
) -> DeletionRequestSchema:
    """State `done` erases the user. State `rejected` needs a `reason`, which the user sees."""
    async with begin_administrative_write(runtime, administrator=administrator) as transaction:
        if body.state == DeletionRequestState.DONE:
            request = await complete_deletion_request(transaction, request_id=request_id, administrator=administrator)
        else:
            request = await reject_deletion_request(transaction, request_id=request_id, reason=body.reason)
    return build_request_schema(request, viewer_id=administrator.id)


@router.get("/profile/export", response_class=Response, responses={HTTPStatus.OK: {"content": {ZIP_MEDIA_TYPE: {}}}})
async def download_personal_data(runtime: CurrentRuntime, user: CurrentUser) -> Response:
    """Return a zip file of the user's own records and images."""
    async with begin_snapshot(runtime) as transaction:
        records = await load_personal_records(transaction, user_id=user.id)
    archive = await asyncio.to_thread(write_archive, runtime.settings, records=records)
    headers = {"Content-Disposition": 'attachment; filename="skillyard-data.zip"', "Cache-Control": "no-store"}
    return StreamingResponse(read_chunks(archive), media_type=ZIP_MEDIA_TYPE, headers=headers)
