from typing import Annotated

from fastapi import APIRouter, Query, Response

from skillyard.auth.dependencies import CurrentViewer
from skillyard.core.runtime import CurrentRuntime
from skillyard.sync.cursor import decode_cursor
from skillyard.sync.pages import read_sync_page
from skillyard.sync.schemas import SyncPageSchema

router = APIRouter(tags=["sync"])


@router.get("/sync", response_model=SyncPageSchema)
async def get_sync_page(
    runtime: CurrentRuntime, viewer: CurrentViewer, since: Annotated[str, Query(max_length=1000)] = ""
) -> Response:
    """`since` is the `cursor` of the previous page. Status 410 asks the app to start again without it."""
    page = await read_sync_page(runtime, viewer=viewer, cursor=decode_cursor(since) if since else None)
    # A Response spares FastAPI from validating up to a thousand entities again.
    return Response(page.model_dump_json(), media_type="application/json")
