from collections.abc import Iterable
from functools import partial
from uuid import UUID

import socketio

from skillyard.core.schemas import Schema
from skillyard.core.settings import Settings
from skillyard.core.transaction import Transaction

MAX_PACKET_BYTES = 100_000


def create_socket_server(settings: Settings) -> socketio.AsyncServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=socketio.AsyncRedisManager(settings.redis_url) if settings.redis_url else None,
        transports=["websocket"],
        max_http_buffer_size=MAX_PACKET_BYTES,
        # The handshake carries a token and no cookie, so another origin gains nothing.
        cors_allowed_origins="*",
    )


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_after_commit(
    transaction: Transaction, *, event: str, user_ids: Iterable[UUID], payload: Schema | None = None
) -> None:
    """Send `event` to every open socket of `user_ids` once the transaction has committed."""
    rooms = [get_user_room(user_id) for user_id in user_ids]
    # Socket.IO treats an empty room list as a broadcast.
    if not rooms:
        return
    data = payload.model_dump(mode="json") if payload else {}
    transaction.after_commit.append(partial(transaction.runtime.socket_server.emit, event, data, to=rooms))
