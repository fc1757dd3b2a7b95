"""The built-in room's Socket.IO namespace. Every request is acknowledged with `{data}` or `{error}`."""

from collections.abc import Awaitable, Callable
from contextlib import suppress
from functools import partial

from pydantic import ValidationError

from skillyard.auth.sessions import find_viewer
from skillyard.change_log.transaction import begin_synced_write
from skillyard.core.errors import AccessDeniedError, ApplicationError, InvalidInputError
from skillyard.core.runtime import Runtime
from skillyard.core.schemas import Schema
from skillyard.core.transaction import begin_read, begin_write
from skillyard.meetings.lifecycle import end_meeting
from skillyard.meetings.room.joining import join_room
from skillyard.meetings.room.moderation import ban_peer, lock_moderated_meeting, mute_peer
from skillyard.meetings.room.presence import (
    leave_room,
    mark_peer_disconnected,
    record_heartbeat,
    relay_signal,
    update_media,
)
from skillyard.meetings.room.roster import ROOM_NAMESPACE
from skillyard.meetings.room.schemas import JoinRoomRequest, MediaRequest, PeerRequest, SignalSchema
from skillyard.meetings.room.tokens import decode_room_token

RequestHandler = Callable[[Runtime, str, object], Awaitable[Schema | None]]


async def handle_join(runtime: Runtime, socket_id: str, body: object) -> Schema:
    request = JoinRoomRequest.model_validate(body)
    claims = decode_room_token(runtime, token=request.token, room_id=request.room_id)
    viewer = await find_viewer(runtime, session_id=claims.session_id)
    if viewer is None:
        raise AccessDeniedError("the session that requested the link has ended")
    async with begin_write(runtime) as transaction:
        return await join_room(transaction, request=request, claims=claims, viewer=viewer, socket_id=socket_id)


async def handle_heartbeat(runtime: Runtime, socket_id: str, _body: object) -> Schema:
    async with begin_write(runtime) as transaction:
        return await record_heartbeat(transaction, socket_id=socket_id)


async def handle_media(runtime: Runtime, socket_id: str, body: object) -> None:
    async with begin_write(runtime) as transaction:
        await update_media(transaction, request=MediaRequest.model_validate(body), socket_id=socket_id)


async def handle_signal(runtime: Runtime, socket_id: str, body: object) -> None:
    async with begin_read(runtime) as transaction:
        await relay_signal(transaction, signal=SignalSchema.model_validate(body), socket_id=socket_id)


async def handle_mute(runtime: Runtime, socket_id: str, body: object) -> None:
    async with begin_write(runtime) as transaction:
        meeting = await lock_moderated_meeting(transaction, socket_id=socket_id)
        await mute_peer(transaction, meeting=meeting, peer_id=PeerRequest.model_validate(body).peer_id)


async def handle_remove(runtime: Runtime, socket_id: str, body: object) -> None:
    async with begin_write(runtime) as transaction:
        meeting = await lock_moderated_meeting(transaction, socket_id=socket_id)
        await ban_peer(transaction, meeting=meeting, peer_id=PeerRequest.model_validate(body).peer_id)


async def handle_end(runtime: Runtime, socket_id: str, _body: object) -> None:
    # Checked first, so that a socket without a room cannot queue on the lock of synced writes.
    async with begin_write(runtime) as transaction:
        meeting = await lock_moderated_meeting(transaction, socket_id=socket_id)
    async with begin_synced_write(runtime) as transaction:
        await end_meeting(transaction, meeting=meeting)


async def handle_disconnect(runtime: Runtime, socket_id: str, reason: str) -> None:
    has_left = reason == runtime.socket_server.reason.CLIENT_DISCONNECT
    with suppress(ApplicationError):
        async with begin_write(runtime) as transaction:
            if has_left:
                await leave_room(transaction, socket_id=socket_id)
            else:
                await mark_peer_disconnected(transaction, socket_id=socket_id)


async def answer_request(handler: RequestHandler, runtime: Runtime, socket_id: str, body: object = None) -> object:
    try:
        response = await handler(runtime, socket_id, body)
    except ValidationError as error:
        return {"error": {"code": InvalidInputError.code, "message": f"the body is not a valid {error.title}"}}
    except ApplicationError as error:
        return {"error": {"code": error.code, "message": error.message}}
    return {"data": response.model_dump(mode="json") if response else None}


REQUEST_HANDLERS: dict[str, RequestHandler] = {
    "join": handle_join,
    "heartbeat": handle_heartbeat,
    "media": handle_media,
    "signal": handle_signal,
    "mute": handle_mute,
    "remove": handle_remove,
    "end": handle_end,
}


def register_socket_events(runtime: Runtime) -> None:
    for event, handler in REQUEST_HANDLERS.items():
        runtime.socket_server.on(event, partial(answer_request, handler, runtime), namespace=ROOM_NAMESPACE)
    runtime.socket_server.on("disconnect", partial(handle_disconnect, runtime), namespace=ROOM_NAMESPACE)
