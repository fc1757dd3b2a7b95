"""Serves the room page. `npm run generate:room` builds the directory `generated` from room/ in the repository root."""

from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse
from starlette.staticfiles import StaticFiles

PAGE_DIRECTORY = Path(__file__).parent / "generated"

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self'; connect-src 'self'; "
    "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
)
PAGE_HEADERS = {
    "Cache-Control": "no-cache",
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}
# An asset's name contains the hash of its content.
ASSET_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable", "X-Content-Type-Options": "nosniff"}

router = APIRouter(include_in_schema=False)
assets = StaticFiles(directory=PAGE_DIRECTORY / "assets")


@router.get("/rooms/assets/{file_name}")
async def get_room_asset(file_name: str, request: Request) -> Response:
    response = await assets.get_response(file_name, request.scope)
    response.headers.update(ASSET_HEADERS)
    return response


@router.get("/rooms/{room_id}")
async def get_room_page() -> FileResponse:
    """The page is the same for every room and holds no data. Its socket presents the link's token."""
    return FileResponse(PAGE_DIRECTORY / "index.html", headers=PAGE_HEADERS)
