import asyncio
from hashlib import sha256
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Response

from skillyard.appointments.feed.queries import get_token_user_id, list_feed_events, replace_calendar_token
from skillyard.appointments.feed.serialization import serialize_feed
from skillyard.auth.dependencies import CurrentUser
from skillyard.core.runtime import CurrentRuntime, Runtime
from skillyard.core.schemas import Schema
from skillyard.core.transaction import begin_read, begin_write

router = APIRouter()


class CalendarLinkSchema(Schema):
    url: str


class CalendarResponse(Response):
    media_type = "text/calendar"


@router.get("/calendar-link")
async def get_calendar_link(runtime: CurrentRuntime, user: CurrentUser) -> CalendarLinkSchema:
    return _build_link(runtime, token=user.calendar_token)


@router.post("/calendar-link/reset")
async def reset_calendar_link(runtime: CurrentRuntime, user: CurrentUser) -> CalendarLinkSchema:
    async with begin_write(runtime) as transaction:
        token = await replace_calendar_token(transaction, user_id=user.id)
    return _build_link(runtime, token=token)


@router.head("/calendar/{token}.ics", include_in_schema=False)
@router.get("/calendar/{token}.ics", responses={200: {"content": {CalendarResponse.media_type: {}}}, 304: {}})
async def get_calendar_feed(
    token: str, runtime: CurrentRuntime, if_none_match: Annotated[str, Header()] = ""
) -> Response:
    async with begin_read(runtime) as transaction:
        user_id = await get_token_user_id(transaction, token=token)
        events = await list_feed_events(transaction, user_id=user_id)
    # Serializing events that are not cached yet would block the event loop.
    content = await asyncio.to_thread(serialize_feed, events)

    entity_tag = f'"{sha256(content).hexdigest()}"'
    # The tag is weak because the response may be compressed.
    headers = {"ETag": f"W/{entity_tag}", "Cache-Control": "private, no-cache"}
    if entity_tag in if_none_match:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return CalendarResponse(content, headers=headers)


def _build_link(runtime: Runtime, *, token: str) -> CalendarLinkSchema:
    return CalendarLinkSchema(url=f"{runtime.settings.public_url}/calendar/{token}.ics")
